import {
  cloudBackupFinished,
  selectBackupRecord,
} from '../../src/store/backup/backupSlice';
import { createRatedApp } from '../support/apps';
import { openStore, START_TIME } from '../support/createTestStore';

it.each([0, 1])(
  'keeps the cloud backup known when replica %i is damaged',
  async replicaIndex => {
    const { store, services } = await createRatedApp();
    store.dispatch(
      cloudBackupFinished({
        uid: 'listener',
        generation: '7',
        createdAt: START_TIME,
      }),
    );
    const replica = services.replicaStorages[replicaIndex];
    const pageKeys = replica.getAllKeys().filter(key => key.includes('notes'));
    expect(pageKeys).not.toEqual([]);
    pageKeys.forEach(key => replica.set(key, '{'));

    const recoveredStore = await openStore(services);

    expect(selectBackupRecord(recoveredStore.getState())).toEqual(
      selectBackupRecord(store.getState()),
    );
  },
);
