import fc from 'fast-check';
import { splitNoteBody } from '../../src/lib/library/notes';
import { MAX_NOTE_LENGTH } from '../../src/lib/limits';
import {
  deleteNote,
  restoreNote,
  saveNote,
} from '../../src/store/notes/thunks';
import {
  createTestStore,
  openStore,
  START_TIME,
} from '../support/createTestStore';
import {
  createAlbumRecords,
  findTrack,
  getTableRows,
} from '../support/library';

it('writes one "noted" event through edits, deletion and Undo, and stores the edit time', async () => {
  const { store, services } = await createTestStore({
    records: createAlbumRecords(),
  });
  const trackId = findTrack(store, 'Hallway').id;

  const noteId = await store.dispatch(saveNote({ trackId, body: 'Short' }));
  services.clock.advanceTime(5000);
  await store.dispatch(saveNote({ trackId, noteId, body: 'Short, 良い 🎻' }));
  await store.dispatch(restoreNote(await store.dispatch(deleteNote(noteId))));

  const reopenedStore = await openStore(services);
  expect(getTableRows(reopenedStore, 'notes')).toMatchObject([
    {
      trackId,
      body: 'Short, 良い 🎻',
      createdAt: START_TIME,
      updatedAt: START_TIME + 5000,
    },
  ]);
  expect(getTableRows(reopenedStore, 'timelineEvents')).toMatchObject([
    { kind: 'noted', entityId: trackId, noteId },
  ]);
});

describe('splitNoteBody', () => {
  it('splits between words', () => {
    const parts = splitNoteBody('second '.repeat(3000));

    expect(parts.map(part => part.length)).toEqual([19_999, 1001]);
  });

  it('loses no text and breaks no surrogate pair', () => {
    const phrase = fc.string({
      unit: fc.constantFrom('a', 'é ', '夜', '🎻', '👩‍🎤', '.\n'),
      minLength: 1,
    });
    fc.assert(
      fc.property(
        phrase,
        fc.integer({ min: 1, max: 12_000 }),
        (text, repeatCount) => {
          const body = text.repeat(repeatCount);

          const parts = splitNoteBody(body);

          expect(parts.join('')).toBe(body);
          expect(
            parts.every(
              part => part.length <= MAX_NOTE_LENGTH && part.isWellFormed(),
            ),
          ).toBe(true);
        },
      ),
      { seed: 3 },
    );
  });
});
