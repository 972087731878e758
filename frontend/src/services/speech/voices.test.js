import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { findLanguageTag, listVoices, VOICE_LIST_TIMEOUT_MS } from './voices';

it('rejects when the engine never lists its voices', async () => {
  const voices = listVoices({ getAvailableVoicesAsync: () => new Promise(() => {}) });

  jest.advanceTimersByTime(VOICE_LIST_TIMEOUT_MS);

  await expect(voices).rejects.toThrow('getAvailableVoicesAsync exceeded');
});

it('selects the region of the device on iOS, and no region on Android', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-IE' }]);

  const tag = findLanguageTag([{ language: 'en-GB' }, { language: 'en-IE' }], 'en');

  expect(tag).toBe(Platform.select({ ios: 'en-IE', android: 'en' }));
});
