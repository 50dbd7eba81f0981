import {
  selectAlbumMetadata,
  selectTrackMetadata,
} from '../../src/store/metadata/selectors';
import {
  editAlbum,
  editTrack,
  revertAlbum,
  revertTrack,
  separateAlbum,
} from '../../src/store/metadata/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { overrideAlbumScore } from '../../src/store/ratings/thunks';
import { updateRecords } from '../scan/support/scanHarness';
import { createAlbumRecords, findAlbum, findTrack } from '../support/library';
import { createEditHarness } from './support/editHarness';

const RECORDS = [
  ...createAlbumRecords({
    album: 'Bonus',
    tracks: ['Demo', { title: 'Outtake', trackNumber: 1 }],
  }),
  ...createAlbumRecords({ album: 'Dusk', tracks: ['Ember'] }),
  ...createAlbumRecords({
    artist: 'Various Artists',
    album: 'Harbour',
    tracks: [{ title: 'Pier', artist: 'Oslo Kid' }],
  }),
];

let app, bonusId, duskId, harbourId, originalLibrary;

const setScore = (albumId, manualScore) =>
  app.dispatch(overrideAlbumScore({ albumId, manualScore }));
const getScores = () => app.listAlbums().map(album => album.score);
const joinToDusk = (albumId, choices) =>
  app.saveEdit(
    editAlbum,
    { albumId, texts: { title: 'dusk', artist: 'Mara Venn' } },
    choices,
  );
const moveTrack = (title, album, choices) =>
  app.saveEdit(
    editTrack,
    { trackId: findTrack(app.store, title).id, texts: { album } },
    choices,
  );

beforeEach(async () => {
  app = await createEditHarness(RECORDS);
  [bonusId, duskId, harbourId] = app.listAlbums().map(album => album.id);
  originalLibrary = app.summarizeLibrary();
  await app.dispatch(saveNote({ albumId: bonusId, body: 'On Bonus' }));
  await app.dispatch(saveNote({ albumId: duskId, body: 'On Dusk' }));
});

