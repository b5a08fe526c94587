import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../services';

/** Readable on a locked phone, which is where most trips end, and never copied to another one. */
const PROTECTION = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/**
 * Android's Keystore has lost the secret's key, so it can never be read again. The library gives
 * this the same code as failures that pass.
 */
const KEY_LOST = 'Authentication tag verification failed';

export const keychainSecrets: Secrets = {
  async get(name) {
    try {
      const item = await Keychain.getGenericPassword({ service: name });
      return item ? item.password : null;
    } catch (error) {
      if (error instanceof Error && error.message.includes(KEY_LOST)) return null;
      throw error;
    }
  },
  async set(name, value) {
    await Keychain.setGenericPassword(name, value, { service: name, ...PROTECTION });
  },
  async remove(name) {
    await Keychain.resetGenericPassword({ service: name });
  },
  names: () => Keychain.getAllGenericPasswordServices(),
};
