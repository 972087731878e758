import { revokeRefreshToken } from '../../api/auth';
import { setApiUrl } from '../../api/httpClient';
import { createEmitter } from '../emitter';
import { deleteFiles } from '../mediaCache';
import { removeAllEntries, removeCachedEntries } from '../storage/namespaces';
import { runHostedLogin } from './hostedLogin';
import { openStudentSession } from './studentSession';
import { readTokens, removeTokens, writeTokens } from './tokenStorage';

export const DELETION_REQUESTED_KEY = 'deletionRequested';

const SIGN_IN_STATES_BY_ERROR_CODE = {
  access_denied: 'cancelled',
  account_unavailable: 'accountUnavailable',
  institution_unknown: 'institutionUnknown',
};

/**
 * The sign-in state machine.
 *
 * - `status`: 'restoring', 'signedOut' or 'signedIn'.
 * - `signInState`, for the sign-in screen: 'idle', 'working', 'cancelled', 'unreachable',
 *   'accountUnavailable', 'institutionUnknown' or 'expired'.
 * - `studentSession`: the result of `openStudentSession` while signed in, otherwise null.
 */
export function createSessionStore(services) {
  const { apiUrl, redirectUri, secureStore, fileStore } = services;
  const changes = createEmitter();
  let state = { status: 'restoring', signInState: 'idle', studentSession: null };
  let sessionController = null;
  let pendingCleanup = null;

  function updateState(patch) {
    state = { ...state, ...patch };
    changes.emit();
  }

  /** Stops the session's work and leaves its stored data in place. */
  function closeSession() {
    sessionController?.abort();
    sessionController = null;
  }

  function showSignIn(signInState) {
    closeSession();
    updateState({ status: 'signedOut', signInState, studentSession: null });
  }

  function endSession(signInState, removeEntries) {
    showSignIn(signInState);
    // One failed step must not stop the others. The next student's sign-in removes what is left.
    pendingCleanup = Promise.allSettled([
      removeTokens(secureStore),
      removeEntries(),
      deleteFiles(fileStore),
    ]);
    return pendingCleanup;
  }

  function handleRejection(signInState) {
    // If the response to a deletion was lost, the revoked token is its only confirmation.
    const isDeleted = state.studentSession?.storage.getItem(DELETION_REQUESTED_KEY);
    return endSession(signInState, isDeleted ? removeAllEntries : removeCachedEntries);
  }

  async function startSession(tokens) {
    sessionController = new AbortController();
    const { signal } = sessionController;
    const studentSession = await openStudentSession({
      tokens,
      services,
      signal,
      onRejected: handleRejection,
    });
    if (!signal.aborted) {
      updateState({ status: 'signedIn', signInState: 'idle', studentSession });
    }
  }

  async function restoreSession() {
    setApiUrl(apiUrl);
    try {
      const tokens = await readTokens(secureStore);
      if (tokens) {
        await startSession(tokens);
      } else {
        showSignIn('idle');
      }
    } catch (error) {
      console.warn('Restoring the stored session failed:', error);
      await endSession('expired', removeCachedEntries);
    }
  }

  async function signIn() {
    if (state.status !== 'signedOut' || state.signInState === 'working') {
      return;
    }
    updateState({ signInState: 'working' });
    try {
      const tokens = await runHostedLogin(redirectUri);
      await pendingCleanup;
      await writeTokens(secureStore, tokens);
      await startSession(tokens);
    } catch (error) {
      showSignIn(SIGN_IN_STATES_BY_ERROR_CODE[error.code] ?? 'unreachable');
    }
  }

  async function signOut() {
    if (state.studentSession) {
      // Sign-out must work offline. A token that was not revoked expires on the server.
      revokeRefreshToken(state.studentSession.tokenManager.getRefreshToken()).catch(() => {});
    }
    await endSession('idle', removeAllEntries);
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    restoreSession,
    closeSession,
    signIn,
    signOut,
    resetSignInState: () => updateState({ signInState: 'idle' }),
  };
}
