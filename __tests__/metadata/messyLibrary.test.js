import {
  selectAlbumFiles,
  selectAlbumMetadata,
  selectTrackMetadata,
} from '../../src/store/metadata/selectors';
import {
  editAlbum,
  editTrack,
  revertAlbum,
  revertAlbumAndTracks,
  revertTrack,
} from '../../src/store/metadata/thunks';
import { COASTLINE, TWO_FORMATS } from '../scan/support/messyLibraries';
import { createRecords } from '../scan/support/scanHarness';
import { searchLibrary } from '../search/support/searchLibrary';
import { createEditHarness } from './support/editHarness';

const STRAY_RECORD = {
  sourceId: '9',
  title: 'Stray',
  artist: undefined,
  album: undefined,
  path: 'Download/stray.mp3',
};

const records = createRecords(COASTLINE, [
  { title: 'Oak', trackNumber: 1 },
  { title: 'Yew', trackNumber: 3 },
  { title: 'Ash', trackNumber: 2, discNumber: 2, album: 'Extras' },
  STRAY_RECORD,
]);

async function createHarness() {
  const harness = await createEditHarness(records);
  const albumId = harness.getAlbum('1').id;
  return {
    ...harness,
    albumId,
    editSong: (sourceId, texts, choices) =>
      harness.saveEdit(
        editTrack,
        { trackId: harness.getTrack(sourceId).id, texts },
        choices,
      ),
    listPositions: () =>
      harness
        .listTracks(albumId)
        .map(track => `${track.disc}-${track.number} ${track.title}`),
    listArtistNames: () =>
      harness.listTracks(albumId).map(track => track.artistName),
  };
}

it('keeps an edited disc through a restore and a scan', async () => {
  const { editSong, listPositions, restoreOwnBackup, scanRecords } =
    await createHarness();
  await editSong('1', { disc: '2' });
  await restoreOwnBackup();
  await scanRecords(records);
  expect(listPositions()).toEqual(['1-3 Yew', '2-1 Oak']);
  await expect(editSong('1', { disc: '0' })).rejects.toThrow('from 1 to 999');
});

it('puts a moved track on the only disc, until it returns', async () => {
  const { editSong, getTrack, listPositions } = await createHarness();
  await editSong('3', { album: 'Coastline' });
  expect(listPositions()).toEqual(['1-1 Oak', '1-2 Ash', '1-3 Yew']);
  await editSong('3', { album: 'Extras' });
  expect(getTrack('3')).toMatchObject({ disc: 2, overrideDisc: null });
});

it.each([
  [['Various Artists'], 'Mara Venn'],
  [['Grey Kiln', 'various artists'], 'Grey Kiln'],
])(
  'keeps the performer when the album artist becomes %j',
  async (names, expectedName) => {
    const { albumId, listArtistNames, readAlbum, saveEdit, store } =
      await createHarness();
    for (const artist of names) {
      await saveEdit(editAlbum, { albumId, texts: { artist } });
    }
    expect(readAlbum(albumId).artistName).toBe(names.at(-1));
    expect(listArtistNames()).toEqual([expectedName, expectedName]);
    expect(await searchLibrary(store, expectedName)).toMatchObject({
      artists: [expectedName],
      tracks: expect.arrayContaining(['Oak', 'Yew']),
    });
  },
);

it('offers the album of another artist to a stray track', async () => {
  const { albumId, editSong, listArtistNames, summarizeLibrary } =
    await createHarness();
  expect(await editSong('9', { album: 'coastline' })).toMatchObject({
    targetId: albumId,
    isByOtherArtist: true,
  });
  expect(summarizeLibrary()).toEqual([
    'Mara Venn / Coastline: Oak, Yew, Stray',
    'Mara Venn / Extras: Ash',
  ]);
  expect(listArtistNames().at(-1)).toBe('Mara Venn');
});

it('starts a namesake album when the offer is declined', async () => {
  const { editSong, summarizeLibrary } = await createHarness();
  await editSong('9', { album: 'Coastline' }, { staysSeparate: true });
  expect(summarizeLibrary()).toContain('Unknown Artist / Coastline: Stray');
});

it('offers each namesake with its files, and moves the track to the chosen one', async () => {
  const { dispatch, getAlbum, getState, getTrack } = await createEditHarness([
    ...TWO_FORMATS,
    STRAY_RECORD,
  ]);
  const targetId = getAlbum('1').id;
  const edit = { trackId: getTrack('9').id, texts: { album: 'Coastline' } };
  const proposal = await dispatch(editTrack(edit));
  expect(
    [proposal, ...proposal.alternatives].map(option =>
      selectAlbumFiles(getState(), option.targetId),
    ),
  ).toEqual([
    { directories: ['Music/Coastline'], formats: ['FLAC'] },
    { directories: ['Music/Coastline'], formats: ['MP3'] },
  ]);
  await dispatch(editTrack({ ...edit, decision: { targetId } }));
  expect(getTrack('9').overrideAlbumId).toBe(targetId);
});

it('leaves the year of the album when a track is reverted', async () => {
  const { albumId, dispatch, editSong, getState, getTrack, readAlbum } =
    await createHarness();
  await editSong('1', { title: 'Elm', year: '1999' });
  await dispatch(revertTrack(getTrack('1').id));
  expect(readAlbum(albumId).year).toBe(1999);
  expect(selectTrackMetadata(getState(), getTrack('1').id).isEdited).toBe(
    false,
  );
});

it('reverts the tracks of an album only on request', async () => {
  const { albumId, dispatch, editSong, getState, listPositions } =
    await createHarness();
  await editSong('1', { title: 'Elm', number: '4' });
  await dispatch(revertAlbum(albumId));
  expect(selectAlbumMetadata(getState(), albumId).editedTrackCount).toBe(1);
  await dispatch(revertAlbumAndTracks(albumId));
  expect(listPositions()).toEqual(['1-1 Oak', '1-3 Yew']);
});
