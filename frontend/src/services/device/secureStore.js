import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// A refresh may finish after the screen locks, and a backup must not carry tokens to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives an uninstall and AsyncStorage does not, so a value without its marker
// belongs to an earlier installation.
const MARKER_PREFIX = 'secureStoreMarker:';

const secureStore = {
  async getItem(key) {
    const marker = await AsyncStorage.getItem(MARKER_PREFIX + key);
    return marker === null ? null : SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(MARKER_PREFIX + key, 'true');
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

export default secureStore;
