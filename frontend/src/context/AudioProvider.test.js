import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { isScreenKeptAwake, renderHookWithProviders, setAppState } from '../../testing';
import { useLanguage } from '../hooks/profile';
import { useReadAloud } from '../hooks/readAloud';
import { usePlaybackClaim } from '../hooks/usePlaybackClaim';
import { useReadingSpeed } from '../hooks/useReadingSpeed';
import { useSession } from './SessionProvider';

async function renderAudioHooks({ markdown = 'One. Two.', ...options } = {}) {
  const pauseNarration = jest.fn();
  const view = await renderHookWithProviders(
    () => ({
      ...useReadAloud({ id: 'answer', markdown }),
      ...useReadingSpeed(),
      claimPlayback: usePlaybackClaim(pauseNarration),
      changeLanguage: useLanguage().changeLanguage,
      signOut: useSession().signOut,
    }),
    options,
  );
  return {
    ...view,
    ...view.services,
    pauseNarration,
    callAction: (name, ...parameters) => act(async () => view.result.current[name](...parameters)),
  };
}

describe('the speech engine', () => {
  it.each([
    ['en', 'Give 0.5 mg.', 'Give 0 point 5 milligrams.', { ios: 'en-US', android: 'en' }],
    ['el', 'Δώσε 0,5 mg.', 'Δώσε 0 κόμμα 5 χιλιοστόγραμμα.', { ios: 'el-GR', android: 'el' }],
  ])('receives the text, language and rate in %s', async (language, markdown, expected, tags) => {
    const { callAction, speechEngine } = await renderAudioHooks({ language, markdown });

    await callAction('toggleReading');

    expect(speechEngine.speak).toHaveBeenCalledWith(
      expected,
      expect.objectContaining({ language: tags[Platform.OS], rate: 1 }),
    );
  });

  it('receives the speed that was chosen before a restart', async () => {
    const firstRun = await renderAudioHooks();
    await firstRun.callAction('setSpeed', 1.5);
    firstRun.unmount();
    const { callAction, speechEngine } = await renderAudioHooks();

    await callAction('toggleReading');

    expect(speechEngine.speak).toHaveBeenCalledWith('One.', expect.objectContaining({ rate: 1.5 }));
  });

  it('does not receive the speed of a student who signed out', async () => {
    const firstRun = await renderAudioHooks();
    await firstRun.callAction('setSpeed', 1.5);
    await firstRun.callAction('signOut');
    firstRun.unmount();
    const { callAction, speechEngine } = await renderAudioHooks();

    await callAction('toggleReading');

    expect(speechEngine.speak).toHaveBeenCalledWith('One.', expect.objectContaining({ rate: 1 }));
  });

  it('speaks in an audio session that ignores the silent switch', async () => {
    const { callAction, audio } = await renderAudioHooks();

    await callAction('toggleReading');

    expect(audio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it.each([
    ['signOut', []],
    ['changeLanguage', ['el']],
    ['claimPlayback', []],
  ])('is stopped by %s', async (name, parameters) => {
    const { callAction, speechEngine } = await renderAudioHooks();
    await callAction('toggleReading');

    await callAction(name, ...parameters);

    expect(speechEngine.stop).toHaveBeenCalledTimes(1);
  });
});

describe('the wake lock', () => {
  it('is held during speech', async () => {
    const { callAction } = await renderAudioHooks();

    await callAction('toggleReading');

    expect(isScreenKeptAwake()).toBe(true);
  });

  it('is released when speech stops', async () => {
    const { callAction } = await renderAudioHooks();
    await callAction('toggleReading');

    await callAction('stopReading');

    expect(isScreenKeptAwake()).toBe(false);
  });
});

describe('narration that has claimed playback', () => {
  it('is paused when read-aloud starts', async () => {
    const { callAction, pauseNarration } = await renderAudioHooks();
    await callAction('claimPlayback');

    await callAction('toggleReading');

    expect(pauseNarration).toHaveBeenCalledTimes(1);
  });

  it('is paused in the background', async () => {
    const { callAction, pauseNarration } = await renderAudioHooks();
    await callAction('claimPlayback');

    await setAppState('background');

    expect(pauseNarration).toHaveBeenCalledTimes(1);
  });

  it('is not paused by its own second claim', async () => {
    const { callAction, pauseNarration } = await renderAudioHooks();
    await callAction('claimPlayback');

    await callAction('claimPlayback');

    expect(pauseNarration).not.toHaveBeenCalled();
  });
});
