import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

import { axiosInstance } from '../src/api/httpClient';
import i18n from '../src/config/i18n';
import { NOW } from './clock';
import { resetDevice } from './fakeDevice';
import { server } from './fakeServer';
import FakeWebSocket from './FakeWebSocket';

let consoleMessages;

function recordConsoleMessage(...parts) {
  consoleMessages.push(format(...parts));
}

// In fake time. A failed query is retried once before its error shows.
configure({ asyncUtilTimeout: 2000 });

// react-query notifies components from a timer, which React would report as outside act().
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// The preset reports version 1000.0, for which React Navigation loads a deprecated module.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);

axiosInstance.defaults.adapter = server.handleAxiosRequest;
global.WebSocket = FakeWebSocket;

beforeEach(async () => {
  // Real timers are never restored. StatusBar would pass a fake handle to Node's clearImmediate,
  // after which Node runs no immediate and Jest hangs.
  jest.useFakeTimers({ now: NOW });
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  server.reset();
  resetDevice();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

// A test that expects a warning or an error replaces the spy's implementation.
afterEach(() => expect(consoleMessages).toEqual([]));
