import { Platform } from 'react-native';
import { PERMISSIONS, RESULTS, check, request } from 'react-native-permissions';

const READ_MEDIA_AUDIO_API_LEVEL = 33;

function getPermissionName() {
  if (Platform.OS === 'ios') {
    return PERMISSIONS.IOS.MEDIA_LIBRARY;
  }
  return Platform.Version >= READ_MEDIA_AUDIO_API_LEVEL
    ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
    : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE;
}

export async function getPermissionStatus() {
  const result = await check(getPermissionName());
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  // RESULTS.DENIED means that the permission can still be requested.
  return result === RESULTS.DENIED ? 'undetermined' : 'denied';
}

export async function requestPermission() {
  const result = await request(getPermissionName());
  return result === RESULTS.GRANTED ? 'granted' : 'denied';
}
