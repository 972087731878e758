import { act, waitFor } from '@testing-library/react-native';

import { advanceTime, renderHookWithProviders, server, setOnline } from '../../testing';
import { RECOVERY_INTERVAL_MS } from '../services/queryClient';
import { useSlidePlayback } from './useSlidePlayback';

const MEDIA_ROUTE = 'GET /media/narration.m4a';

async function renderPlayback({ narrationKey = 'narration.m4a', isPlaying = true } = {}) {
  const onEnd = jest.fn();
  const slide = { id: 'slide-1', narrationKey, durationSec: 15 };
  const { result, services } = await renderHookWithProviders(() =>
    useSlidePlayback({ slide, isPlaying, speed: 1, onEnd, onInterrupt: jest.fn() }),
  );
  const waitForStatus = (status) =>
    waitFor(() => expect(result.current.narrationStatus).toBe(status));
  return { audio: services.audio, onEnd, result, waitForStatus };
}

it.each([
  [14_000, 0],
  [15_000, 1],
])('without narration, after %d ms has ended %d times', async (elapsedMs, expectedCount) => {
  const { onEnd } = await renderPlayback({ narrationKey: null });

  await advanceTime(elapsedMs);

  expect(onEnd).toHaveBeenCalledTimes(expectedCount);
});

it('ends after durationSec when the audio cannot be decoded', async () => {
  server.stub(MEDIA_ROUTE, {});
  const { audio, onEnd, waitForStatus } = await renderPlayback();
  await waitForStatus('ready');

  await act(async () => audio.players[0].emitStatus({ error: 'Source error' }));
  await advanceTime(15_000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('waits for a narration that is downloading', async () => {
  server.stubPending(MEDIA_ROUTE);
  const { onEnd } = await renderPlayback();

  await advanceTime(15_000);

  expect(onEnd).not.toHaveBeenCalled();
});

it('keeps its position while a failed download is retried', async () => {
  server.stubNetworkError(MEDIA_ROUTE);
  const { result, waitForStatus } = await renderPlayback();
  await waitForStatus('failed');

  await advanceTime(RECOVERY_INTERVAL_MS);
  await advanceTime(2000);

  expect(result.current.positionSec).toBe(12);
});

it('loads the narration of a paused slide on reconnecting', async () => {
  server.stub(MEDIA_ROUTE, {});
  await setOnline(false);
  const { audio, waitForStatus } = await renderPlayback({ isPlaying: false });
  await waitForStatus('notDownloaded');

  await setOnline(true);

  await waitFor(() => expect(audio.players).toHaveLength(1));
});
