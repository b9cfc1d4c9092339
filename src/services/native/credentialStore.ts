import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialKey, CredentialStore } from '../platformServices';

/** Android's error when the Keystore lost the key of an entry, which no retry can read again. */
const UNDECRYPTABLE_ENTRY_PATTERN = /Authentication tag verification failed/;

function getServiceName(key: CredentialKey): string {
  return `com.paraphe.app.${key}`;
}

export const credentialStore: CredentialStore = {
  async getItem(key) {
    try {
      const credentials = await getGenericPassword({ service: getServiceName(key) });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (UNDECRYPTABLE_ENTRY_PATTERN.test(String(error))) return null;
      throw error;
    }
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
