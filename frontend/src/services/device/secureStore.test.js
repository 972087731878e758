import AsyncStorage from '@react-native-async-storage/async-storage';

import secureStore from './secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => secureStore.setItem('tokens', 'secret'));

it('returns a stored value', async () => {
  expect(await secureStore.getItem('tokens')).toBe('secret');
});

it('returns null for a removed value', async () => {
  await secureStore.removeItem('tokens');

  expect(await secureStore.getItem('tokens')).toBeNull();
});

it('ignores a value that the keychain kept from an earlier installation', async () => {
  await AsyncStorage.clear();

  expect(await secureStore.getItem('tokens')).toBeNull();
});
