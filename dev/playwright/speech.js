/** Runs in the page. Headless Chromium has no voices, so this replaces the Web Speech API. */
function installSpeechRecorder() {
  const voices = [
    { name: 'English', lang: 'en-GB', voiceURI: 'english', localService: true, default: true },
    { name: 'Greek', lang: 'el-GR', voiceURI: 'greek', localService: true, default: false },
  ];
  const queue = [];

  function startFirstUtterance() {
    const [utterance] = queue;
    if (!utterance) return;
    const { text, lang, rate = 1 } = utterance;
    recorder.utterances.push({ text, language: lang, rate });
    queueMicrotask(() => utterance.onstart(new Event('start')));
  }

  const recorder = {
    utterances: [],
    get speaking() {
      return queue.length > 0;
    },
    getVoices: () => voices,
    speak(utterance) {
      if (queue.push(utterance) === 1) startFirstUtterance();
    },
    // Browsers report a cancelled utterance as an error.
    cancel() {
      const event = Object.assign(new Event('error'), { error: 'interrupted' });
      queue.splice(0).forEach((utterance) => queueMicrotask(() => utterance.onerror(event)));
    },
    finishUtterance() {
      const utterance = queue.shift();
      startFirstUtterance();
      utterance.onend(new Event('end'));
    },
    removeVoice(language) {
      voices.splice(
        voices.findIndex(({ lang }) => lang.startsWith(language)),
        1,
      );
    },
  };

  Object.defineProperty(window, 'speechSynthesis', { value: recorder });
  // The built-in class refuses a voice that the browser did not create.
  window.SpeechSynthesisUtterance = class {};
}

/** Returns controls of a speech engine whose utterances last until `finishUtterance()`. */
export async function createSpeechControls(page) {
  await page.addInitScript(installSpeechRecorder);
  return {
    /** Resolves to `{text, language, rate}` of each utterance since the page load. */
    getUtterances: () => page.evaluate(() => window.speechSynthesis.utterances),
    isSpeaking: () => page.evaluate(() => window.speechSynthesis.speaking),
    removeVoice: (language) =>
      page.evaluate((code) => window.speechSynthesis.removeVoice(code), language),
    async finishUtterance() {
      await page.waitForFunction(() => window.speechSynthesis.speaking);
      await page.evaluate(() => window.speechSynthesis.finishUtterance());
    },
  };
}
