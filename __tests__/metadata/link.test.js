import { proposePairs } from '../../src/lib/link/proposePairs';
import { createSortKey } from '../../src/lib/text';
import { selectTrackHistory } from '../../src/store/history/selectors';
import { findLinkCandidates, linkFiles } from '../../src/store/link/thunks';
import { editAlbum } from '../../src/store/metadata/thunks';
import { selectTrackNotes } from '../../src/store/notes/selectors';
import { saveNote } from '../../src/store/notes/thunks';
import { recordPlayCompletion } from '../../src/store/playback/playThunks';
import { selectQueueTrackIds } from '../../src/store/playback/selectors';
import { playAlbum, playPlaylist } from '../../src/store/playback/thunks';
import {
  addPlaylistTracks,
  createPlaylist,
} from '../../src/store/playlists/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { NO_CHANGES } from '../scan/support/scanHarness';
import {
  createAlbumRecords,
  findAlbum,
  getTableRows,
} from '../support/library';
import { createPlaybackDriver } from '../support/playback';
import { createEditHarness } from './support/editHarness';

const OLD_RECORDS = createAlbumRecords();
const OTHER_RECORDS = createAlbumRecords({
  album: 'Dusk',
  tracks: [{ title: 'Ember', duration: 400 }],
});
const CURRENT_RECORDS = [
  ...OTHER_RECORDS,
  ...createAlbumRecords({
    artist: 'マラ',
    album: '果樹園',
    year: 2024,
    tracks: ['初霜', '廊下', '硝子', '余白'],
  }),
];

describe('linkFiles', () => {
  let app, album, newAlbum, pairs, trackId, newTrackId;

  beforeEach(async () => {
    app = await createEditHarness([...OLD_RECORDS, ...OTHER_RECORDS]);
    await app.rateAllTracks();
    await app.scanRecords(CURRENT_RECORDS);
    album = findAlbum(app.store, 'Tin Orchard');
    newAlbum = findAlbum(app.store, '果樹園');
    pairs = album.trackIds.map((id, index) => ({
      trackId: id,
      newTrackId: newAlbum.trackIds[index],
    }));
    [{ trackId, newTrackId }] = pairs;
  });

  it('suggests the album and track whose durations agree', async () => {
    expect(
      await app.dispatch(findLinkCandidates({ albumId: album.id })),
    ).toEqual([newAlbum.id]);
    const [topCandidateTrackId] = await app.dispatch(
      findLinkCandidates({ trackId }),
    );
    expect(topCandidateTrackId).toBe(newTrackId);
  });

  it('keeps the ids, ratings, edits and notes of the album, also after the next scan', async () => {
    await app.dispatch(
      editAlbum({ albumId: album.id, texts: { year: '2018' } }),
    );
    await app.dispatch(saveNote({ albumId: album.id, body: 'Old' }));
    await app.dispatch(saveNote({ albumId: newAlbum.id, body: 'New' }));

    await app.dispatch(linkFiles({ pairs }));
    const tables = app.getTables();

    expect(await app.scanRecords(CURRENT_RECORDS)).toEqual(NO_CHANGES);
    expect(app.getTables()).toBe(tables);
    expect(app.listAlbums()).toMatchObject([
      { title: 'Dusk' },
      {
        id: album.id,
        title: '果樹園',
        year: 2018,
        missingTrackCount: 0,
        trackIds: [...album.trackIds, newAlbum.trackIds[3]],
      },
    ]);
    expect(app.listTracks(album.id).map(track => track.rating)).toEqual([
      1,
      2,
      3,
      null,
    ]);
    expect(app.listAlbumNotes(album.id)).toEqual(['New', 'Old']);
  });

  it('lists the old files as a new, unrated album if they return', async () => {
    await app.dispatch(saveNote({ albumId: album.id, body: 'Old' }));
    await app.dispatch(
      overrideAlbumScore({ albumId: album.id, manualScore: 8 }),
    );
    for (const pair of pairs) {
      await app.dispatch(linkFiles({ pairs: [pair] }));
    }
    await app.scanRecords([...OLD_RECORDS, ...CURRENT_RECORDS]);

    expect(app.listAlbums().map(({ score }) => score)).toEqual([4, null, 8]);
    expect(app.listAlbumNotes(newAlbum.id)).toEqual(['Old']);
    expect(app.getRatings(OLD_RECORDS)).toEqual([null, null, null]);
    expect(app.getRatings(CURRENT_RECORDS)).toEqual([4, 1, 2, 3, null]);
  });

  it('moves everything that refers to a new track', async () => {
    const playlistId = await app.dispatch(createPlaylist('Mix'));
    await app.dispatch(
      addPlaylistTracks({
        playlistId,
        trackIds: [pairs[1].newTrackId, trackId, newTrackId],
      }),
    );
    await app.dispatch(rateTrack({ trackId, rating: null }));
    await app.dispatch(rateTrack({ trackId: newTrackId, rating: 0 }));
    for (const id of [trackId, newTrackId]) {
      await app.dispatch(saveNote({ trackId: id, body: `On ${id}` }));
      await app.dispatch(recordPlayCompletion({ trackId: id }));
    }

    await app.dispatch(linkFiles({ pairs }));

    const getTrackIds = tableName =>
      getTableRows(app.store, tableName).map(row => row.trackId);
    expect(app.listTracks(album.id)[0]).toMatchObject({
      id: trackId,
      rating: 0,
      playCount: 2,
    });
    expect(selectTrackNotes(app.getState(), trackId)).toHaveLength(2);
    expect(getTrackIds('playEvents')).toEqual([trackId, trackId]);
    expect(getTrackIds('playlistItems')).toEqual([pairs[1].trackId, trackId]);
    // A restore refuses any dangling reference.
    await app.restoreOwnBackup();
  });

  it.each([
    [1, [1, 9, 1]],
    [9, [9, 1]],
  ])(
    'needs a choice between two ratings, and keeps %d with both in the history',
    async (rating, expectedHistory) => {
      await app.dispatch(rateTrack({ trackId: newTrackId, rating: 9 }));
      await expect(app.dispatch(linkFiles({ pairs }))).rejects.toThrow(
        'Choose which rating to keep for “First Frost”.',
      );

      await app.dispatch(
        linkFiles({ pairs: [{ trackId, newTrackId, rating }] }),
      );

      expect(app.listTracks(newAlbum.id)[0]).toMatchObject({
        id: trackId,
        rating,
      });
      expect(
        selectTrackHistory(app.getState(), trackId)
          .changes.map(change => change.newValue)
          .reverse(),
      ).toEqual(expectedHistory);
    },
  );

  it.each([
    ['at once', 8, 0],
    ['at once', 5, 0],
    ['track by track', 8, 2],
    ['track by track', 5, 2],
  ])(
    'needs a choice between two overrides when linked %s, and keeps %d',
    async (_caseName, manualScore, earlierCount) => {
      await app.dispatch(
        overrideAlbumScore({ albumId: album.id, manualScore: 8 }),
      );
      await app.dispatch(
        overrideAlbumScore({ albumId: newAlbum.id, manualScore: 5 }),
      );
      for (const pair of pairs.splice(0, earlierCount)) {
        await app.dispatch(linkFiles({ pairs: [pair] }));
      }
      await expect(app.dispatch(linkFiles({ pairs }))).rejects.toThrow(
        'Choose which album score',
      );

      await app.dispatch(linkFiles({ pairs, manualScore }));
      await app.scanRecords(CURRENT_RECORDS);

      expect(app.listAlbums().map(({ score }) => score)).toEqual([
        4,
        manualScore,
      ]);
    },
  );

  it.each([
    ['album', () => playAlbum({ albumId: newAlbum.id })],
    [
      'playlist',
      () =>
        playPlaylist({
          playlistId: 0,
          name: 'Mix',
          trackIds: newAlbum.trackIds,
        }),
    ],
  ])('continues playback of a playing %s', async (_caseName, createAction) => {
    const player = await createPlaybackDriver(app);
    await player.dispatch(createAction());
    const { playId } = app.getState().playback;

    await player.dispatch(linkFiles({ pairs }));

    player.expectPlayback('初霜', 'playing');
    expect(app.getState().playback.playId).toBe(playId);
    expect(selectQueueTrackIds(app.getState())).toEqual([
      ...album.trackIds,
      newAlbum.trackIds[3],
    ]);
    await player.finishTrack();
    player.expectPlayback('廊下', 'playing');
    expect(app.listTracks(album.id)[0].playCount).toBe(1);
  });

  it('refuses a file paired twice, and pairs that a scan has outdated', async () => {
    await expect(
      app.dispatch(
        linkFiles({ pairs: pairs.map(pair => ({ ...pair, newTrackId })) }),
      ),
    ).rejects.toThrow(RangeError);

    await app.scanRecords([...OLD_RECORDS, ...CURRENT_RECORDS]);
    await expect(app.dispatch(linkFiles({ pairs }))).rejects.toThrow(
      'Your music has changed',
    );
  });
});

