import { screen, userEvent } from '@testing-library/react-native';

import {
  buildTokenResponse,
  pressButton,
  pressControl,
  server,
  stubCancelledLogin,
  stubHostedLogin,
} from '../../../testing';
import { renderApp } from '../../../testing/renderApp';

const SIGN_IN_LABEL = 'Sign in with your institution';

async function startSignIn() {
  await renderApp({ isSignedIn: false });
  await pressButton(SIGN_IN_LABEL);
}

describe('SignInScreen', () => {
  it.each([/is an AI, not a clinician/, /not a medical device/])(
    'shows the notice %s',
    async (notice) => {
      await renderApp({ isSignedIn: false });

      expect(screen.getByText(notice)).toBeOnTheScreen();
    },
  );

  it('offers sign-in as its only button', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.getByRole('button')).toHaveAccessibleName(SIGN_IN_LABEL);
  });

  it('switches to Greek before sign-in', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('radio', 'Ελληνικά');

    expect(screen.getByRole('button', { name: 'Σύνδεση μέσω ιδρύματος' })).toBeOnTheScreen();
  });

  it('disables the button during the code exchange', async () => {
    stubHostedLogin();
    server.stubPending('POST /auth/token');

    await startSignIn();

    expect(await screen.findByRole('button', { name: 'Signing in…' })).toBeDisabled();
  });

  it('reports a cancelled sign-in', async () => {
    stubCancelledLogin();

    await startSignIn();

    expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
  });

  it('signs in on Retry after the server was unreachable', async () => {
    stubHostedLogin();
    server.stubNetworkError('POST /auth/token');
    await startSignIn();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.stub('POST /auth/token', buildTokenResponse());

    await userEvent.press(retryButton);

    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });

  it.each([
    ['account_unavailable', 'This account is unavailable'],
    ['institution_unknown', 'Your institution isn’t recognised'],
  ])('explains the refusal %s', async (error, expectedTitle) => {
    stubHostedLogin({ error });

    await startSignIn();

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('returns from a refusal to the sign-in button', async () => {
    stubHostedLogin({ error: 'account_unavailable' });
    await startSignIn();

    await pressButton('Use another account');

    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeEnabled();
  });

  it('explains a session that ended with a refused refresh token', async () => {
    server.stubError('GET /me', 401, { code: 'unauthorized' });
    server.stubError('POST /auth/refresh', 401, { code: 'unauthorized' });

    await renderApp();

    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  });
});
