import { createFakeFile } from '../../dev/createFakeFile';
import { formatItunesLibrary } from '../../dev/formatItunesLibrary';
import { readRatingFile } from '../../src/lib/import/readRatingFile';
import { LOOKAHEAD_LENGTH } from '../../src/lib/import/sheets/csvRows';
import { selectImportFailure } from '../../src/store/ratingImport/ratingImportSlice';
import { updateImportOptions } from '../../src/store/ratingImport/thunks';
import { createApp, getPreview, previewText } from './support/importHarness';

const HEADER = 'Artist,Album,Track,Rating,Note\r\n';

const readContent = fileFields => readRatingFile(createFakeFile(fileFields));

it('keeps quoted cells whole in a sheet several times the lookahead', async () => {
  const notes = Array.from(
    { length: 400 },
    (_item, index) => `${'Très, "bien"\n🎧'.repeat(500)}${index}`,
  );
  const rows = notes.map(note => `a,b,c,8,"${note.replaceAll('"', '""')}"`);
  const text = HEADER + rows.join('\r\n');
  expect(text.length).toBeGreaterThan(5 * LOOKAHEAD_LENGTH);

  const { entries } = await readContent({ text });

  expect(entries.flatMap(entry => entry.notes)).toEqual(notes);
  expect(entries.at(-1).rowNumber).toBe(401);
});

it('reads an iTunes library of many blocks', async () => {
  const names = Array.from(
    { length: 2000 },
    (_item, index) => `夜道 & ${index}`,
  );
  const text = formatItunesLibrary(names.map(Name => ({ Name, Rating: 80 })));

  const { entries } = await readContent({ text, blockByteCount: 4099 });

  expect(entries.map(entry => entry.title)).toEqual(names);
});

it.each([
  ['isn’t UTF-8 text', Buffer.from(`${HEADER}a,b,c,8,Très bien`, 'latin1')],
  ['isn’t UTF-8 text', Buffer.from(`${HEADER}a,b,c,8,Good`, 'utf16le')],
  ['Excel, Numbers or ZIP', Buffer.from('504b0304ffe9', 'hex')],
  [
    'row 2: the row is too long',
    Buffer.from(HEADER + 'a'.repeat(3 * LOOKAHEAD_LENGTH)),
  ],
])('reports "%s"', (message, bytes) =>
  expect(readContent({ bytes })).rejects.toThrow(message),
);

it('refuses more text than the heap is sized for', () => {
  const text = HEADER + `a,b,c,8,${'n'.repeat(100_000)}\n`.repeat(200);

  return expect(readContent({ text })).rejects.toThrow('20,000,000 characters');
});

it('reads a sheet whose other columns exceed that text, but never a truncated column', async () => {
  const text = `Artist,Album,Rating,Lyrics\n${`a,b,8,${'n'.repeat(100_000)}\n`.repeat(210)}`;
  const app = await createApp();
  const { source } = await previewText(app, text);
  expect(source.entries).toHaveLength(210);

  const roles = ['artist', 'album', 'rating', 'note'];
  await app.store.dispatch(
    updateImportOptions({ layout: { ...source.layout, roles } }),
  );
  expect(selectImportFailure(app.store.getState())).toMatch('too large');
  expect(getPreview(app).options.layout).toBe(source.layout);
});

it('refuses a foreign file before it reaches the invalid byte at its end', () => {
  const bytes = Buffer.from(
    `[${'{"a":1},'.repeat(LOOKAHEAD_LENGTH / 2)}\xff`,
    'latin1',
  );

  return expect(readContent({ bytes })).rejects.toThrow('can’t find columns');
});