describe('an album given the name of another', () => {
  it('writes nothing until that join is confirmed', async () => {
    await setScore(bonusId, 9.5);
    const tables = app.getTables();

    const proposal = await app.dispatch(
      editAlbum({
        albumId: bonusId,
        texts: { title: 'Dusk' },
        decision: { targetId: harbourId },
      }),
    );

    expect(proposal).toEqual({
      targetId: duskId,
      ownScore: 9.5,
      targetScore: null,
      hasNumberConflict: true,
    });
    expect(app.getTables()).toBe(tables);
  });

  it('joins with all notes, stays joined after a restore and a scan, and separates on Revert', async () => {
    await joinToDusk(bonusId);
    await app.restoreOwnBackup();
    await app.scanRecords(RECORDS);

    expect(app.summarizeLibrary()).toEqual([
      'Mara Venn / Dusk: Ember, Demo, Outtake',
      originalLibrary[2],
    ]);
    expect(app.listAlbumNotes(duskId)).toEqual(['On Bonus', 'On Dusk']);
    expect(
      selectAlbumMetadata(app.getState(), duskId).joinedAlbums,
    ).toMatchObject([{ id: bonusId, title: 'Bonus' }]);

    await app.dispatch(revertAlbum(duskId));
    expect(app.summarizeLibrary()).toEqual(originalLibrary);
    expect(app.listAlbumNotes(bonusId)).toEqual(['On Bonus']);
  });

  it('can stay separate, and is not asked again for another field', async () => {
    await joinToDusk(bonusId, { staysSeparate: true });

    expect(
      await app.dispatch(
        editAlbum({ albumId: bonusId, texts: { year: '2001' } }),
      ),
    ).toBeNull();
    expect(app.listAlbums().map(album => album.title)).toEqual([
      'dusk',
      'Dusk',
      'Harbour',
    ]);
  });

  it('joins an album that already has its name, on request', async () => {
    await joinToDusk(bonusId, { staysSeparate: true });
    expect(selectAlbumMetadata(app.getState(), bonusId).hasJoinTarget).toBe(
      true,
    );

    await app.saveEdit(editAlbum, {
      albumId: bonusId,
      texts: {},
      decision: {},
    });
    expect(app.readAlbum(bonusId).id).toBe(duskId);
  });

  it('forms no cycle when the joined album gets its former name', async () => {
    await joinToDusk(bonusId);
    await app.saveEdit(editAlbum, {
      albumId: duskId,
      texts: { title: 'Bonus' },
    });

    expect(app.summarizeLibrary()[0]).toBe(
      'Mara Venn / Bonus: Ember, Demo, Outtake',
    );
  });

  it.each([
    [7, true, 9.5],
    [7, false, 7],
    [0, true, 9.5],
    [null, true, 9.5],
    [null, false, null],
  ])(
    'over the override %p with usesOwnScore %p scores %p, and restores both',
    async (targetScore, usesOwnScore, expectedScore) => {
      await setScore(bonusId, 9.5);
      await setScore(duskId, targetScore);

      await joinToDusk(bonusId, { usesOwnScore });
      expect(app.readAlbum(duskId).score).toBe(expectedScore);

      await app.restoreOwnBackup();
      await app.dispatch(separateAlbum(bonusId));
      expect(getScores()).toEqual([9.5, targetScore, null]);
    },
  );

  it('restores three overrides when the first join is separated first', async () => {
    await Promise.all([
      setScore(bonusId, 9),
      setScore(duskId, 7),
      setScore(harbourId, 5),
    ]);
    await joinToDusk(bonusId, { usesOwnScore: true });
    await joinToDusk(harbourId, { usesOwnScore: true });
    expect(getScores()).toEqual([5]);

    await app.dispatch(separateAlbum(bonusId));
    await app.dispatch(separateAlbum(harbourId));
    expect(getScores()).toEqual([9, 7, 5]);
  });

  it('keeps an override that was set after the join', async () => {
    await setScore(bonusId, 9);
    await joinToDusk(bonusId, { usesOwnScore: true });
    await setScore(duskId, 4);
    await app.dispatch(separateAlbum(bonusId));

    expect(getScores()).toEqual([9, 4, null]);
  });
});

it.each([
  ['repeats', [1, 3], 'Oak, Yew, Ash, Elm'],
  ['completes', [2, 4], 'Oak, Ash, Yew, Elm'],
])(
  'orders a joined album that %s the track numbers',
  async (_caseName, trackNumbers, expectedOrder) => {
    const createTracks = (titles, numbers) =>
      titles.map((title, index) => ({ title, trackNumber: numbers[index] }));
    app = await createEditHarness([
      ...createAlbumRecords({
        album: 'Bonus',
        tracks: createTracks(['Ash', 'Elm'], trackNumbers),
      }),
      ...createAlbumRecords({
        album: 'Dusk',
        tracks: createTracks(['Oak', 'Yew'], [1, 3]),
      }),
    ]);

    await joinToDusk(findAlbum(app.store, 'Bonus').id);

    expect(app.summarizeLibrary()).toEqual([
      `Mara Venn / Dusk: ${expectedOrder}`,
    ]);
  },
);

