import { render } from '@testing-library/react-native';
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

  renderPdf({ onPageChange: handlePageChange }).onPageChanged(3, 12);

  expect(handlePageChange).toHaveBeenCalledWith(3);
});
