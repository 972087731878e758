import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import PdfView from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderPdf(props) {
  render(<PdfView uri="file:///a.pdf" {...props} />);
  return Pdf.mock.lastCall[0];
}

it('opens the file at the given page', () => {
  expect(renderPdf({ page: 12 })).toMatchObject({ source: { uri: 'file:///a.pdf' }, page: 12 });
});

it('reports the visible page', () => {
  const handlePageChange = jest.fn();
  const { onPageChanged } = renderPdf({ onPageChange: handlePageChange });

  act(() => onPageChanged(3, 12));

  expect(handlePageChange).toHaveBeenCalledWith(3);
});

it('keeps the native page prop while the student scrolls', () => {
  const { onPageChanged } = renderPdf({ page: 12 });

  act(() => onPageChanged(3, 12));

  expect(Pdf.mock.lastCall[0].page).toBe(12);
});

it('zooms on the visible page', () => {
  const { onPageChanged } = renderPdf({ page: 12 });
  act(() => onPageChanged(3, 12));

  screen.rerender(<PdfView uri="file:///a.pdf" page={12} scale={2} />);

  expect(Pdf.mock.lastCall[0]).toMatchObject({ page: 3, scale: 2 });
});

it('does not shrink below its initial height', () => {
  renderPdf();

  fireEvent(screen.getByTestId('pdf-frame'), 'layout', {
    nativeEvent: { layout: { height: 480 } },
  });

  expect(screen.getByTestId('pdf-frame')).toHaveStyle({ minHeight: 480 });
});
