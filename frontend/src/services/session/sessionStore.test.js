import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import {
  buildTokens,
  server,
  setOnline,
  stubCancelledLogin,
  stubHostedLogin,
  STUDENT_ID,
} from '../../../testing';
import {
  dumpStorage,
  expireSignIn,
  restartApp,
  signInStudent,
  startSignedIn,
  startSignedOut,
} from '../../../testing/session';
import { fetchCourses } from '../../api/courses';
import { readTokens } from './tokenStorage';

async function startWithStoredData() {
  const session = await startSignedIn();
  server.stub('GET /media/a.pdf', {});
  session.queryClient.setQueryData(['courses'], ['course of A']);
  await session.storage.setItem('draft', 'draft of A');
  await session.mediaCache.getFileUri('a.pdf');
  return session;
}

describe('signing in', () => {
  it('stays signed in after a restart', async () => {
    const session = await signInStudent(await startSignedOut(), STUDENT_ID);

    expect(await restartApp(session)).toMatchObject({ studentId: STUDENT_ID });
  });

  it('exchanges the code with the verifier of its PKCE challenge', async () => {
    await signInStudent(await startSignedOut(), STUDENT_ID);

    const { searchParams } = new URL(openAuthSessionAsync.mock.calls[0][0]);
    const form = new URLSearchParams(server.getRequests('POST /auth/token')[0].body);
    const challenge = createHash('sha256').update(form.get('code_verifier')).digest('base64url');
    expect(searchParams.get('code_challenge')).toBe(challenge);
    expect(form.get('code')).toBe('authorization-code');
  });

  it.each([
    [{ error: 'access_denied' }, 'cancelled'],
    [{ error: 'account_unavailable' }, 'accountUnavailable'],
    [{ error: 'institution_unknown' }, 'institutionUnknown'],
    [{ error: 'temporarily_unavailable' }, 'unreachable'],
    [{ code: 'authorization-code', state: 'of another request' }, 'unreachable'],
  ])('reports the redirect %j as %s', async (params, signInState) => {
    const { store } = await startSignedOut();
    stubHostedLogin(params);

    await store.signIn();

    expect(store.getState()).toMatchObject({ status: 'signedOut', signInState });
  });

  it('reports a closed browser as cancelled', async () => {
    const { store } = await startSignedOut();
    stubCancelledLogin();

    await store.signIn();

    expect(store.getState().signInState).toBe('cancelled');
  });

  it('reports an unreachable backend without opening the browser', async () => {
    const { store } = await startSignedOut();
    server.stubNetworkError('GET /health/live');

    await store.signIn();

    expect(store.getState().signInState).toBe('unreachable');
    expect(openAuthSessionAsync).not.toHaveBeenCalled();
  });

  it('runs one login for a double tap', async () => {
    const { store } = await startSignedOut();
    stubHostedLogin();

    await Promise.all([store.signIn(), store.signIn()]);

    expect(server.getRequests('GET /health/live')).toHaveLength(1);
  });

  it('asks for a new sign-in when the stored token is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const { store } = await startSignedIn({ accessToken: 'not a JWT', refreshToken: '' });

    expect(store.getState()).toMatchObject({ status: 'signedOut', signInState: 'expired' });
  });
});

describe('signing out', () => {
  it('revokes the refresh token', async () => {
    const { accessToken, refreshToken } = buildTokens();
    const { store } = await startSignedIn({ accessToken, refreshToken });

    await store.signOut();

    expect(server.getRequests('POST /auth/sign-out')).toMatchObject([{ body: { refreshToken } }]);
  });

  it('clears tokens, storage and files while offline', async () => {
    const { store, services } = await startWithStoredData();
    await setOnline(false);

    await store.signOut();

    expect(await readTokens(services.secureStore)).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await services.fileStore.listFileNames()).toEqual([]);
  });

  it('does not store a response that arrives afterwards', async () => {
    const { store, queryClient } = await startSignedIn();

    await store.signOut();
    queryClient.setQueryData(['courses'], ['course of A']);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps a response in flight from the next student', async () => {
    const sessionA = await startSignedIn();
    const respond = server.stubPending('GET /courses');
    const pendingCourses = fetchCourses();
    sessionA.queryClient.prefetchQuery({ queryKey: ['courses'], queryFn: () => pendingCourses });
    await waitFor(() => expect(server.getRequests('GET /courses')).toHaveLength(1));

    await sessionA.store.signOut();
    const sessionB = await signInStudent(sessionA, 'student-b');
    await respond(['course of A']);

    await expect(pendingCourses).rejects.toMatchObject({ code: 'session_ended' });
    expect(sessionA.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(sessionB.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps a download in flight from the next student', async () => {
    const sessionA = await startSignedIn();
    const respond = server.stubPending('GET /media/a.pdf');
    const pendingError = sessionA.mediaCache.getFileUri('a.pdf').catch((error) => error);
    await waitFor(() => expect(server.getRequests('GET /media/a.pdf')).toHaveLength(1));

    await sessionA.store.signOut();
    const { services } = await signInStudent(sessionA, 'student-b');
    await respond({});

    expect(await pendingError).toMatchObject({ code: 'session_ended' });
    expect(await services.fileStore.listFileNames()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('an expired sign-in', () => {
  it('removes cached content', async () => {
    const session = await startWithStoredData();

    await expireSignIn(session);

    await waitFor(async () => expect(await dumpStorage()).not.toContain('course of A'));
    expect(await session.services.fileStore.listFileNames()).toEqual([]);
  });

  it('keeps drafts for the same student', async () => {
    const session = await startWithStoredData();
    await expireSignIn(session);

    const { storage } = await signInStudent(session, STUDENT_ID);

    expect(storage.getItem('draft')).toBe('draft of A');
  });

  it('removes drafts when another student signs in', async () => {
    const session = await startWithStoredData();
    await expireSignIn(session);

    await signInStudent(session, 'student-b');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
