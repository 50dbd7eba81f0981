import { createFakeFile } from '../../dev/createFakeFile';
import { readBackup, serializeBackup } from '../../src/lib/backup/backupFile';
import { createSizeGuard } from '../../src/lib/backup/createSizeGuard';
import { BACKUP_VERSION } from '../../src/lib/backup/migrations';
import { getRows } from '../../src/lib/tables/table';
import { runToCompletion } from '../../src/utils/tasks';
import version1Backup from './fixtures/version1.json';

/** Passes each `[tableName, rowCount, row]` of `tables` through one guard. */
function countRows(tables, fileVersion = BACKUP_VERSION) {
  const createRowCounter = createSizeGuard(fileVersion);
  for (const [tableName, rowCount, row = {}] of tables) {
    const countRow = createRowCounter(tableName);
    for (let index = 0; index < rowCount; index++) {
      countRow(row);
    }
  }
}

const createText = length => 'a'.repeat(length);

// The counts are literals, because no later release may lower them.
it.each([
  [2_000_000, []],
  [987_500, [['tracks', 150_000]]],
  [1_622_750, [['notes', 1500, { body: createText(20_000) }]]],
])('accepts at most %i plays beside other rows', (playCount, tables) => {
  expect(() => countRows([...tables, ['playEvents', playCount]])).not.toThrow();
  expect(() => countRows([...tables, ['playEvents', playCount + 1]])).toThrow(
    'over the limit',
  );
});

it('accepts ten years of heavy use at the track limit, with long paths and notes', () => {
  const track = { title: createText(30), path: createText(130) };

  expect(() =>
    countRows([
      ['artists', 5000, { name: createText(20) }],
      ['albums', 15_000, { artworkUri: createText(150) }],
      ['tracks', 150_000, track],
      ['notes', 10_000, { body: createText(300) }],
      ['playlistItems', 10_000],
      ['timelineEvents', 60_000],
      ['playEvents', 300_000],
    ]),
  ).not.toThrow();
});

it('limits only the tracks of version 1', () => {
  expect(() => countRows([['playEvents', 2_000_001]], 1)).not.toThrow();
  expect(() => countRows([['tracks', 150_001]], 1)).toThrow('150,000 tracks');
});

it('reads text over the limit from version 1 only, and never writes it', async () => {
  const notes = Array.from({ length: 1500 }, (_item, id) => ({
    ...version1Backup.tables.notes[0],
    id: `added ${id}`,
    body: createText(20_000),
  })).concat(version1Backup.tables.notes);
  const readVersion = version =>
    readBackup(
      createFakeFile({
        text: JSON.stringify({
          ...version1Backup,
          version,
          tables: { ...version1Backup.tables, notes },
        }),
      }),
    );

  const { tables } = await readVersion(1);

  expect(getRows(tables.notes)).toHaveLength(notes.length);
  await expect(readVersion(2)).rejects.toThrow('30,000,000 characters');
  expect(() => runToCompletion(serializeBackup(tables, 0))).toThrow(
    '30,000,000 characters',
  );
});
