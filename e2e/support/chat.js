import { expect } from '@playwright/test';

export const CUFF_QUESTION = 'What size should the blood pressure cuff be?';

export async function openNewConversation(page) {
  await page.getByRole('tab', { name: 'Tutor' }).click();
  await page.getByRole('button', { name: 'Ask the tutor' }).click();
}

export async function openConversation(page, title, { tabName = 'Tutor' } = {}) {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: title }).click();
}

export async function sendQuestion(page, text) {
  await page.getByRole('textbox', { name: 'Your question' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Sends `text` and returns its finished answer. The thread's DOM order is newest first. */
export async function askTutor(page, text) {
  const answers = page.getByTestId('answer');
  const previousCount = await answers.count();
  await sendQuestion(page, text);
  await expect(answers).toHaveCount(previousCount + 1);
  return answers.first();
}

/** Asks each of `questions` through the API, and returns the path of the conversation's messages. */
export async function seedConversation(studentApi, questions) {
  const { id } = await studentApi.post('/conversations', { data: {} });
  const messagesPath = `/conversations/${id}/messages`;
  for (const text of questions) {
    await studentApi.post(messagesPath, { data: { text } });
  }
  return messagesPath;
}
