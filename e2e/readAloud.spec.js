import { CUFF_QUESTION, openConversation, seedConversation } from './support/chat.js';
import { signIn } from './support/signIn.js';
import { expect, test } from './support/test.js';

const LANGUAGE_CASES = [
  {
    locale: 'en',
    tabName: 'Tutor',
    buttonName: 'Read aloud',
    question: CUFF_QUESTION,
    expectedText: /bladder covers 80 percent of the arm/,
  },
  {
    locale: 'el',
    tabName: 'Βοηθός',
    buttonName: 'Εκφώνηση',
    question: 'Πού βρίσκεται η μιτροειδής βαλβίδα;',
    expectedText: /μιτροειδής.*αριστερ/,
  },
];

for (const { locale, tabName, buttonName, question, expectedText } of LANGUAGE_CASES) {
  test(`acceptance check 5: an answer is read in the profile language ${locale}`, async ({
    page,
    student,
    studentApi,
    speech,
  }) => {
    await studentApi.patch('/me', { data: { locale } });
    await seedConversation(studentApi, [question]);
    await signIn(page, student);
    await openConversation(page, question, { tabName });

    await page.getByRole('button', { name: buttonName }).click();

    await expect.poll(speech.getUtterances).toMatchObject([
      {
        text: expect.stringMatching(expectedText),
        language: expect.stringMatching(`^${locale}`),
        rate: 1,
      },
    ]);
  });
}

test.describe('while an answer is read', () => {
  test.beforeEach(async ({ page, student, studentApi, speech }) => {
    await seedConversation(studentApi, [CUFF_QUESTION]);
    await signIn(page, student);
    await openConversation(page, CUFF_QUESTION);
    await page.getByRole('button', { name: 'Read aloud' }).click();
    await expect.poll(speech.isSpeaking).toBe(true);
  });

  test('the speed button changes the rate', async ({ page, speech }) => {
    await page.getByRole('button', { name: 'Reading speed' }).click();

    await expect.poll(async () => (await speech.getUtterances()).at(-1).rate).toBe(1.25);
  });

  test('leaving the chat stops the speech', async ({ page, speech }) => {
    await page.getByRole('button', { name: 'Back' }).click();

    await expect.poll(speech.isSpeaking).toBe(false);
  });
});
