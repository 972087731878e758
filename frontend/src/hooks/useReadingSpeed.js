import { useTranslation } from 'react-i18next';

import { useAudioController, useSpeechState } from '../context/AudioProvider';
import { useSnackbar } from '../context/SnackbarProvider';
import { READING_SPEEDS, saveReadingSpeed } from '../services/speech/readingSpeed';

/** The read-aloud speed, stored on the phone. `setSpeed` takes one of `speeds`. */
export function useReadingSpeed() {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { speechPlayer } = useAudioController();
  const speed = useSpeechState((state) => state.speed);

  function setSpeed(newSpeed) {
    speechPlayer.setSpeed(newSpeed);
    saveReadingSpeed(newSpeed).catch(() => showMessage(t('speech.speedNotSaved')));
  }

  return { speed, speeds: READING_SPEEDS, setSpeed };
}
