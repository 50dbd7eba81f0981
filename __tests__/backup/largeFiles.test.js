import fc from 'fast-check';
import { createFakeFile } from '../../dev/createFakeFile';
import { readBackup } from '../../src/lib/backup/backupFile';
import { TABLE_FORMATS } from '../../src/lib/backup/backupFormat';
import { stringifyTime } from '../../src/lib/backup/stringifyTime';
import { UserError } from '../../src/lib/errors';
import {
  MAX_FILE_BYTE_COUNT,
  READ_BLOCK_BYTE_COUNT,
} from '../../src/lib/limits';
import { getRows } from '../../src/lib/tables/table';
import version1Backup from './fixtures/version1.json';

const VALID_TEXT = JSON.stringify(version1Backup);

const readContent = fileFields => readBackup(createFakeFile(fileFields));

/** A file without a size or an end: `start`, then `filler` repeated. */
function createEndlessFile(start, filler) {
  const block = Buffer.from(
    filler.repeat(READ_BLOCK_BYTE_COUNT / filler.length),
  );
  const file = {
    byteCount: 0,
    blockCount: 0,
    async readBlocks(onBlock) {
      await onBlock(Buffer.from(start));
      for (; ; file.blockCount++) {
        await onBlock(block);
      }
    },
  };
  return file;
}

const shuffleMembers = object =>
  fc
    .shuffledSubarray(Object.entries(object), {
      minLength: Object.keys(object).length,
    })
    .map(Object.fromEntries);

it('reads the same tables for any layout, member order and block size', async () => {
  const { tables: expectedTables } = await readContent({ text: VALID_TEXT });
  const body = fc.string({
    unit: fc.constantFrom(
      '},',
      '},{',
      '}],',
      '"',
      '\\',
      ':',
      '[',
      'é',
      '🎧',
      '\n',
    ),
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.record({
        members: shuffleMembers({ ...version1Backup, extra: [{ a: '},' }, 1] }),
        fileTables: shuffleMembers({
          ...version1Backup.tables,
          other: [{}, {}],
        }),
        bodies: fc.array(body, { maxLength: 200, size: 'max' }),
        indent: fc.constantFrom(0, 2, '\r\t'),
        blockByteCount: fc.integer({ min: 7, max: 9000 }),
      }),
      async ({ members, fileTables, bodies, indent, blockByteCount }) => {
        const addedNotes = bodies.map((text, index) => ({
          ...fileTables.notes[0],
          id: `added ${index}`,
          extra: [{}, {}],
          body: text,
        }));
        const notes = [...fileTables.notes, ...addedNotes];
        const text = JSON.stringify(
          { ...members, tables: { ...fileTables, notes } },
          null,
          indent,
        );

        const { tables } = await readContent({
          text: `\ufeff${text}`,
          blockByteCount,
        });

        expect(getRows(tables.notes).map(note => note.body)).toEqual(
          notes.map(note => note.body),
        );
        expect({ ...tables, notes: null }).toEqual({
          ...expectedTables,
          notes: null,
        });
      },
    ),
    { seed: 17, numRuns: 40 },
  );
});

it('refuses every truncation, and every deletion that JSON.parse refuses', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(VALID_TEXT.length - 1),
      fc.boolean(),
      async (index, isTruncated) => {
        const text =
          VALID_TEXT.slice(0, index) +
          (isTruncated ? '' : VALID_TEXT.slice(index + 1));
        const isJson = await Promise.resolve(text)
          .then(JSON.parse)
          .then(Boolean, () => false);
        fc.pre(!isJson);

        await expect(readContent({ text })).rejects.toThrow(UserError);
      },
    ),
    { seed: 17, numRuns: 300 },
  ));

it('reads each table that version 1 lacks as empty, and requires it in version 2', async () => {
  const newNames = Object.keys(TABLE_FORMATS).filter(
    name =>
      !(name in version1Backup.tables) && !TABLE_FORMATS[name].isSingleRow,
  );

  const { tables } = await readContent({ text: VALID_TEXT });

  expect(newNames.flatMap(name => tables[name])).toEqual([]);
  await expect(
    readContent({ text: JSON.stringify({ ...version1Backup, version: 2 }) }),
  ).rejects.toThrow(`“${newNames[0]}” table is missing`);
});

it.each([
  ['an array', '[', '{"a":1},', 'isn’t a Verso backup'],
  ['one long member', '{"locations":[', '{"a":1},', 'isn’t a Verso backup'],
  ['many members', '{', '"abc":1,', 'isn’t a Verso backup'],
  ['other tables', '{"tables":{"users":[', '{"a":1},', 'isn’t a Verso backup'],
  [
    'a newer version',
    '{"format":"verso-backup","version":99,',
    ' ',
    'newer version',
  ],
])('stops early in a file with %s', async (_name, start, filler, message) => {
  const file = createEndlessFile(start, filler);

  await expect(readBackup(file)).rejects.toThrow(message);
  expect(file.blockCount).toBeLessThan(3);
});

it('stops at the size limit when the size is unknown', async () => {
  const file = createEndlessFile(VALID_TEXT, ' ');

  await expect(readBackup(file)).rejects.toThrow('MB limit');
  expect(file.blockCount).toBe(MAX_FILE_BYTE_COUNT / READ_BLOCK_BYTE_COUNT - 1);
});

it.each([
  [
    'isn’t UTF-8 text',
    Buffer.from(VALID_TEXT.replace('"body":"', '$&Très '), 'latin1'),
  ],
  ['incomplete or damaged', Buffer.from(VALID_TEXT.repeat(2))],
  [
    'two “notes” tables',
    Buffer.from(VALID_TEXT.replace('"notes":', '$&[],$&')),
  ],
])('reports "%s"', (message, bytes) =>
  expect(readContent({ bytes })).rejects.toThrow(message),
);

it('reports a read error', () =>
  expect(
    readBackup({
      byteCount: 1,
      readBlocks: () => Promise.reject(new Error('EIO')),
    }),
  ).rejects.toThrow('This file can’t be read'));

it('writes any time as a Date does', () =>
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), date => {
      const time = date.getTime() / 1.5;
      expect(stringifyTime(time)).toBe(JSON.stringify(new Date(time)));
    }),
    { seed: 17, numRuns: 1000 },
  ));
