import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  isScreenKeptAwake,
  pressButton,
  pressControl,
  server,
  setAppState,
  setOnline,
} from '../../../testing';
import { buildSlide, renderLessonPlayer, stubLesson } from '../../../testing/lessons';

async function startLesson() {
  const view = await renderLessonPlayer();
  await pressButton('Play');
  await waitFor(() => expect(view.getPlayer().playing).toBe(true));
  return view;
}

const emitStatus = (player, status) => act(async () => player.emitStatus(status));
const toggleCaptions = () => pressControl('switch', 'Captions');

beforeEach(() => stubLesson());

describe('narration', () => {
  it('opens paused', async () => {
    const { getPlayer } = await renderLessonPlayer();

    await waitFor(() => expect(getPlayer().playing).toBe(false));
  });

  it('plays in silent mode', async () => {
    const { audio } = await startLesson();

    expect(audio.setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
  });

  it('plays the next slide when it ends', async () => {
    const { audio, getPlayer } = await startLesson();

    await emitStatus(getPlayer(), { didJustFinish: true });

    expect(screen.getByText('Slide 2 of 3')).toBeOnTheScreen();
    await waitFor(() =>
      expect(audio.players).toMatchObject([{ isReleased: true }, { playing: true }]),
    );
  });

  it('shows the position and duration of the audio', async () => {
    const { getPlayer } = await startLesson();

    await emitStatus(getPlayer(), { currentTime: 14.2, duration: 65 });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:14 of 1:05' });
  });

  it('seeks from a screen reader', async () => {
    const { getPlayer } = await startLesson();
    await emitStatus(getPlayer(), { currentTime: 10, duration: 40 });

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getPlayer().currentTime).toBe(15);
  });

  it('applies the speed to the current and later slides', async () => {
    const { audio } = await startLesson();

    await pressButton(/1×/);
    await pressButton('Next slide');

    await waitFor(() =>
      expect(audio.players.map((player) => player.playbackRate)).toEqual([1.25, 1.25]),
    );
  });

  it('keeps the screen awake while playing', async () => {
    await startLesson();

    expect(isScreenKeptAwake()).toBe(true);
  });

  it('lets the screen sleep while paused', async () => {
    await startLesson();

    await pressButton('Pause');

    expect(isScreenKeptAwake()).toBe(false);
  });

  it.each([
    ['presses Pause', () => pressButton('Pause')],
    ['closes the lesson', () => pressButton('Close')],
    ['opens the chat', () => pressButton('Ask about this slide')],
    ['leaves the app', () => setAppState('background')],
  ])('stops when the student %s', async (description, performAction) => {
    const { getPlayer } = await startLesson();

    await performAction();

    expect(getPlayer().playing).toBe(false);
  });

  it('offers Play after the system pauses it', async () => {
    const { getPlayer } = await startLesson();
    await emitStatus(getPlayer(), { currentTime: 5, duration: 40 });

    await emitStatus(getPlayer(), { playing: false, paused: true });

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('a silent slide', () => {
  it('says that it has no narration', async () => {
    stubLesson({ slides: [buildSlide(1, { narrationKey: null })] });

    await renderLessonPlayer();

    expect(screen.getByText('This slide has no narration')).toBeOnTheScreen();
  });

  it('plays its narration after a retry', async () => {
    const { audio, getPlayer } = await startLesson();
    await emitStatus(getPlayer(), { error: 'Source error' });

    await pressButton('Retry');

    await waitFor(() => expect(audio.players[1].playing).toBe(true));
  });

  it('shows captions although they are turned off', async () => {
    const { getPlayer } = await startLesson();
    await toggleCaptions();

    await emitStatus(getPlayer(), { error: 'Source error' });

    expect(screen.getByText('Captions 1')).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  it('keeps captions turned off', async () => {
    const { services, unmount } = await renderLessonPlayer();
    await toggleCaptions();
    unmount();

    await renderLessonPlayer({ services });

    expect(screen.queryByText('Captions 1')).not.toBeOnTheScreen();
  });

  it('plays an unvisited slide of a viewed lesson offline', async () => {
    const { services, unmount } = await renderLessonPlayer();
    await waitFor(() => expect(server.getRequests('GET /media/slide-3.m4a')).toHaveLength(1));
    unmount();
    await setOnline(false);

    const { getPlayer } = await renderLessonPlayer({ services, slideId: 'slide-3' });
    await pressButton('Play');

    expect(screen.getByLabelText('Picture of slide 3')).toBeOnTheScreen();
    await waitFor(() => expect(getPlayer().playing).toBe(true));
  });

  it('says that a slide is not downloaded when offline', async () => {
    server.stubNetworkError('GET /media/slide-3.png');
    server.stubNetworkError('GET /media/slide-3.m4a');
    const { services, unmount } = await renderLessonPlayer();
    unmount();
    await setOnline(false);

    await renderLessonPlayer({ services, slideId: 'slide-3' });

    expect(await screen.findByText('This slide isn’t saved on this phone yet')).toBeOnTheScreen();
    expect(await screen.findByText('The narration needs a connection')).toBeOnTheScreen();
  });
});
