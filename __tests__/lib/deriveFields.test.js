import fc from 'fast-check';
import { deriveFields } from '../../src/lib/library/deriveFields';
import { resolveAlbum } from '../../src/lib/library/overrides';
import {
  createEmptyTables,
  ROW_DEFAULTS,
  SCORING_CONFIG_ID,
  TRACK_KINDS,
} from '../../src/lib/tables/schema';
import { forEachRow } from '../../src/lib/tables/table';
import { createTransaction } from '../../src/lib/tables/transaction';
import { runToCompletion } from '../../src/utils/tasks';

const ALBUM_COUNT = 4;
const TRACK_COUNT = 12;

function commitChanges(tables, applyChanges) {
  const transaction = createTransaction(tables);
  applyChanges(transaction);
  runToCompletion(deriveFields(transaction, null));
  return transaction.tables;
}

const initialTables = commitChanges(createEmptyTables(), transaction => {
  for (let index = 0; index < TRACK_COUNT; index++) {
    if (index < ALBUM_COUNT) {
      transaction.insertRow('albums', { title: `Album ${index}` });
    }
    transaction.insertRow('tracks', {
      albumId: index % ALBUM_COUNT,
      number: index,
      title: `Track ${index}`,
    });
  }
});

const rebuildTables = tables =>
  commitChanges(
    { ...createEmptyTables(), scoringConfig: tables.scoringConfig },
    transaction =>
      ['albums', 'tracks'].forEach(name =>
        forEachRow(tables[name], row =>
          transaction.insertRow(
            name,
            Object.fromEntries(
              Object.keys(ROW_DEFAULTS[name]).map(field => [field, row[field]]),
            ),
          ),
        ),
      ),
  );

const albumId = fc.nat(ALBUM_COUNT - 1);
const createUpdateArbitrary = (tableName, id, fields) =>
  fc.record({
    tableName: fc.constant(tableName),
    id,
    changes: fc.record(fields, { requiredKeys: [] }),
  });

const updateArbitrary = fc.oneof(
  createUpdateArbitrary('tracks', fc.nat(TRACK_COUNT - 1), {
    albumId,
    overrideAlbumId: fc.option(albumId),
    overrideNumber: fc.option(fc.nat(5)),
    overrideTitle: fc.option(fc.string()),
    rating: fc.option(fc.nat(10)),
    kind: fc.constantFrom(...TRACK_KINDS),
    excluded: fc.boolean(),
    missing: fc.boolean(),
  }),
  createUpdateArbitrary('albums', albumId, {
    joinedAlbumId: fc.option(albumId, { freq: 2 }),
    overrideTitle: fc.option(fc.string()),
  }),
  createUpdateArbitrary('scoringConfig', fc.constant(SCORING_CONFIG_ID), {
    interludeWeight: fc.constantFrom(0, 0.5, 1),
  }),
);

function applyUpdate(transaction, { tableName, id, changes }) {
  if (typeof changes.joinedAlbumId === 'number') {
    transaction.updateRow('albums', id, { joinedAlbumId: null });
    const formsCycle =
      resolveAlbum(transaction.tables, changes.joinedAlbumId).id === id;
    if (formsCycle) {
      return;
    }
  }
  transaction.updateRow(tableName, id, changes);
}

it('derives the same fields incrementally as from scratch', () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(updateArbitrary, { maxLength: 3 })),
      batches => {
        const tables = batches.reduce(
          (baseTables, updates) =>
            commitChanges(baseTables, transaction =>
              updates.forEach(update => applyUpdate(transaction, update)),
            ),
          initialTables,
        );
        expect(tables).toEqual(rebuildTables(tables));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
