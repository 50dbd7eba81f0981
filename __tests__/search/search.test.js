import fc from 'fast-check';
import { getTrackArtist } from '../../src/lib/library/overrides';
import { parseQuery } from '../../src/lib/search/query';
import { LOCKED } from '../../src/store/lock/guards';
import { unlockWithPin } from '../../src/store/lock/thunks';
import {
  editAlbum,
  editArtist,
  editTrack,
} from '../../src/store/metadata/thunks';
import { deleteNote, saveNote } from '../../src/store/notes/thunks';
import { createPlaylist } from '../../src/store/playlists/thunks';
import { loadSearchIndex } from '../../src/store/search/thunks';
import { createLockedStore, NOTE_TEXT, PIN } from '../lock/support/lockedStore';
import { createTestStore } from '../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  findArtist,
  findTrack,
  getTableRows,
} from '../support/library';
import { NO_RESULTS, searchIds, searchLibrary } from './support/searchLibrary';

const records = [
  ['Björna', 'Cold Lantern', ['Wick', 'Don’t Wait']],
  ['Grey Kiln', 'Paper Lantern', ['Øster', 'Straße', 'Łódź', '夜道', 'Ночь']],
  ['Mara Venn', 'Signals', ['Go!!!', 'Go!', 'a.*b', 'Dot. Star*']],
  ['Oslo Kid', 'Weather', ['Brainwave', 'Soft Rain', 'Rainbow', 'Rain']],
].flatMap(([artist, album, tracks]) =>
  createAlbumRecords({ artist, album, tracks }),
);

describe('queries', () => {
  let store;
  beforeAll(async () => {
    ({ store } = await createTestStore({ records }));
  });

  const artistResults = {
    artists: ['Björna'],
    albums: ['Cold Lantern'],
    tracks: ['Wick', 'Don’t Wait'],
  };

  it.each([
    ['bjorna', artistResults],
    ['BJÖRNA', artistResults],
    ['bjo\u0308rna', artistResults],
    ['oster', { tracks: ['Øster'] }],
    ['strasse', { tracks: ['Straße'] }],
    ['lodz', { tracks: ['Łódź'] }],
    ["don't", { tracks: ['Don’t Wait'] }],
    ['dont', { tracks: ['Don’t Wait'] }],
    ['lantern bjorna', { albums: ['Cold Lantern'] }],
    ['  wait   DONT ', { tracks: ['Don’t Wait'] }],
    ['夜道', { tracks: ['夜道'] }],
    ['ночь', { tracks: ['Ночь'] }],
    ['!!!', { tracks: ['Go!!!'] }],
    ['.*', { tracks: ['a.*b'] }],
    ['([', {}],
  ])('finds the matches of "%s"', async (text, expectedResults) => {
    expect(await searchLibrary(store, text)).toEqual({
      ...NO_RESULTS,
      ...expectedResults,
    });
  });

  it('ranks an exact title, then a prefix, then a word, then a substring', async () => {
    const { tracks } = await searchLibrary(store, 'rain');
    expect(tracks).toEqual(['Rain', 'Rainbow', 'Soft Rain', 'Brainwave']);
  });

  it.each(['', 'b', ' b ', 'ö'])('does not search for "%s"', text => {
    expect(parseQuery(text)).toBeNull();
  });
});

it('follows edits of titles and artist names', async () => {
  const { store } = await createTestStore({ records });
  await store.dispatch(loadSearchIndex());

  await store.dispatch(
    editTrack({
      trackId: findTrack(store, 'Wick').id,
      texts: { title: 'Taper' },
    }),
  );
  expect((await searchLibrary(store, 'taper')).tracks).toEqual(['Wick']);
  expect(await searchLibrary(store, 'wick')).toEqual(NO_RESULTS);

  const artistId = findArtist(store, 'Björna').id;
  await store.dispatch(editArtist({ artistId, texts: { artist: 'Ursa' } }));
  expect((await searchLibrary(store, 'ursa')).tracks).toHaveLength(2);
  expect(await searchLibrary(store, 'bjorna')).toEqual(NO_RESULTS);

  await store.dispatch(
    editAlbum({
      albumId: findAlbum(store, 'Weather').id,
      texts: { artist: 'Ursa' },
    }),
  );
  expect((await searchLibrary(store, 'ursa')).tracks).toHaveLength(6);
  expect(await searchLibrary(store, 'oslo')).toEqual(NO_RESULTS);
});

