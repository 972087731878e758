import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import {
  buildProfile,
  buildTokens,
  createFakeServices,
  renderHookWithProviders,
  server,
  setDeviceLanguage,
  setOnline,
  stubHostedLogin,
} from '../../testing';
import { dumpStorage, expireSignIn } from '../../testing/session';
import i18n from '../config/i18n';
import { useSession } from '../context/SessionProvider';
import { readTokens, writeTokens } from '../services/session/tokenStorage';
import { useDeleteAccount, useExportData, useLanguage, useProfile } from './profile';

async function renderLanguage(options) {
  const view = await renderHookWithProviders(
    () => ({ ...useLanguage(), profile: useProfile().data }),
    options,
  );
  await waitFor(() => expect(view.result.current.profile).toBeDefined());
  return view;
}

async function signInWithLanguage(language) {
  stubHostedLogin();
  const { result } = await renderHookWithProviders(() => ({ ...useSession(), ...useLanguage() }), {
    isSignedIn: false,
  });
  await act(async () => result.current.changeLanguage(language));
  await act(() => result.current.signIn());
  await waitFor(() => expect(result.current.signInLanguage).toBeNull());
  return result;
}

describe('the language', () => {
  it.each([
    { locale: 'el', device: 'en', defaultLocale: 'en', expected: 'el' },
    { locale: null, device: 'el', defaultLocale: 'en', expected: 'el' },
    { locale: null, device: 'en', defaultLocale: 'el', expected: 'en' },
    { locale: null, device: 'fr', defaultLocale: 'el', expected: 'el' },
  ])(
    'is $expected for account $locale, device $device, institution $defaultLocale',
    async ({ locale, device, defaultLocale, expected }) => {
      setDeviceLanguage(device);
      server.stub('GET /me', buildProfile({ locale, institution: { defaultLocale } }));

      const { result } = await renderLanguage();

      expect(result.current.language).toBe(expected);
    },
  );

  it('comes from the access token until the profile loads', async () => {
    const services = createFakeServices();
    await writeTokens(services.secureStore, buildTokens({ locale: 'el' }));
    server.stubPending('GET /me');

    const { result } = await renderHookWithProviders(useLanguage, { services });

    expect(result.current.language).toBe('el');
  });

  it('survives a restart after an offline change', async () => {
    const { result, services, unmount } = await renderLanguage();
    await setOnline(false);
    await act(async () => result.current.changeLanguage('el'));
    unmount();

    await renderLanguage({ services, language: 'en' });

    expect(i18n.language).toBe('el');
  });

  it('is saved to the account on reconnect', async () => {
    const { result } = await renderLanguage();
    await setOnline(false);
    await act(async () => result.current.changeLanguage('el'));

    await setOnline(true);

    expect(server.getRequests('PATCH /me')).toMatchObject([{ body: { locale: 'el' } }]);
  });

  it('carries from the sign-in screen into an account without one', async () => {
    const result = await signInWithLanguage('el');

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')).toMatchObject([{ body: { locale: 'el' } }]),
    );
    expect(result.current.language).toBe('el');
  });

  it('of the account overrides the choice on the sign-in screen', async () => {
    server.stub('GET /me', buildProfile({ locale: 'en' }));

    const result = await signInWithLanguage('el');

    expect(result.current.language).toBe('en');
    expect(server.getRequests('PATCH /me')).toEqual([]);
  });
});

describe('useExportData', () => {
  it('shares the export as indented JSON', async () => {
    server.stub('GET /me/export', { name: 'Ελένη' });
    const { result, services } = await renderHookWithProviders(useExportData);

    await act(() => result.current.mutateAsync());

    expect(services.shareSheet.shareJsonFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^chiron-data-\d{4}-\d{2}-\d{2}\.json$/),
      json: '{\n  "name": "Ελένη"\n}',
    });
  });

  it('does not share an export that arrives after sign-out', async () => {
    const respond = server.stubPending('GET /me/export');
    const { result, services } = await renderHookWithProviders(() => ({
      exportData: useExportData().mutate,
      signOut: useSession().signOut,
    }));
    result.current.exportData();
    await waitFor(() => expect(server.getRequests('GET /me/export')).toHaveLength(1));

    await act(() => result.current.signOut());
    await respond({});

    expect(services.shareSheet.shareJsonFile).not.toHaveBeenCalled();
  });
});

describe('useDeleteAccount', () => {
  async function renderDeletion(options) {
    const { result, services } = await renderHookWithProviders(() => ({
      deleteAccount: useDeleteAccount(options).mutateAsync,
      ...useSession().studentSession,
    }));
    await result.current.storage.setItem('draft', 'unsent question');
    return { ...result.current, services };
  }

  it('clears the phone', async () => {
    server.stub('DELETE /me', null);
    const { deleteAccount, services } = await renderDeletion();

    await act(() => deleteAccount());

    expect(await readTokens(services.secureStore)).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('calls onSuccess although its screen has unmounted', async () => {
    server.stub('DELETE /me', null);
    const onSuccess = jest.fn();
    const { deleteAccount } = await renderDeletion({ onSuccess });

    await act(() => deleteAccount());

    expect(onSuccess).toHaveBeenCalledTimes(1);
  });

  it('clears the phone when the revoked token ends the session first', async () => {
    const respond = server.stubPending('DELETE /me');
    const session = await renderDeletion();
    session.deleteAccount();
    await waitFor(() => expect(server.getRequests('DELETE /me')).toHaveLength(1));
    await act(() => expireSignIn(session));

    await respond(null);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('clears the phone when the response is lost and the token is then refused', async () => {
    server.stubNetworkError('DELETE /me');
    const session = await renderDeletion();
    await act(() => session.deleteAccount().catch(() => {}));

    await act(() => expireSignIn(session));

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('keeps the data when the request fails', async () => {
    server.stubError('DELETE /me', 503);
    const { deleteAccount } = await renderDeletion();

    await act(() => expect(deleteAccount()).rejects.toMatchObject({ status: 503 }));

    expect(await dumpStorage()).toContain('unsent question');
  });
});