describe('a track given another album', () => {
  it('joins a compilation under its own artist, and returns without a confirmation', async () => {
    expect(await moveTrack('Demo', 'Harbour')).toMatchObject({
      targetId: harbourId,
    });
    expect(app.listTracks(harbourId).map(track => track.artistName)).toEqual([
      'Mara Venn',
      'Oslo Kid',
    ]);

    expect(await moveTrack('Demo', 'Bonus')).toBeNull();
    expect(findTrack(app.store, 'Demo')).toMatchObject({
      overrideAlbumId: null,
      overrideArtistId: null,
    });
  });

  it('starts a new album, whose notes return with it', async () => {
    expect(await moveTrack('Demo', 'Sketches')).toBeNull();
    await app.scanRecords(RECORDS.slice().reverse());
    const { id: albumId } = findAlbum(app.store, 'Sketches');
    await app.dispatch(saveNote({ albumId, body: 'On Sketches' }));
    expect(app.summarizeLibrary()).toContain('Mara Venn / Sketches: Demo');

    await app.dispatch(revertAlbum(albumId));
    expect(app.summarizeLibrary()).toEqual(originalLibrary);
    expect(app.listAlbumNotes(bonusId)).toEqual(['On Bonus', 'On Sketches']);

    await app.scanRecords([
      ...RECORDS,
      ...createAlbumRecords({ album: 'Sketches', tracks: ['Ink'] }),
    ]);
    expect(app.summarizeLibrary()).toEqual([
      ...originalLibrary,
      'Mara Venn / Sketches: Ink',
    ]);
  });

  it.each([
    ['album', albumId => revertAlbum(albumId)],
    ['track', () => revertTrack(findTrack(app.store, 'Ember').id)],
  ])(
    'returns the override of a wholly moved album when the %s is reverted',
    async (_name, createRevertAction) => {
      await moveTrack('Ember', 'Sketches');
      const albumId = findAlbum(app.store, 'Sketches').id;
      await setScore(albumId, 9);
      expect(
        selectAlbumMetadata(app.getState(), albumId).discardedScore,
      ).toBeNull();

      await app.dispatch(createRevertAction(albumId));
      await app.scanRecords(RECORDS.slice().reverse());

      expect(getScores()).toEqual([null, 9, null]);
    },
  );

  it('reports that a revert discards the override of a part of an album', async () => {
    await moveTrack('Demo', 'Sketches');
    const { id: albumId, trackIds } = findAlbum(app.store, 'Sketches');
    await setScore(albumId, 9);
    expect([
      selectAlbumMetadata(app.getState(), albumId).discardedScore,
      selectTrackMetadata(app.getState(), trackIds[0]).discardedScore,
    ]).toEqual([9, 9]);

    await app.dispatch(revertAlbum(albumId));

    expect(getScores()).toEqual([null, null, null]);
  });

  it('moves the notes and override of the album that it empties', async () => {
    const trackId = findTrack(app.store, 'Ember').id;
    await setScore(duskId, 9);
    await setScore(bonusId, 6);

    await moveTrack('Ember', 'Bonus', { usesOwnScore: true });
    expect(app.listAlbumNotes(bonusId)).toEqual(['On Bonus', 'On Dusk']);
    expect(getScores()).toEqual([9, null]);
    expect(selectTrackMetadata(app.getState(), trackId).originals.album).toBe(
      'Dusk',
    );

    await app.dispatch(revertTrack(trackId));
    expect(app.summarizeLibrary()).toEqual(originalLibrary);
    expect(getScores()).toEqual([6, 9, null]);
  });

  it('keeps its new album’s notes reachable when that is joined and the target reverted', async () => {
    await moveTrack('Demo', 'Sketches');
    const albumId = findAlbum(app.store, 'Sketches').id;
    await app.dispatch(saveNote({ albumId, body: 'On Sketches' }));
    await joinToDusk(albumId);

    await app.dispatch(revertAlbum(duskId));

    expect(app.summarizeLibrary()).toEqual(originalLibrary);
    expect(app.listAlbumNotes(bonusId)).toEqual(['On Bonus', 'On Sketches']);
  });

  it('takes no later file of the album that it emptied', async () => {
    await moveTrack('Ember', 'Bonus');
    await app.scanRecords([
      ...RECORDS,
      createAlbumRecords({ album: 'Dusk', tracks: ['Ember', 'Ash'] })[1],
    ]);

    expect(app.summarizeLibrary()).toContain('Mara Venn / Dusk: Ash');
    expect(app.listTracks(bonusId)).toHaveLength(3);
  });

  it('keeps its former album’s notes reachable when a scan moves the other tracks', async () => {
    await moveTrack('Demo', 'Harbour');
    await app.scanRecords(
      updateRecords(
        RECORDS,
        ({ title }) => title === 'Outtake' && { album: 'Dusk' },
      ),
    );

    expect(app.listAlbumNotes(harbourId)).toEqual(['On Bonus']);
  });
});
