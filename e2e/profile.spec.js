import { readFile } from 'node:fs/promises';

import { signIn, submitLogin } from './support/signIn.js';
import { expect, test } from './support/test.js';

async function deleteAccount(page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
}

test.beforeEach(async ({ page, student }) => {
  await signIn(page, student);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(student.name)).toBeVisible();
});

test('acceptance check 11: switching to Greek changes the labels at once', async ({ page }) => {
  await page.getByRole('radio', { name: 'Ελληνικά' }).click();

  await expect(page.getByRole('heading')).toHaveText([
    'Προφίλ',
    'Προτιμήσεις',
    'Απόρρητο και ασφάλεια',
  ]);
  await expect(page.getByRole('button', { name: 'Διαγραφή λογαριασμού' })).toBeVisible();
  await expect(page.getByRole('tablist')).not.toContainText(/[a-z]/i);
});

test('a language chosen offline is saved on reconnection', async ({
  page,
  network,
  studentApi,
}) => {
  await network.goOffline();
  await page.getByRole('radio', { name: 'Ελληνικά' }).click();

  await network.goOnline();

  await expect.poll(() => studentApi.get('/me')).toMatchObject({ locale: 'el' });
});

test('turning off the reminder email is saved to the account', async ({ page, studentApi }) => {
  await page.getByRole('switch', { name: 'Daily reminder email' }).click();

  await expect.poll(() => studentApi.get('/me')).toMatchObject({ remindersEnabled: false });
});

test("the data export is a JSON file of the student's records", async ({ page, student }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download my data' }).click(),
  ]);

  const dataExport = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(dataExport.profile).toMatchObject({ email: student.email, displayName: student.name });
  expect(dataExport.enrolments).toHaveLength(3);
});

test('acceptance check 12: a deleted account is signed out and then unavailable', async ({
  page,
  student,
}) => {
  await deleteAccount(page);

  await submitLogin(page, student);

  await expect(page.getByText('This account is unavailable')).toBeVisible();
});

test("deletion revokes the access token of the student's other device", async ({
  page,
  studentApi,
}) => {
  await deleteAccount(page);

  await expect(studentApi.get('/me')).rejects.toThrow('401');
});
