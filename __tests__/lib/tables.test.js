import fc from 'fast-check';
import {
  createColumnIndex,
  createGroupIndex,
  createSortedIndex,
} from '../../src/lib/tables/indexes';
import { createEmptyTables } from '../../src/lib/tables/schema';
import { getRow, getRows } from '../../src/lib/tables/table';
import { createTransaction } from '../../src/lib/tables/transaction';
import { runToCompletion } from '../../src/utils/tasks';

const operationArbitrary = fc.record({
  kind: fc.constantFrom('insert', 'insert', 'update', 'delete'),
  rowIndex: fc.nat(),
  fields: fc.record({ playlistId: fc.option(fc.nat(3)), position: fc.nat(20) }),
});

function applyOperations(tables, operations) {
  const transaction = createTransaction(tables);
  operations.forEach(({ kind, rowIndex, fields }) => {
    const rows = getRows(transaction.tables.playlistItems);
    if (kind === 'insert' || rows.length === 0) {
      transaction.insertRow('playlistItems', fields);
    } else {
      transaction[`${kind}Row`](
        'playlistItems',
        rows[rowIndex % rows.length].id,
        fields,
      );
    }
  });
  return transaction.tables;
}

/** Runs the first step of `task`, and returns a function that runs the rest. */
function startTask(task) {
  const { done, value } = task.next();
  return () => (done ? value : runToCompletion(task));
}

it('leaves base tables untouched and keeps every index equal to a full rebuild, also during a load', () => {
  const includeRow = row => row.position > 2;
  const compareRows = (left, right) =>
    left.position - right.position || left.id - right.id;
  const getSortedRows = createSortedIndex(
    includeRow,
    compareRows,
    row => row.position,
  );
  const getGroup = createGroupIndex(row => row.playlistId);
  const getPositions = createColumnIndex(row => row.position);

  fc.assert(
    fc.property(
      fc.array(fc.array(operationArbitrary, { maxLength: 120, size: 'max' }), {
        maxLength: 6,
      }),
      batches => {
        batches.reduce((baseTables, operations) => {
          const serializedBase = JSON.stringify(baseTables);
          const tables = applyOperations(baseTables, operations);
          const rows = getRows(tables.playlistItems);
          const resolvers = [getSortedRows, getPositions].map(index =>
            startTask(index.load(baseTables.playlistItems)),
          );

          expect(JSON.stringify(baseTables)).toBe(serializedBase);
          expect(
            rows.every(row => getRow(tables.playlistItems, row.id) === row),
          ).toBe(true);
          expect(getSortedRows(tables.playlistItems)).toEqual(
            rows.filter(includeRow).sort(compareRows),
          );
          expect(getGroup(tables.playlistItems, 0)).toEqual(
            rows.filter(row => row.playlistId === 0),
          );
          getPositions(tables.playlistItems);
          const [baseRows] = resolvers.map(finishTask => finishTask());
          expect(baseRows).toEqual(
            getRows(baseTables.playlistItems, includeRow).sort(compareRows),
          );
          const positions = getPositions(tables.playlistItems);
          expect(rows.map(row => positions[row.id])).toEqual(
            rows.map(row => row.position),
          );
          return tables;
        }, createEmptyTables());
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

it.each([null, undefined, '0', false, -1, 0.5, NaN, 1])(
  'finds no row for the id %p',
  id => {
    const transaction = createTransaction(createEmptyTables());
    transaction.insertRow('tracks', {});

    expect(getRow(transaction.tables.tracks, id)).toBeNull();
    expect(() => transaction.updateRow('tracks', id, { rating: 1 })).toThrow(
      RangeError,
    );
  },
);

it('refuses a field that the schema lacks, since it would not be stored', () => {
  const { insertRow, updateRow } = createTransaction(createEmptyTables());
  const { id } = insertRow('tracks', {});

  expect(() => insertRow('tracks', { volume: 1 })).toThrow('volume');
  expect(() => updateRow('tracks', id, { volume: 1 })).toThrow('volume');
});
