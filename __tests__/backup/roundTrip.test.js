import fc from 'fast-check';
import { getFields } from '../../src/lib/backup/backupFormat';
import { getTrackAlbum } from '../../src/lib/library/overrides';
import { ROW_DEFAULTS, TABLE_NAMES } from '../../src/lib/tables/schema';
import { getRows } from '../../src/lib/tables/table';
import { linkFiles } from '../../src/store/link/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import {
  createTestServices,
  createTestStore,
  openStore,
} from '../support/createTestStore';
import {
  createAlbumRecords,
  getTableRows,
  getTables,
} from '../support/library';
import {
  applyEdit,
  EDIT_NAMES,
  insertTombstones,
  RECORDS,
} from './support/edits';
import { restoreText, saveBackupText } from './support/operations';

// A restore ends the Undo of earlier links.
const BACKED_UP_TABLE_NAMES = TABLE_NAMES.filter(name => name !== 'links');

const editsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...EDIT_NAMES),
    seed: fc.nat(1000),
    text: fc.string({ unit: 'binary' }).map(text => `"A\\${text}\nZ`),
  }),
  { minLength: 15, maxLength: 50, size: 'max' },
);

/**
 * Returns the rows of each table with every id replaced by its row's index among
 * the live rows. Rows that refer to a deleted note are left out.
 */
function normalizeIds(tables) {
  const getIndex = (tableName, id) =>
    id === null
      ? null
      : getRows(tables[tableName]).findIndex(row => row.id === id);

  function normalizeValue(row, field) {
    const entity =
      field === 'entityId'
        ? row.entity
        : /(artist|album|track|note|playlist)Ids?$/i.exec(field)?.[1];
    return entity === undefined
      ? row[field]
      : [row[field]].flat().map(id => getIndex(`${entity.toLowerCase()}s`, id));
  }

  const normalizeRow = row =>
    Object.fromEntries(
      Object.keys(row)
        .filter(field => field !== 'id')
        .map(field => [field, normalizeValue(row, field)]),
    );

  return Object.fromEntries(
    BACKED_UP_TABLE_NAMES.map(tableName => [
      tableName,
      getRows(tables[tableName])
        .map(normalizeRow)
        .filter(row => row.noteId?.[0] !== -1),
    ]),
  );
}

async function createEditedApp(edits, records = RECORDS) {
  const services = createTestServices({ records });
  const app = { services, store: await openStore(services) };
  await app.store.dispatch(insertTombstones());
  await app.store.dispatch(scanLibrary());
  for (const edit of edits) {
    await applyEdit(app, edit);
  }
  return app;
}

it.each(BACKED_UP_TABLE_NAMES)(
  'has a file field for each stored field of %s',
  name => {
    const fieldNames = getFields(name).map(field => field.name);
    expect(fieldNames.filter(fieldName => fieldName !== 'id').sort()).toEqual(
      Object.keys(ROW_DEFAULTS[name]).sort(),
    );
  },
);

it('restores the exported data, stores it, and exports it again', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, fc.nat(4), async (edits, missingCount) => {
      const source = await createEditedApp(edits);
      const records = RECORDS.slice(missingCount);
      source.services.mediaLibrary.setRecords(records);
      await source.store.dispatch(scanLibrary());
      const target = await createTestStore({ records });

      await restoreText(target, await saveBackupText(source));
      const restoredTables = getTables(target.store);
      expect(normalizeIds(restoredTables)).toEqual(
        normalizeIds(getTables(source.store)),
      );

      await restoreText(target, await saveBackupText(target));
      expect(getTables(target.store)).not.toBe(restoredTables);
      expect(getTables(await openStore(target.services))).toEqual(
        restoredTables,
      );
    }),
    { seed: 7, numRuns: 25 },
  ));

it('keeps all data on its song when each source id names another song', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async edits => {
      const source = await createEditedApp(edits);
      const records = RECORDS.map((record, index) => ({
        ...record,
        sourceId: RECORDS[(index + 1) % RECORDS.length].sourceId,
        path: `Card/${record.path}`,
      })).reverse();
      const target = await createTestStore({ records });

      await restoreText(target, await saveBackupText(source));

      const expectedTables = normalizeIds(getTables(source.store));
      expectedTables.tracks.forEach(track => {
        const { sourceId, path } = records.find(
          record => record.title === track.title,
        );
        Object.assign(track, { sourceId, path });
      });
      expect(normalizeIds(getTables(target.store))).toEqual(expectedTables);
    }),
    { seed: 11, numRuns: 15 },
  ));

it('restores a track that was linked to another file', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async edits => {
      const newRecords = createAlbumRecords({
        album: 'Rarities',
        tracks: [{ title: 'Elm', duration: 400 }],
      });
      const records = [...RECORDS.slice(0, -1), ...newRecords];
      const source = await createEditedApp(edits, [...RECORDS, ...newRecords]);
      source.services.mediaLibrary.setRecords(records);
      await source.store.dispatch(scanLibrary());
      const [track, newTrack] = getTableRows(source.store, 'tracks').slice(-2);
      const pairs = [
        { trackId: track.id, newTrackId: newTrack.id, rating: track.rating },
      ];
      const { manualScore } = getTrackAlbum(getTables(source.store), track);
      await source.store.dispatch(linkFiles({ pairs, manualScore }));
      await source.store.dispatch(scanLibrary());
      const target = await createTestStore({ records });

      await restoreText(target, await saveBackupText(source));

      expect(normalizeIds(getTables(target.store))).toEqual(
        normalizeIds(getTables(source.store)),
      );
    }),
    { seed: 13, numRuns: 10 },
  ));
