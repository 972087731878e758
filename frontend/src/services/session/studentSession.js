import { jwtDecode } from 'jwt-decode';

import { setTokenManager } from '../../api/httpClient';
import { openAttemptStore } from '../assessments/attemptStore';
import { openMediaCache } from '../mediaCache';
import { createQueryClient } from '../queryClient';
import { openServerEvents } from '../serverEvents';
import { createNamespace, removeObsoleteEntries } from '../storage/namespaces';
import { persistQueries } from '../storage/queryPersistence';
import { openStudentStorage } from '../storage/studentStorage';
import { openWriteQueue } from '../writeQueue';
import { createTokenManager } from './tokenManager';

/**
 * Opens everything that belongs to the student of `tokens`, without waiting for the network.
 * Sessions share no object, and aborting `signal` stops all of a session's work.
 */
export async function openStudentSession({ tokens, services, signal, onRejected }) {
  const { secureStore, fileStore } = services;
  const { sub: studentId, locale: tokenLocale } = jwtDecode(tokens.accessToken);
  const getNamespace = (name) => createNamespace({ studentId, name, signal });

  const queryClient = createQueryClient();
  const tokenManager = createTokenManager({
    initialTokens: tokens,
    secureStore,
    signal,
    onRejected,
  });
  setTokenManager(tokenManager);
  signal.addEventListener('abort', () => {
    setTokenManager(null);
    queryClient.clear();
  });

  await removeObsoleteEntries(studentId);
  const [storage, mediaCache] = await Promise.all([
    openStudentStorage(getNamespace('values')),
    openMediaCache({ namespace: getNamespace('media'), fileStore, tokenManager, signal }),
    persistQueries(queryClient, getNamespace('queries')),
  ]);

  return {
    studentId,
    tokenLocale,
    signal,
    tokenManager,
    queryClient,
    storage,
    mediaCache,
    writeQueue: await openWriteQueue({ namespace: getNamespace('writes'), queryClient, signal }),
    attemptStore: openAttemptStore({ storage, signal }),
    serverEvents: openServerEvents({ tokenManager, signal }),
  };
}
