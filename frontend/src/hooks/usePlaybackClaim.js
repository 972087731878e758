import { useCallback, useEffect, useRef } from 'react';

import { useAudioController } from '../context/AudioProvider';

/**
 * Returns `claimPlayback`, to await before each `play()` of an expo-audio player. It stops
 * read-aloud and configures the audio session. `onInterrupt` must pause the player: it is called
 * when another source starts, the app enters the background, or the language or session changes.
 *
 * Create the player with `keepAudioSessionActive: true`. Otherwise iOS deactivates the audio
 * session 100 ms after `pause()`, which cuts off the speech that has just started.
 */
export function usePlaybackClaim(onInterrupt) {
  const controller = useAudioController();
  const onInterruptRef = useRef(onInterrupt);
  const handleInterrupt = useCallback(() => onInterruptRef.current(), []);

  useEffect(() => {
    onInterruptRef.current = onInterrupt;
  });
  useEffect(() => () => controller.releasePlayback(handleInterrupt), [controller, handleInterrupt]);

  return useCallback(
    () => controller.claimPlayback(handleInterrupt),
    [controller, handleInterrupt],
  );
}
