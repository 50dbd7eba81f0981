import { createFakeMediaLibrary } from '../fakeMediaLibrary';

const PERMISSION_KEY = 'permission';

/**
 * Extends the fake media library with a permission that `deviceSettings` keeps
 * across reloads. `isAccessDenied` overrides the stored permission.
 */
export function createBrowserMediaLibrary({
  source,
  isAccessDenied,
  deviceSettings,
}) {
  const mediaLibrary = createFakeMediaLibrary({
    records: source.records,
    permission: isAccessDenied ? 'denied' : deviceSettings.get(PERMISSION_KEY),
  });

  async function requestPermission() {
    const permission = await mediaLibrary.requestPermission();
    if (permission === 'granted') {
      deviceSettings.set(PERMISSION_KEY, permission);
    }
    return permission;
  }

  async function openSettings() {
    // eslint-disable-next-line no-alert -- The dialog replaces the system settings.
    if (window.confirm('Phone settings: allow Verso to access your music?')) {
      mediaLibrary.setPermission('granted');
      await requestPermission();
    }
    // AppState reports this event as a return to the app.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    ...mediaLibrary,
    getFileUri: source.getFileUri ?? mediaLibrary.getFileUri,
    requestPermission,
    openSettings,
  };
}
