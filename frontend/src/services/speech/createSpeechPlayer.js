import { createEmitter } from '../emitter';
import { findLanguageTag, listVoices } from './voices';

/**
 * @typedef {object} SpeechState
 * @property {'idle' | 'speaking' | 'paused' | 'voiceMissing'} status
 * @property {string | null} contentId The answer or card that is being read.
 * @property {import('./createUtterances').Utterance[]} utterances Empty unless speaking or paused.
 * @property {number} utteranceIndex
 * @property {'el' | 'en' | null} missingLanguage
 * @property {number} speed
 */

const IDLE_STATE = {
  status: 'idle',
  contentId: null,
  utterances: [],
  utteranceIndex: 0,
  missingLanguage: null,
};

/**
 * Creates the store that feeds the speech engine one utterance at a time.
 *
 * Android cannot pause, so pausing stops the engine and resuming repeats the current utterance.
 * iOS does the same, so that speech never resumes in the middle of a dose.
 *
 * @param {object} options
 * @param {typeof import('expo-speech')} options.speechEngine
 * @param {number} options.initialSpeed
 * @param {() => Promise<void>} options.acquireAudio Awaited before speech starts or resumes.
 * @param {() => void} options.onError
 */
export function createSpeechPlayer({ speechEngine, initialSpeed, acquireAudio, onError }) {
  const stateChanges = createEmitter();
  let state = { ...IDLE_STATE, speed: initialSpeed };
  // Incremented when speech is interrupted. A run with an older id must not change the state.
  let currentRunId = 0;

  function setState(changes) {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  function cancelRun() {
    currentRunId += 1;
    if (state.status === 'speaking') speechEngine.stop();
  }

  /** Resolves to true when the utterance ends, and to false when the engine stops it early. */
  function speakUtterance({ text, language }, voices) {
    return new Promise((resolve, reject) => {
      speechEngine.speak(text, {
        language: findLanguageTag(voices, language),
        rate: state.speed,
        onDone: () => resolve(true),
        onStopped: () => resolve(false),
        onError: reject,
      });
    });
  }

  async function speakRemainingUtterances(isCancelled) {
    const [voices] = await Promise.all([listVoices(speechEngine), acquireAudio()]);
    if (isCancelled()) return;

    const { contentId, utterances } = state;
    const missingLanguage = utterances
      .map((utterance) => utterance.language)
      .find((language) => !findLanguageTag(voices, language));
    if (missingLanguage) {
      setState({ ...IDLE_STATE, status: 'voiceMissing', contentId, missingLanguage });
      return;
    }

    for (let index = state.utteranceIndex; index < utterances.length; index += 1) {
      setState({ utteranceIndex: index });
      const isComplete = await speakUtterance(utterances[index], voices);
      if (isCancelled()) return;
      if (!isComplete) {
        setState({ status: 'paused' });
        return;
      }
    }
    setState(IDLE_STATE);
  }

  function startRun(changes) {
    cancelRun();
    const runId = currentRunId;
    const isCancelled = () => runId !== currentRunId;
    setState({ ...changes, status: 'speaking' });
    speakRemainingUtterances(isCancelled).catch(() => {
      if (isCancelled()) return;
      stop();
      onError();
    });
  }

  function stop() {
    cancelRun();
    if (state.status !== 'idle') setState(IDLE_STATE);
  }

  return {
    /** @returns {SpeechState} */
    getState: () => state,
    subscribe: stateChanges.subscribe,
    start(contentId, utterances) {
      startRun({ ...IDLE_STATE, contentId, utterances });
    },
    pause() {
      if (state.status !== 'speaking') return;
      cancelRun();
      setState({ status: 'paused' });
    },
    resume() {
      if (state.status === 'paused') startRun();
    },
    stop,
    /** The engine cannot change the rate of an utterance, so the current one restarts. */
    setSpeed(speed) {
      if (speed === state.speed) return;
      if (state.status === 'speaking') startRun({ speed });
      else setState({ speed });
    },
  };
}
