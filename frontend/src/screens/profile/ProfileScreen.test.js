import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, server, setOnline } from '../../../testing';
import { renderApp } from '../../../testing/renderApp';

async function renderProfile() {
  const view = await renderApp({ route: 'Profile' });
  await screen.findByText('Alex Morgan');
  return view;
}

function findSignInButton() {
  return screen.findByRole('button', { name: 'Sign in with your institution' });
}

describe('identity', () => {
  it('shows the institution', async () => {
    await renderProfile();

    expect(screen.getByText('School of Health Sciences')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('changes the labels to Greek while offline', async () => {
    await renderProfile();
    await setOnline(false);

    await pressControl('radio', 'Ελληνικά');

    expect(screen.getByRole('button', { name: 'Διαγραφή λογαριασμού' })).toBeOnTheScreen();
  });

  it.each([
    ['radio', 'Ελληνικά', { locale: 'el' }],
    ['switch', /Daily reminder email/, { remindersEnabled: false }],
  ])('saves the %s %s to the account', async (role, name, expectedBody) => {
    await renderProfile();

    await pressControl(role, name);

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')).toMatchObject([{ body: expectedBody }]),
    );
  });

  it('shows the reading speed that the student selects', async () => {
    await renderProfile();
    await pressButton(/Reading speed/);

    await pressControl('radio', '1.25×');

    expect(screen.getByRole('button', { name: /Reading speed/ })).toHaveTextContent(/1\.25×/);
  });
});

describe('privacy', () => {
  it('opens the notices', async () => {
    await renderProfile();

    await pressButton('AI and medical notices');

    expect(await screen.findByText(/not a medical device/)).toBeOnTheScreen();
  });

  it('shows that the export is being prepared', async () => {
    server.stubPending('GET /me/export');
    await renderProfile();

    await pressButton('Download my data');

    expect(await screen.findByText('Preparing your file…')).toBeOnTheScreen();
  });

  it('shares the export when a failed download is retried', async () => {
    server.stubNetworkError('GET /me/export');
    const { services } = await renderProfile();
    await pressButton('Download my data');
    server.stub('GET /me/export', { attempts: [] });

    await pressButton(/The download failed/);

    await waitFor(() => expect(services.shareSheet.shareJsonFile).toHaveBeenCalledTimes(1));
  });

  it('says that the export needs a connection while offline', async () => {
    await renderProfile();

    await setOnline(false);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOutWithPendingWrite() {
    await renderProfile();
    await setOnline(false);
    await userEvent.press(screen.getByRole('switch'));
    await pressButton('Sign out');
  }

  it('signs out at once when no write is pending', async () => {
    await renderProfile();

    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('works before the profile has loaded', async () => {
    server.stubPending('GET /me');
    await renderApp({ route: 'Profile' });

    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('asks first when a write is pending', async () => {
    await signOutWithPendingWrite();

    expect(await screen.findByText(/1 change has not been sent yet/)).toBeOnTheScreen();
  });

  it('signs out when the student confirms', async () => {
    await signOutWithPendingWrite();

    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function typeConfirmation(text, typeOptions) {
    await renderProfile();
    await pressButton('Delete account');
    await userEvent.type(await screen.findByLabelText('Type DELETE to confirm'), text, typeOptions);
  }

  it.each(['', 'DELET', 'delete'])('disables Delete for the text "%s"', async (text) => {
    await typeConfirmation(text);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('explains a mismatch when the student submits the field', async () => {
    await typeConfirmation('ΔΕΛΕΤΕ', { submitEditing: true });

    expect(await screen.findByText('Type DELETE in Latin capital letters.')).toBeOnTheScreen();
  });

  it('disables Delete while offline', async () => {
    await typeConfirmation('DELETE');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('clears the typed text on Cancel', async () => {
    await typeConfirmation('DELETE');

    await pressButton('Cancel');
    await pressButton('Delete account');

    expect(await screen.findByLabelText('Type DELETE to confirm')).toHaveDisplayValue('');
  });

  it('signs out after the server deletes the account', async () => {
    server.stub('DELETE /me', {});
    await typeConfirmation('DELETE');

    await pressButton('Delete');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('shows a failed request in the dialog', async () => {
    server.stubNetworkError('DELETE /me');
    await typeConfirmation('DELETE');

    await pressButton('Delete');

    expect(await screen.findByText(/Chiron can’t be reached/)).toBeOnTheScreen();
  });
});
