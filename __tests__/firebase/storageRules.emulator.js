import { assertFails } from '@firebase/rules-unit-testing';
import { isStorageEmulatorInstalled } from '../../dev/firebase/startEmulators';
import {
  CALLERS,
  createRulesEnvironment,
  OWNER_UID,
} from './support/rulesEnvironment';

const BACKUP_PATH = `backups/${OWNER_UID}/latest.json`;

const describeIfInstalled = isStorageEmulatorInstalled()
  ? describe
  : describe.skip;

describeIfInstalled('with `firebase setup:emulators:storage`', () => {
  let environment;

  beforeAll(async () => {
    environment = await createRulesEnvironment('storage');
    await environment.withSecurityRulesDisabled(async context => {
      await context.storage().ref(BACKUP_PATH).putString('{}');
    });
  });

  afterAll(() => environment.cleanup());

  it.each(CALLERS)('denies all access by %s', async (_, createContext) => {
    const storage = createContext(environment).storage();
    const backup = storage.ref(BACKUP_PATH);

    await assertFails(backup.getMetadata());
    await assertFails(backup.getDownloadURL());
    await assertFails(backup.parent.listAll());
    await assertFails(backup.putString('{}'));
    await assertFails(backup.delete());
    await assertFails(storage.ref('other.json').putString('{}'));
  });
});
