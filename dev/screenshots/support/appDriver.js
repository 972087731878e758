import { expect } from '@playwright/test';

import { NOW } from '../../mocks/fixtureServer/values.js';
import { getArea, getScreenshotPath } from './outputPaths.js';
import { SYSTEM_BARS_STYLESHEET } from './systemBars.js';
import { createTranslator } from './translations.js';

// A skeleton or a spinner never stops changing, so the wait for an idle page has a limit.
const IDLE_LIMITS = { idleMs: 400, timeoutMs: 3000 };

/** Runs in the page. Resolves once the DOM has not changed for `idleMs`, or after `timeoutMs`. */
function waitUntilIdle({ idleMs, timeoutMs }) {
  return new Promise((resolve) => {
    let idleTimer = setTimeout(resolve, idleMs);
    setTimeout(resolve, timeoutMs);
    new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(resolve, idleMs);
    }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  });
}

/**
 * Returns the actions of a scenario. A `label` is a translation key, a fixture's `{en, el}` text or
 * a literal string, so that one scenario runs in both languages.
 */
export async function createAppDriver({ page, language, testInfo }) {
  const translate = await createTranslator(language);
  let serverSocket;

  await page.clock.setSystemTime(NOW);
  await page.routeWebSocket('**/ws', (socket) =>
    socket.onMessage(() => {
      socket.send(JSON.stringify({ type: 'ready' }));
      serverSocket = socket;
    }),
  );

  function getText(label, values) {
    return typeof label === 'string' ? translate(label, values) : label[language];
  }

  function getByRole(role, label, values) {
    return page.getByRole(role, { name: getText(label, values) });
  }

  /** Waits until the screen is idle and shows no skeleton or, with `isLoading`, a skeleton. */
  async function waitUntilRendered({ isLoading = false } = {}) {
    const skeleton = page.getByRole('progressbar', {
      name: getText('common.loading'),
      exact: true,
    });
    await skeleton.first().waitFor({ state: isLoading ? 'visible' : 'hidden' });
    await page.evaluate(waitUntilIdle, IDLE_LIMITS);
  }

  return {
    getText,
    getByRole,
    waitUntilRendered,
    openTab: (tabKey) => getByRole('tab', `common.tabs.${tabKey}`).click(),
    pressButton: (label, values) => getByRole('button', label, values).first().click(),

    async launch() {
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
    },

    async sendServerEvent(event) {
      await expect.poll(() => serverSocket).toBeDefined();
      serverSocket.send(JSON.stringify(event));
    },

    /** Saves the screen under the name `state`. `options` are those of `waitUntilRendered`. */
    async captureState(state, options) {
      // A phone has no pointer, so nothing may show its hover style.
      await page.mouse.move(0, 0);
      await waitUntilRendered(options);
      const capture = {
        variant: testInfo.project.name,
        area: getArea(testInfo.titlePath[0]),
        state,
      };
      await page.screenshot({ path: getScreenshotPath(capture), style: SYSTEM_BARS_STYLESHEET });
      testInfo.annotations.push({ type: 'capture', description: state });
    },
  };
}
