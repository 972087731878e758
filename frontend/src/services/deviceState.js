import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Feeds connectivity and foreground state into react-query's `onlineManager` and `focusManager`.
 * The rest of the app reads both from there.
 */
export function watchDeviceState() {
  // NetInfo's reachability check would poll a Google host, which says nothing about our backend.
  configure({ reachabilityShouldRun: () => false });

  // `isConnected` is null while the state is unknown.
  onlineManager.setEventListener((setOnline) =>
    addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );

  // iOS reports `inactive` under a system sheet, while the app is still on screen.
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState !== 'background');
      // iOS does not report the connectivity changes that happened in the background.
      if (appState === 'active') refresh();
    });
    return () => subscription.remove();
  });
}

/** Calls `listener` when connectivity or foreground state changes, until `signal` aborts. */
export function subscribeToDeviceState(listener, signal) {
  const unsubscribers = [onlineManager.subscribe(listener), focusManager.subscribe(listener)];
  signal.addEventListener('abort', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
}
