import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, renderWithProviders } from '../../../testing';
import ZoomableView from './ZoomableView';

async function doubleTap() {
  fireGestureHandler(getByGestureTestId('zoom-double-tap'));
  await flushUpdates();
}

it('zooms in on a double tap and out on the next', async () => {
  const handleZoomChange = jest.fn();
  await renderWithProviders(<ZoomableView onZoomChange={handleZoomChange} />);

  await doubleTap();
  await doubleTap();

  expect(handleZoomChange.mock.calls).toEqual([[true], [false]]);
});

it('leaves a drag to its parent at normal size', async () => {
  await renderWithProviders(<ZoomableView />);

  expect(getByGestureTestId('zoom-pan').config.enabled).toBe(false);
});
