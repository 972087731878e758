import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useStudentSession } from '../context/SessionProvider';
import { useSnackbar } from '../context/SnackbarProvider';
import { applyWrites, getWriteDefinition } from '../services/writeDefinitions';

export { defineWrite } from '../services/writeDefinitions';

export function usePendingWrites() {
  const { writeQueue } = useStudentSession();
  return useSyncExternalStore(writeQueue.subscribeToChanges, writeQueue.getPendingWrites);
}

export function usePendingWriteCount() {
  return usePendingWrites().length;
}

/** Returns a stable function that queues its `payload` as a write of a `defineWrite` type. */
export function useQueuedWrite({ type }) {
  const studentSession = useStudentSession();
  return useCallback(
    (payload) => studentSession.writeQueue.enqueueWrite(type, payload),
    [studentSession, type],
  );
}

/** `useQuery`, with the optimistic updates of pending writes applied to `data`. */
export function useOptimisticQuery({ select = (data) => data, ...options }) {
  const writes = usePendingWrites();
  return useQuery({
    ...options,
    select: (data) => select(applyWrites({ data, queryKey: options.queryKey, writes })),
  });
}

export function useRefusedWriteMessages() {
  const { writeQueue } = useStudentSession();
  const { showMessage } = useSnackbar();
  const { t } = useTranslation();
  useEffect(
    () =>
      writeQueue.subscribeToRefusals((write) => {
        const { refusalMessageKey } = getWriteDefinition(write);
        if (refusalMessageKey) {
          showMessage(t(refusalMessageKey));
        }
      }),
    [writeQueue, showMessage, t],
  );
}
