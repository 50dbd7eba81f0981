// Format 1 had one MMKV file, which is the first replica of format 2. Its pages
// need no conversion: every column and table that it lacks reads as the default.
import { CURSOR_KEY, PIN_ATTEMPTS_KEY } from '../keys';

const VERSION_1_NAME_PATTERN =
  /^(artists|albums|tracks|notes|playlists|playlistItems|timelineEvents|playEvents|scoringConfig|preferences|scan|playback|lock|backup)$/;

/** A manifest of format 1 has no checksum, so each of its parts is checked. */
export const isVersion1Manifest = ({ version, slotsByTable }) =>
  version === 1 &&
  Boolean(slotsByTable) &&
  Object.entries(slotsByTable).every(
    ([name, slots]) =>
      VERSION_1_NAME_PATTERN.test(name) &&
      typeof slots === 'string' &&
      /^[01]*$/.test(slots),
  );

function copyKey(key, sourceStorage, targetStorage) {
  const value = sourceStorage.getString(key);
  if (value !== undefined && targetStorage.getString(key) === undefined) {
    targetStorage.set(key, value);
  }
}

// Format 1 kept one `firstChangeAt`, for the later of the cloud and the file backup.
// The earlier of the two is assumed to lack every change since it was made.
function migrateBackupStatus({
  knownCloudBackup = null,
  lastCloudBackupAt = null,
  lastFileBackupAt = null,
  firstChangeAt = null,
}) {
  if (knownCloudBackup === null) {
    return { lastFileBackupAt, firstChangeAt };
  }
  const isCloudLater = lastCloudBackupAt > lastFileBackupAt;
  return {
    lastFileBackupAt,
    firstChangeAt: isCloudLater
      ? (lastFileBackupAt ?? lastCloudBackupAt)
      : firstChangeAt,
    cloudStatusByUid: {
      [knownCloudBackup.uid]: {
        backupAt: lastCloudBackupAt,
        generation: knownCloudBackup.generation,
        syncedAt: lastCloudBackupAt,
        firstChangeAt: isCloudLater ? firstChangeAt : lastCloudBackupAt,
        pendingUploads: [],
        deferral: null,
      },
    },
  };
}

export const version2 = {
  version: 2,

  migrateKeys({ cursorStorage, keyValueStorage, replicaStorages }) {
    copyKey(CURSOR_KEY, replicaStorages[0], cursorStorage);
    copyKey(PIN_ATTEMPTS_KEY, replicaStorages[0], keyValueStorage);
  },

  migrateSettings({ backup = {}, scan = {}, ...settings }) {
    const { snapshots: version1Copies = [], ...backupFields } = backup;
    return {
      ...settings,
      backup: migrateBackupStatus(backupFields),
      // The scan cache is not migrated; the next scan rebuilds it.
      scan: { ...scan, snapshot: undefined },
      snapshots: { hasNewChanges: true, version1Copies },
    };
  },
};
