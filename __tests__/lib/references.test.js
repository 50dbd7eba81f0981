import { loadSampleData } from '../../dev/loadSampleData';
import { getReferencesFrom } from '../../src/lib/tables/references';
import {
  ROW_DEFAULTS,
  TABLE_DEFINITIONS,
  TABLE_NAMES,
} from '../../src/lib/tables/schema';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { restoreText, saveBackupText } from '../backup/support/operations';
import { createTestStore } from '../support/createTestStore';
import { findDanglingReferences } from '../support/integrity';
import { getTableRows, getTables } from '../support/library';

it.each(TABLE_NAMES)('declares a reference for each id field of %s', name => {
  const idFields = Object.keys(ROW_DEFAULTS[name]).filter(
    field => field.endsWith('Id') && field !== 'sourceId',
  );

  expect(new Set(getReferencesFrom(name).map(({ field }) => field))).toEqual(
    new Set(idFields),
  );
});

it('leaves no dangling reference in the sample data, its restore or its wipe', async () => {
  const app = await createTestStore();
  const { store } = app;
  await store.dispatch(loadSampleData());
  expect(findDanglingReferences(getTables(store))).toEqual([]);

  await restoreText(app, await saveBackupText(app));
  expect(findDanglingReferences(getTables(store))).toEqual([]);

  await store.dispatch(wipeProtectedData());
  expect(findDanglingReferences(getTables(store))).toEqual([]);
  Object.entries(TABLE_DEFINITIONS).forEach(([name, { onWipe }]) => {
    const isUnwiped = row =>
      onWipe?.deleteRows ||
      onWipe?.resetFields?.some(
        field => row[field] !== ROW_DEFAULTS[name][field],
      );
    expect(getTableRows(store, name).filter(isUnwiped)).toEqual([]);
  });
});
