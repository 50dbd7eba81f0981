import { NO_FILTERS } from '../../src/lib/rankings/filters';
import { selectArtistList } from '../../src/store/library/listSelectors';
import { linkFiles } from '../../src/store/link/thunks';
import { LockedError } from '../../src/store/lock/guards';
import {
  selectAlbumMetadata,
  selectArtistMetadata,
  selectTrackMetadata,
} from '../../src/store/metadata/selectors';
import * as thunks from '../../src/store/metadata/thunks';
import { selectQueueTrackIds } from '../../src/store/playback/selectors';
import { selectRanking } from '../../src/store/rankings/selectors';
import { rateTrack, updateScoringConfig } from '../../src/store/ratings/thunks';
import { createLockedStore } from '../lock/support/lockedStore';
import { updateRecords } from '../scan/support/scanHarness';
import {
  createAlbumRecords,
  findAlbum,
  findArtist,
  findTrack,
} from '../support/library';
import { createPlaybackDriver } from '../support/playback';
import { createEditHarness } from './support/editHarness';

const {
  editAlbum,
  editArtist,
  editTrack,
  revertAlbum,
  revertArtist,
  revertTrack,
  separateArtist,
} = thunks;

const RECORDS = [
  ...createAlbumRecords(),
  ...createAlbumRecords({ album: 'Dusk', year: null, tracks: ['Ember'] }),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Slip',
    tracks: ['Clay'],
  }),
];
const ORIGINAL_LIBRARY = [
  'Mara Venn / Dusk: Ember',
  'Grey Kiln / Slip: Clay',
  'Mara Venn / Tin Orchard: First Frost, Hallway, Glass Road',
];

let app, albumId, artistId, trackId;

beforeEach(async () => {
  app = await createEditHarness(RECORDS);
  albumId = findAlbum(app.store, 'Tin Orchard').id;
  artistId = findArtist(app.store, 'Mara Venn').id;
  trackId = findTrack(app.store, 'Hallway').id;
});

describe('an album', () => {
  const texts = { title: 'Apples', artist: 'M. Venn', year: '2020' };

  it('acceptance check 8: keeps its edits through a restore and a re-scan, and its source fields', async () => {
    await app.dispatch(editAlbum({ albumId, texts }));
    await app.restoreOwnBackup();
    await app.scanRecords(
      updateRecords(RECORDS, (_record, index) => ({
        sourceId: `new ${index}`,
      })),
    );

    expect(app.summarizeLibrary()).toEqual([
      'M. Venn / Apples: First Frost, Hallway, Glass Road',
      ...ORIGINAL_LIBRARY.slice(0, 2),
    ]);
    expect(
      selectAlbumMetadata(app.getState(), findAlbum(app.store, 'Apples').id),
    ).toMatchObject({
      values: texts,
      originals: { title: 'Tin Orchard', artist: 'Mara Venn', year: '2019' },
    });
  });

  it.each([
    ['Revert', () => revertAlbum(albumId)],
    [
      'typing the originals',
      () =>
        editAlbum({
          albumId,
          texts: {
            title: ' Tin  Orchard',
            artist: 'Mara Venn',
            year: '２０１９',
          },
        }),
    ],
  ])('has no overrides after %s', async (_caseName, createAction) => {
    const expectedRow = findAlbum(app.store, 'Tin Orchard');
    await app.dispatch(editAlbum({ albumId, texts }));
    await app.dispatch(createAction());

    expect(findAlbum(app.store, 'Tin Orchard')).toEqual(expectedRow);
  });

  it.each([
    ['grey kiln', 'Grey Kiln', 2],
    ['Mára Venn', 'Mára Venn', 3],
  ])(
    'moves alone to the artist "%s"',
    async (artist, expectedName, expectedCount) => {
      await app.dispatch(editAlbum({ albumId, texts: { artist } }));

      expect(app.listAlbums().map(album => album.artistName)).toEqual([
        'Mara Venn',
        'Grey Kiln',
        expectedName,
      ]);
      expect(selectArtistList(app.getState(), 'alphabetical')).toHaveLength(
        expectedCount,
      );
    },
  );

  it.each(['album', 'track'])(
    'is filtered by its edited artist and year in the %s ranking',
    async entity => {
      const countRanked = (name, year) =>
        selectRanking(app.getState(), entity, {
          ...NO_FILTERS,
          artistId: findArtist(app.store, name).id,
          years: { first: year, last: year },
        }).length;
      await app.dispatch(rateTrack({ trackId, rating: 8 }));
      await app.dispatch(editAlbum({ albumId, texts }));

      expect(countRanked('M. Venn', 2020)).toBe(1);
      expect(countRanked('M. Venn', 2019)).toBe(0);
      expect(countRanked('Mara Venn', 2020)).toBe(0);
    },
  );

  it('stores a year that its files lack', async () => {
    const duskId = findAlbum(app.store, 'Dusk').id;
    await app.dispatch(editAlbum({ albumId: duskId, texts: { year: '1999' } }));

    expect(app.readAlbum(duskId).year).toBe(1999);
  });

  it('can lose a year only if its files have none', async () => {
    const duskId = findAlbum(app.store, 'Dusk').id;
    await app.dispatch(editAlbum({ albumId: duskId, texts: { year: '1999' } }));
    await app.dispatch(editAlbum({ albumId: duskId, texts: { year: '' } }));

    expect(app.readAlbum(duskId).year).toBeNull();
    await expect(
      app.dispatch(editAlbum({ albumId, texts: { year: '' } })),
    ).rejects.toThrow('Enter a year');
  });
});

