import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { axiosInstance } from '../src/api/httpClient';
import i18n from '../src/config/i18n';
import { resetDevice } from './fakeDevice';
import { server } from './fakeServer';
import FakeWebSocket from './FakeWebSocket';

// A failed query is retried once before its error shows.
configure({ asyncUtilTimeout: 5000 });

// react-query notifies components from a timer, which React would report as outside act().
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// Its garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

axiosInstance.defaults.adapter = server.handleAxiosRequest;
global.WebSocket = FakeWebSocket;

beforeEach(async () => {
  server.reset();
  resetDevice();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
