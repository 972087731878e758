import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudioController, useSpeechState } from '../context/AudioProvider';
import { createUtterances } from '../services/speech/createUtterances';

function getCurrentUtterance(state, contentId) {
  return state.contentId === contentId ? state.utterances[state.utteranceIndex] : undefined;
}

/** Returns MarkdownText's `highlightedBlockIndex` for the content with `id`, or null. */
export function useSpokenBlockIndex(id) {
  return useSpeechState((state) => getCurrentUtterance(state, id)?.blockIndex ?? null);
}

/**
 * Reads one answer or card aloud. `content` is the first parameter of createUtterances.
 * `isReading` stays true while paused. `stopReading` changes only with `id`, and stops only it.
 */
export function useReadAloud({ id, ...content }) {
  const { speechPlayer } = useAudioController();
  const { language } = useTranslation().i18n;
  const isReading = useSpeechState((state) => getCurrentUtterance(state, id) !== undefined);

  const stopReading = useCallback(() => {
    if (speechPlayer.getState().contentId === id) speechPlayer.stop();
  }, [speechPlayer, id]);

  function toggleReading() {
    if (isReading) stopReading();
    else speechPlayer.start(id, createUtterances(content, language));
  }

  return { isReading, toggleReading, stopReading };
}

/**
 * Returns the player's state and controls, and stops it when the screen loses focus. That is not
 * useReadAloud's job, because a virtualised list may unmount the answer that is being read.
 */
export function useReadAloudPlayer() {
  const { pause, resume, stop } = useAudioController().speechPlayer;
  const { status, utterances, utteranceIndex, missingLanguage } = useSpeechState((state) => state);

  useFocusEffect(useCallback(() => stop, [stop]));

  return {
    status,
    utteranceIndex,
    utteranceCount: utterances.length,
    missingLanguage,
    pause,
    resume,
    stop,
  };
}
