import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useSnackbar } from '../context/SnackbarProvider';
import { useAppTheme } from '../styles';
import { getErrorMessage } from '../utils/errorMessages';
import { useIsOnline } from './useIsOnline';

/**
 * Tracks a refresh that the student asked for, and reports its failure. `refetch` resolves to a
 * react-query result or an array of them. Background refetches never set `isRefreshing`.
 */
export function useRefresh(refetch) {
  const { showMessage } = useSnackbar();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);

  async function startRefresh() {
    if (!isOnline) {
      showMessage(getErrorMessage({ code: 'offline' }));
      return;
    }
    setIsPending(true);
    const results = [await refetch()].flat();
    setIsPending(false);
    const failedResult = results.find((result) => result?.isError);
    if (failedResult) showMessage(getErrorMessage(failedResult.error));
  }

  // react-query pauses a refetch when the connection drops, which leaves its promise pending.
  return { isRefreshing: isPending && isOnline, startRefresh };
}

/** Returns the element for a list's `refreshControl` prop. */
export function useRefreshControl(refetch) {
  const { colors } = useAppTheme();
  const { isRefreshing, startRefresh } = useRefresh(refetch);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
