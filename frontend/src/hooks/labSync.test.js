import { advanceTime, renderWithProviders, server, setOnline } from '../../testing';
import { buildLab, stubLabs } from '../../testing/labs';
import { MAX_REFETCH_DELAY_MS } from './labSync';

const BRIEFING_ROUTE = 'GET /labs/lab-1/briefing';

function waitForRefetch() {
  return advanceTime(MAX_REFETCH_DELAY_MS + 100);
}

/** Mounts the providers, which run the hooks, with no screen. */
async function startApp(options) {
  const view = await renderWithProviders(<></>, options);
  await waitForRefetch();
  return view;
}

async function emitEvent(type) {
  await server.emitEvent({ type });
  await waitForRefetch();
}

beforeEach(() => {
  stubLabs([buildLab({ briefingItemCount: 1 })]);
});

describe('useBriefingPrefetch', () => {
  it('downloads the images of an upcoming briefing with no screen open', async () => {
    await startApp();

    expect(server.getRequests('GET /media/1.png')).toHaveLength(1);
  });

  it('does not fetch an unchanged briefing again after a restart', async () => {
    const { services, unmount } = await startApp();
    unmount();

    await startApp({ services });

    expect(server.getRequests(BRIEFING_ROUTE)).toHaveLength(1);
  });

  it('downloads the new image of a changed briefing', async () => {
    await startApp();
    stubLabs([buildLab({ briefingItemCount: 2, briefingVersion: 2 })]);

    await emitEvent('labs.changed');

    expect(server.getRequests('GET /media/2.png')).toHaveLength(1);
  });

  it('continues with the next lab when a briefing fails', async () => {
    stubLabs([buildLab(), buildLab({ id: 'lab-2' })]);
    server.stubError(BRIEFING_ROUTE, 503);

    await startApp();
    await waitForRefetch();

    expect(server.getRequests('GET /labs/lab-2/briefing')).toHaveLength(1);
  });

  it('retries a failed image when the connection returns', async () => {
    server.stubNetworkError('GET /media/1.png');
    const { services } = await startApp();
    await setOnline(false);
    server.stub('GET /media/1.png', {});

    await setOnline(true);
    await emitEvent('ready');

    expect(await services.fileStore.listFileNames()).toHaveLength(1);
  });
});

describe('useLiveLabUpdates', () => {
  it('refetches the list once for a burst of changes', async () => {
    await startApp();

    await server.emitEvent({ type: 'labs.changed' });
    await server.emitEvent({ type: 'labs.changed' });
    await emitEvent('labs.changed');

    expect(server.getRequests('GET /labs')).toHaveLength(2);
  });

  it('refetches the list after the socket reconnects', async () => {
    await startApp();

    await emitEvent('ready');

    expect(server.getRequests('GET /labs')).toHaveLength(2);
  });
});
