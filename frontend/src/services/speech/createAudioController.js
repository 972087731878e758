import { Platform } from 'react-native';

import { createSpeechPlayer } from './createSpeechPlayer';

// On iOS this selects the playback category of the app's audio session, which ignores the silent
// switch. The speech synthesiser uses that session too.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

/**
 * Gives playback to one source at a time: the speech player, or the last caller of claimPlayback.
 *
 * @param {object} options
 * @param {typeof import('expo-speech')} options.speechEngine
 * @param {{setAudioModeAsync: Function}} options.audio
 * @param {number} options.initialSpeed
 * @param {(code: 'engineError' | 'silentModeHint') => void} options.onNotice
 */
export function createAudioController({ speechEngine, audio, initialSpeed, onNotice }) {
  let interruptClaimant = null;

  async function configureAudioSession() {
    try {
      await audio.setAudioModeAsync(AUDIO_MODE);
    } catch {
      if (Platform.OS === 'ios') onNotice('silentModeHint');
    }
  }

  function revokeClaim() {
    const interrupt = interruptClaimant;
    interruptClaimant = null;
    interrupt?.();
  }

  const speechPlayer = createSpeechPlayer({
    speechEngine,
    initialSpeed,
    acquireAudio() {
      revokeClaim();
      return configureAudioSession();
    },
    onError: () => onNotice('engineError'),
  });

  return {
    speechPlayer,
    /** Stops every other source. `onInterrupt` is called once, when the caller must pause. */
    claimPlayback(onInterrupt) {
      speechPlayer.stop();
      if (interruptClaimant !== onInterrupt) revokeClaim();
      interruptClaimant = onInterrupt;
      return configureAudioSession();
    },
    releasePlayback(onInterrupt) {
      if (interruptClaimant === onInterrupt) interruptClaimant = null;
    },
    pauseAll() {
      speechPlayer.pause();
      revokeClaim();
    },
    stopAll() {
      speechPlayer.stop();
      revokeClaim();
    },
  };
}
