import { MMKV } from 'react-native-mmkv';

/** MMKV's default directory is the only one that system backups include. */
export function createKeyValueStorage() {
  return new MMKV({ id: 'verso' });
}
