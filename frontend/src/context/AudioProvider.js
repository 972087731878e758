import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import WakeLock from '../components/ui/WakeLock';
import i18n from '../config/i18n';
import { createAudioController } from '../services/speech/createAudioController';
import { readReadingSpeed } from '../services/speech/readingSpeed';
import { useServices } from './ServicesProvider';
import { useStudentSession } from './SessionProvider';
import { useSnackbar } from './SnackbarProvider';

const AudioControllerContext = createContext(null);

/** @returns {ReturnType<typeof createAudioController>} */
export function useAudioController() {
  return useContext(AudioControllerContext);
}

/** Re-renders only when the result of `selectValue` changes, so it must not build an object. */
export function useSpeechState(selectValue) {
  const { speechPlayer } = useAudioController();
  return useSyncExternalStore(speechPlayer.subscribe, () => selectValue(speechPlayer.getState()));
}

/** Auto-lock would send the app to the background, which pauses speech. */
function SpeechWakeLock() {
  const isSpeaking = useSpeechState((state) => state.status === 'speaking');
  return isSpeaking ? <WakeLock /> : null;
}

/** Owns audio playback. Screens use it through the hooks in readAloud.js and usePlaybackClaim.js. */
export default function AudioProvider({ children }) {
  const { speechEngine, audio } = useServices();
  const studentSession = useStudentSession();
  const { showMessage } = useSnackbar();
  const { language } = useTranslation().i18n;
  const [controller] = useState(() =>
    createAudioController({
      speechEngine,
      audio,
      initialSpeed: readReadingSpeed(studentSession?.storage),
      onNotice: (code) => showMessage(i18n.t(`speech.${code}`)),
    }),
  );

  // Playback ends with the session and the language that it started in.
  useEffect(() => () => controller.stopAll(), [controller, studentSession, language]);

  useEffect(() => {
    // 'inactive' does not pause: iOS also reports it while the student opens Control Centre.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') controller.pauseAll();
    });
    return () => subscription.remove();
  }, [controller]);

  return (
    <AudioControllerContext value={controller}>
      {children}
      <SpeechWakeLock />
    </AudioControllerContext>
  );
}