describe('proposePairs', () => {
  const createTracks = durationsByTitle =>
    Object.entries(durationsByTitle).map(([title, durationSec], index) => ({
      id: title,
      sortKey: createSortKey(title),
      disc: 1,
      number: index + 1,
      durationSec,
    }));

  it.each([
    [
      'other titles',
      { Un: 101, Deux: 205, Trois: 300 },
      { Oak: 'Un', Yew: 'Deux', Ash: 'Trois' },
    ],
    [
      'an added first track',
      {
        Intro: 30,
        'Oak (Remaster)': 104,
        'Yew (Remaster)': 200,
        'Ash (Remaster)': 307,
      },
      { Oak: 'Oak (Remaster)', Yew: 'Yew (Remaster)', Ash: 'Ash (Remaster)' },
    ],
    [
      'another order and other lengths',
      { ash: 350, oak: 150 },
      { Oak: 'oak', Ash: 'ash' },
    ],
    ['unrelated songs', { Sun: 200, Rain: 150, Fog: 250 }, {}],
  ])('pairs a rip with %s', (_caseName, newDurations, expectedPairs) => {
    expect(
      proposePairs(
        createTracks({ Oak: 100, Yew: 200, Ash: 300 }),
        createTracks(newDurations),
      ),
    ).toEqual(expectedPairs);
  });

  it('pairs equal generic titles only when their durations agree', () => {
    expect(
      proposePairs(
        createTracks({ 'Track 01': 100, 'Track 02': 200 }),
        createTracks({ 'Track 01': 100, 'Track 02': 350 }),
      ),
    ).toEqual({ 'Track 01': 'Track 01' });
  });
});