describe('a track', () => {
  it('accepts an edit of every field, and reverts to its original row', async () => {
    await app.dispatch(rateTrack({ trackId, rating: 2 }));
    await app.dispatch(updateScoringConfig({ interludeWeight: 0 }));
    const { albums, tracks } = app.getTables();
    const { values: originals } = selectTrackMetadata(app.getState(), trackId);
    const texts = {
      title: 'Corridor',
      artist: 'Mara Venn feat. Oslo Kid',
      album: 'Tin Orchard',
      year: '2018',
      disc: '2',
      number: '9',
      kind: 'interlude',
    };

    await app.dispatch(editTrack({ trackId, texts }));
    expect(selectTrackMetadata(app.getState(), trackId)).toEqual({
      values: texts,
      originals,
      discardedScore: null,
      isEdited: true,
    });
    expect(app.summarizeLibrary()).toContain(
      'Mara Venn / Tin Orchard: First Frost, Glass Road, Corridor',
    );
    expect(app.readAlbum(albumId).score).toBeNull();

    await app.dispatch(revertTrack(trackId));
    await app.dispatch(revertAlbum(albumId));
    expect(app.getTables()).toMatchObject({ albums, tracks });
  });

  it('changes the playing queue and the lock-screen title, without a restart', async () => {
    const player = await createPlaybackDriver(app);
    await player.startAlbum('Tin Orchard', 'Hallway');
    const { playId } = app.getState().playback;

    await player.dispatch(
      editTrack({ trackId, texts: { title: 'Corridor', number: '9' } }),
    );

    expect(player.trackPlayer.getSnapshot().track.title).toBe('Corridor');
    expect(app.getState().playback.playId).toBe(playId);
    expect(selectQueueTrackIds(app.getState()).at(-1)).toBe(trackId);
    await player.finishTrack();
    player.expectPlayback('Corridor', 'ended');
  });

  it.each([
    ['title', ' ', 'can’t be empty'],
    ['artist', '\u200b', 'can’t be empty'],
    ['album', 'x'.repeat(301), 'at most 300'],
    ['album', 'TIN ORCHARD', 'edit the album itself'],
    ['year', '19', 'from 1000 to 2999'],
    ['number', '0', 'from 1 to 999'],
    ['number', '1e2', 'from 1 to 999'],
    ['kind', 'bonus', 'Choose a kind'],
  ])(
    'refuses an invalid %s and writes nothing (case %#)',
    async (fieldName, text, expectedMessage) => {
      const tables = app.getTables();
      const texts = { title: 'Corridor', [fieldName]: text };

      await expect(
        app.dispatch(editTrack({ trackId, texts })),
      ).rejects.toMatchObject({
        fieldName,
        message: expect.stringContaining(expectedMessage),
      });
      expect(app.getTables()).toBe(tables);
    },
  );
});

describe('an artist', () => {
  it('is renamed on every album, including those that arrive later', async () => {
    await app.dispatch(editArtist({ artistId, texts: { artist: 'Venn' } }));
    await app.scanRecords([
      ...RECORDS,
      ...createAlbumRecords({ album: 'Zinc', tracks: ['Ore'] }),
    ]);

    expect(app.listAlbums().map(album => album.artistName)).toEqual([
      'Venn',
      'Grey Kiln',
      'Venn',
      'Venn',
    ]);
    await app.dispatch(revertArtist(artistId));
    expect(app.readAlbum(albumId).artistName).toBe('Mara Venn');
  });

  it.each([
    ['Separate', separateArtist],
    ['Revert', revertArtist],
  ])(
    'joins an artist of the same name after confirmation, until %s',
    async (_caseName, createThunk) => {
      const argument = { artistId, texts: { artist: 'grey kiln' } };
      await app.dispatch(editArtist(argument));
      expect(app.summarizeLibrary()).toEqual(ORIGINAL_LIBRARY);

      const { targetId } = await app.saveEdit(editArtist, argument);
      expect(selectArtistList(app.getState(), 'alphabetical')).toHaveLength(1);
      expect(
        selectArtistMetadata(app.getState(), targetId).joinedArtists,
      ).toEqual([{ id: artistId, name: 'Mara Venn' }]);

      await app.dispatch(createThunk(artistId));
      expect(app.summarizeLibrary()).toEqual(ORIGINAL_LIBRARY);
    },
  );
});

it('refuses every edit and link while the app is locked', async () => {
  const { store } = await createLockedStore();
  for (const createThunk of [...Object.values(thunks), linkFiles]) {
    await expect(store.dispatch(createThunk(0))).rejects.toThrow(LockedError);
  }
});

it('keeps the artist of a new album that has a renamed artist’s former name, through a scan', async () => {
  await app.saveEdit(editArtist, { artistId, texts: { artist: 'M. Venn' } });
  await app.saveEdit(editTrack, {
    trackId: findTrack(app.store, 'Clay').id,
    texts: { artist: 'Mara Venn', album: 'Glaze' },
  });
  const library = app.summarizeLibrary();
  expect(library).toContain('Mara Venn / Glaze: Clay');

  await app.scanRecords([...RECORDS].reverse());

  expect(app.summarizeLibrary()).toEqual(library);
});
