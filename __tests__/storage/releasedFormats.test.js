import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import version1Backup from '../backup/fixtures/version1.json';
import { saveBackupText } from '../backup/support/operations';
import { createTestServices, openStore } from '../support/createTestStore';
import version1Entries from './fixtures/version1.json';

it('opens every field of the data stored in format version 1', async () => {
  const services = createTestServices({
    keyValueStorage: createFakeKeyValueStorage(
      new Map(Object.entries(version1Entries)),
    ),
  });

  const store = await openStore(services);

  const { tables } = JSON.parse(await saveBackupText({ store, services }));
  expect(tables).toMatchObject(version1Backup.tables);
});
