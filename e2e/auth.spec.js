import { institutions } from '../dev/seed/demo.mjs';
import { openIdentityProvider, signIn, submitLogin } from './support/signIn.js';
import { expect, test } from './support/test.js';

const SIGN_UP_PATTERN = /sign up|register|create (an )?account/i;

function getSignInButton(page) {
  return page.getByRole('button', { name: 'Sign in with your institution' });
}

async function signOut(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(getSignInButton(page)).toBeVisible();
}

test('acceptance check 1: neither the app nor the hosted login offers a sign-up', async ({
  page,
}) => {
  await page.goto('/');

  const [popup] = await Promise.all([page.waitForEvent('popup'), getSignInButton(page).click()]);

  await expect(popup.getByRole('link')).toHaveText([
    institutions.demo.name,
    institutions.closed.name,
  ]);
  await expect(page.getByText(SIGN_UP_PATTERN)).toHaveCount(0);
});

test('a student whose saved language is Greek gets the app in Greek', async ({ page }) => {
  await page.goto('/');
  const popup = await openIdentityProvider(page);

  await popup.getByRole('button', { name: 'eleni@example.edu' }).click({ noWaitAfter: true });

  await expect(page.getByRole('tab', { name: 'Προφίλ' })).toBeVisible();
});

test('an account that was not invited is reported as unavailable', async ({ page }) => {
  await page.goto('/');

  await submitLogin(page, { email: 'uninvited@example.edu' });

  await expect(page.getByText('This account is unavailable')).toBeVisible();
});

test('another account can sign in after a refusal', async ({ page, student }) => {
  await page.goto('/');
  await submitLogin(page, { email: 'uninvited@example.edu' });

  await page.getByRole('button', { name: 'Use another account' }).click();
  await submitLogin(page, student);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(student.name)).toBeVisible();
});

test('a student of a deactivated institution is told why sign-in fails', async ({ page }) => {
  await page.goto('/');

  await submitLogin(page, { email: 'closed@example.edu', institution: institutions.closed });

  await expect(page.getByText('Your institution isn’t recognised')).toBeVisible();
});

test('cancelling at the identity provider returns to the sign-in screen', async ({ page }) => {
  await page.goto('/');
  const popup = await openIdentityProvider(page);

  await popup.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled.');
});

test('closing the hosted login returns to the sign-in screen', async ({ page }) => {
  await page.goto('/');
  const popup = await openIdentityProvider(page);

  await popup.close();

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled.');
});

test('a student stays signed in after a cold start offline', async ({ page, student, network }) => {
  await signIn(page, student);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(student.name)).toBeVisible();

  await network.goOffline();
  await page.reload();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByText(student.name)).toBeVisible();
});

test('a student stays signed out after a restart', async ({ page, student }) => {
  await signIn(page, student);
  await signOut(page);

  await page.reload();

  await expect(getSignInButton(page)).toBeVisible();
});

test("signing out leaves the student's other device signed in", async ({
  page,
  student,
  studentApi,
}) => {
  await signIn(page, student);

  await signOut(page);

  expect(await studentApi.get('/me')).toMatchObject({ email: student.email });
});
