import { version2 } from '../../src/storage/migrations/version2';
import {
  backupSlice,
  selectLastBackupAt,
} from '../../src/store/backup/backupSlice';
import {
  selectFirstUnsavedChangeAt,
  selectIsKnownCloudBackup,
} from '../../src/store/backup/statusSelectors';

const ACCOUNT = { uid: 'listener' };
const KNOWN_BACKUP = { uid: ACCOUNT.uid, generation: '7' };

function migrateState(version1Fields, account) {
  const { backup } = version2.migrateSettings({
    backup: {
      lastCloudBackupAt: 200,
      lastFileBackupAt: null,
      knownCloudBackup: KNOWN_BACKUP,
      firstChangeAt: null,
      isReminderDismissed: true,
      ...version1Fields,
    },
  });
  const { persisted } = backupSlice.getInitialState();
  return { backup: { account, persisted: { ...persisted, ...backup } } };
}

it('keeps the known cloud backup, for its account alone', () => {
  const state = migrateState({}, ACCOUNT);

  expect(selectIsKnownCloudBackup(state, KNOWN_BACKUP)).toBe(true);
  expect(selectLastBackupAt(state)).toBe(200);
  expect(selectLastBackupAt(migrateState({}, { uid: 'other' }))).toBeNull();
});

it.each([
  [{}, null, 200],
  [{ firstChangeAt: 400 }, 400, 200],
  [{ lastFileBackupAt: 100 }, null, 100],
  [{ lastFileBackupAt: 300 }, null, null],
  [{ knownCloudBackup: null, firstChangeAt: 400 }, 400, 400],
])(
  'dates the unsaved changes of %j at %p signed in, and %p signed out',
  (fields, ...expectedTimes) => {
    expect(
      [ACCOUNT, null].map(account =>
        selectFirstUnsavedChangeAt(migrateState(fields, account)),
      ),
    ).toEqual(expectedTimes);
  },
);
