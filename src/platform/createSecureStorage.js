import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const getServiceName = key => `app.verso.player.${key}`;

export function createSecureStorage() {
  return {
    async getItem(key) {
      const entry = await getGenericPassword({ service: getServiceName(key) });
      return entry ? entry.password : null;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: getServiceName(key),
        // Keeps the entry out of iOS backups to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for key '${key}'`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({ service: getServiceName(key) });
    },
  };
}
