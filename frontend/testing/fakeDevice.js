import { addEventListener } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, Image } from 'react-native';

import { watchDeviceState } from '../src/services/deviceState';
import { createEmitter } from '../src/services/emitter';

const connectivityEvents = createEmitter();
const appStateEvents = createEmitter();
let isConnected = true;

export function isDeviceOnline() {
  return isConnected;
}

/** Offline, NetInfo reports no connection and every request fails. */
export async function setOnline(isOnline) {
  isConnected = isOnline;
  await act(async () => connectivityEvents.emit({ isConnected }));
}

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateEvents.emit(appState));
}

export function setDeviceLanguage(languageCode) {
  getLocales.mockReturnValue([{ languageCode }]);
}

export function resetDevice() {
  isConnected = true;
  addEventListener.mockImplementation((listener) => {
    listener({ isConnected });
    return connectivityEvents.subscribe(listener);
  });

  AppState.currentState = 'active';
  focusManager.setFocused(true);
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: type === 'change' ? appStateEvents.subscribe(listener) : () => {},
  }));

  // jest-expo's mock of the native image loader has an outdated signature, and throws.
  jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(1200, 900));

  setDeviceLanguage('en');
  watchDeviceState();
}
