import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStorage} from '../services/platform';

export const secrets: SecretStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    // Background sync reads the token while the screen is locked.
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
