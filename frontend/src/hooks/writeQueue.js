import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import i18n from '../config/i18n';
import { useStudentSession } from '../context/SessionProvider';
import { useSnackbar } from '../context/SnackbarProvider';
import { applyWrites } from '../services/writeDefinitions';

export { defineWrite } from '../services/writeDefinitions';

export function usePendingWrites() {
  const { writeQueue } = useStudentSession();
  return useSyncExternalStore(writeQueue.subscribe, writeQueue.getPendingWrites);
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
  const refusal = useSyncExternalStore(writeQueue.subscribe, writeQueue.getLastRefusal);
  useEffect(() => {
    if (refusal) showMessage(i18n.t(refusal.messageKey));
  }, [refusal, showMessage]);
}
