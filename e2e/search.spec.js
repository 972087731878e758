import { seedConversation } from './support/chat.js';
import { signIn } from './support/signIn.js';
import { expect, test } from './support/test.js';

async function submitSearch(page, text) {
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(text);
}

test.beforeEach(({ page, student }) => signIn(page, student));

test('a search in Greek capitals without accents opens its lab', async ({ page }) => {
  await submitSearch(page, 'ΑΚΡΟΑΣΗ');

  await page.getByRole('button', { name: /^Ακρόαση/ }).click();

  await expect(page.getByRole('button', { name: 'Ask about this lab' })).toBeVisible();
});

test('the match is highlighted with its original accents', async ({ page }) => {
  await submitSearch(page, 'φυσιολογια');

  await expect(page.getByTestId('search-match')).toHaveText(['Φυσιολογία']);
});

test("a search for words of the tutor's answer opens its conversation", async ({
  page,
  studentApi,
}) => {
  await seedConversation(studentApi, ['Ποιος είναι ο φυσικός βηματοδότης της καρδιάς;']);

  await submitSearch(page, 'φλεβοκομβοσ');
  await page.getByRole('button', { name: /φλεβόκομβος/i }).click();

  await expect(page.getByRole('link', { name: 'Open source 1' }).first()).toBeVisible();
});
