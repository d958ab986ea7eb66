import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../types';

const INSTALLED = 'keychain-owned';

/** iOS keeps an app's keychain after it is deleted, which would sign the next install's user in. */
async function forgetEarlierInstall() {
  if (await AsyncStorage.getItem(INSTALLED)) return;
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    await Keychain.resetGenericPassword({ service });
  }
  await AsyncStorage.setItem(INSTALLED, 'yes');
}

export function createSecureStore(): KeyValueStore {
  let checked: Promise<void> | undefined;
  const ready = () =>
    (checked ??= forgetEarlierInstall().catch(error => {
      checked = undefined;
      throw error;
    }));

  return {
    async getItem(service) {
      await ready();
      const entry = await Keychain.getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async setItem(service, value) {
      await ready();
      // A background fetch reads these while the phone is locked.
      const saved = await Keychain.setGenericPassword(service, value, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain refused to save');
    },
    async removeItem(service) {
      await ready();
      await Keychain.resetGenericPassword({ service });
    },
  };
}