it('finds track notes, album notes and playlists, but no deleted note', async () => {
  const { store } = await createTestStore({ records });
  const trackId = findTrack(store, 'Wick').id;
  const albumId = findAlbum(store, 'Signals').id;
  const noteId = await store.dispatch(
    saveNote({ trackId, body: 'On the\nferry' }),
  );
  await store.dispatch(saveNote({ albumId, body: 'For the ferry home' }));
  await store.dispatch(createPlaylist('The Ferry'));

  expect(await searchLibrary(store, 'the ferry')).toEqual({
    ...NO_RESULTS,
    notes: ['On the\nferry', 'For the ferry home'],
    playlists: ['The Ferry'],
  });
  await store.dispatch(deleteNote(noteId));
  expect((await searchLibrary(store, 'ferry')).notes).toEqual([
    'For the ferry home',
  ]);
});

it('withholds notes until the app is unlocked', async () => {
  const { store } = await createLockedStore();
  expect((await searchIds(store, 'guitar')).notes).toBe(LOCKED);
  expect((await searchIds(store, 'frost')).tracks).toHaveLength(1);

  await store.dispatch(unlockWithPin(PIN));
  expect((await searchLibrary(store, 'guitar')).notes).toEqual([NOTE_TEXT]);
});

it('agrees with a linear scan on any query and limit', async () => {
  // A small alphabet makes every tier common.
  const word = fc.string({
    unit: fc.constantFrom(...'abÖo!'),
    minLength: 1,
    maxLength: 4,
  });
  const text = fc
    .array(word, { minLength: 1, maxLength: 3 })
    .map(words => words.join(' '));
  const albums = fc.sample(
    fc.record({
      artist: text,
      tracks: fc.array(text, { minLength: 5, maxLength: 12 }),
    }),
    { seed: 1, numRuns: 30 },
  );
  const { store } = await createTestStore({
    records: albums.flatMap((album, index) =>
      createAlbumRecords({ ...album, album: `Set ${index}` }),
    ),
  });
  const { tables } = store.getState();
  const foldCase = value => value.toLowerCase().replaceAll('ö', 'o');

  function getTier(track, phrase) {
    const title = foldCase(track.title);
    const artist = foldCase(getTrackArtist(tables, track).name);
    const rowWords = `${title} ${artist}`.split(' ');
    const matchesEveryWord = method =>
      phrase
        .split(' ')
        .every(queryWord =>
          rowWords.some(rowWord => rowWord[method](queryWord)),
        );
    return [
      title === phrase,
      title.startsWith(phrase),
      artist.startsWith(phrase),
      matchesEveryWord('startsWith'),
      matchesEveryWord('includes'),
    ].indexOf(true);
  }

  await fc.assert(
    fc.asyncProperty(
      text.filter(queryText => queryText.length >= 2),
      fc.constantFrom(1, 4, 20, 1000),
      async (queryText, limit) => {
        const expectedIds = getTableRows(store, 'tracks')
          .map(track => ({
            id: track.id,
            tier: getTier(track, foldCase(queryText)),
          }))
          .filter(({ tier }) => tier !== -1)
          .sort((left, right) => left.tier - right.tier)
          .slice(0, limit)
          .map(({ id }) => id);
        expect((await searchIds(store, queryText, limit)).tracks).toEqual(
          expectedIds,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
