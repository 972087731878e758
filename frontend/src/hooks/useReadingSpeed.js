import { useAudioController, useSpeechState } from '../context/AudioProvider';
import { READING_SPEEDS, writeReadingSpeed } from '../services/speech/readingSpeed';
import { useStudentStorage } from './useStudentStorage';

/** The student's read-aloud speed, stored on the phone. `setSpeed` takes one of `speeds`. */
export function useReadingSpeed() {
  const storage = useStudentStorage();
  const { speechPlayer } = useAudioController();
  const speed = useSpeechState((state) => state.speed);

  function setSpeed(newSpeed) {
    speechPlayer.setSpeed(newSpeed);
    writeReadingSpeed(storage, newSpeed);
  }

  return { speed, speeds: READING_SPEEDS, setSpeed };
}
