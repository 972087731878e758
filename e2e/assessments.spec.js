import { signIn } from './support/signIn.js';
import { expect, test } from './support/test.js';

const TIME_LIMIT_MS = 120_000;
// The app puts a word joiner in a range, so that it does not wrap.
const OPTION_B = '12–\u206020 breaths per minute';
const OPTION_C = '22–\u206028 breaths per minute';

async function openDrill(page) {
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: 'Fundamentals of Nursing' }).click();
  await page.getByRole('radio', { name: 'Assessments' }).click();
  await page.getByRole('button', { name: 'Two-minute drill' }).click();
}

async function submitAttempt(page) {
  await page.getByRole('button', { name: 'All questions' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
}

test.beforeEach(async ({ page, student }) => {
  await signIn(page, student);
  await openDrill(page);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Question 1 of 3' })).toBeVisible();
});

test('acceptance check 9: a 2-minute attempt auto-submits at 0:00', async ({ page }) => {
  test.setTimeout(2 * TIME_LIMIT_MS);
  await page.getByRole('radio', { name: OPTION_B }).click();
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Flag for review' }).click();

  await page.getByRole('heading', { name: 'Result' }).waitFor({ timeout: TIME_LIMIT_MS + 10_000 });

  await expect(page.getByText('your answers were submitted automatically')).toBeVisible();
  await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();
  await expect(page.getByText('Correct: 38.4 °C')).toBeVisible();
  await expect(page.getByText('A fever is a temperature of 38.0 °C or higher.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Flagged · 1' })).toBeVisible();
});

test('offline, B and then C: the server scores C after a restart', async ({ page, network }) => {
  await network.goOffline();
  await page.getByRole('radio', { name: OPTION_B }).click();
  await page.getByRole('radio', { name: OPTION_C }).click();
  await expect(page.getByText('Saved on this phone only')).toBeVisible();
  await page.goto('about:blank');

  await network.goOnline();
  await page.goto('/');
  await openDrill(page);
  await page.getByRole('button', { name: 'Resume' }).click();
  await submitAttempt(page);

  await expect(page.getByText(`Your answer: ${OPTION_C}`)).toBeVisible();
});

test('a submission made offline completes on reconnection', async ({ page, network }) => {
  await network.goOffline();
  await page.getByRole('radio', { name: OPTION_B }).click();
  await submitAttempt(page);
  await expect(page.getByRole('heading', { name: 'Waiting to submit' })).toBeVisible();

  await network.goOnline();

  await expect(page.getByText(`Your answer is correct: ${OPTION_B}`)).toBeVisible();
});

test('"Ask the tutor why" gets an answer about that question', async ({ page }) => {
  await submitAttempt(page);

  await page.getByRole('button', { name: 'Ask the tutor why' }).first().click();
  await page.getByRole('button', { name: 'Why is this the correct answer?' }).click();

  await expect(page.getByTestId('answer')).toContainText(OPTION_B);
});
