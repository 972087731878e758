import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, server, setOnline } from '../../../testing';
import MediaImage from './MediaImage';

const ROUTE = 'GET /media/cuff.png';
const LABEL = 'A cuff on the upper arm';

function renderImage(props, options) {
  return renderWithProviders(<MediaImage mediaKey="cuff.png" label={LABEL} {...props} />, options);
}

it('shows a skeleton while the image downloads', async () => {
  server.stubPending(ROUTE);

  await renderImage();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows a downloaded image offline after a restart', async () => {
  server.stub(ROUTE, {});
  const { services, unmount } = await renderImage();
  const { source } = (await screen.findByLabelText(LABEL)).props;
  unmount();
  await setOnline(false);

  await renderImage({}, { services });

  expect(await screen.findByLabelText(LABEL)).toHaveProp('source', source);
});

it('says that a missing image is no longer available', async () => {
  server.stubError(ROUTE, 404);

  await renderImage();

  expect(await screen.findByText('This image is no longer available')).toBeOnTheScreen();
});

it('loads a failed image when the connection returns', async () => {
  server.stub(ROUTE, {});
  await setOnline(false);
  await renderImage();
  await screen.findByText('The image didn’t load');

  await setOnline(true);

  expect(await screen.findByLabelText(LABEL)).toBeOnTheScreen();
});

it('loads a failed image on Retry', async () => {
  server.stubError(ROUTE, 503);
  await renderImage();
  const retryButton = await screen.findByRole('button', { name: /Retry/ });
  server.stub(ROUTE, {});

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText(LABEL)).toBeOnTheScreen();
});

it('shows the failed state for a file that cannot be decoded', async () => {
  server.stub(ROUTE, {});
  await renderImage();

  fireEvent(await screen.findByLabelText(LABEL), 'error');

  expect(screen.getByText('The image didn’t load')).toBeOnTheScreen();
});

it('puts no button in a failed thumbnail', async () => {
  server.stub(ROUTE, {});
  await renderImage({ isThumbnail: true });

  fireEvent(await screen.findByLabelText(LABEL), 'error');

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
