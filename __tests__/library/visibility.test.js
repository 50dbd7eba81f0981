import { flattenTree } from '../../src/lib/library/directoryTree';
import {
  selectArtistList,
  selectUnratedAlbumList,
} from '../../src/store/library/listSelectors';
import {
  loadDirectoryTree,
  setAlbumHidden,
  setDirectoryExcluded,
} from '../../src/store/library/visibilityThunks';
import { editAlbum, editTrack } from '../../src/store/metadata/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { COASTLINE } from '../scan/support/messyLibraries';
import { createRecords } from '../scan/support/scanHarness';
import { NO_RESULTS, searchLibrary } from '../search/support/searchLibrary';

const ROOT = '/storage/emulated/0';
const VOICE_DIRECTORY = `${ROOT}/Chat/Voice`;
const COASTLINE_SUMMARY = 'Mara Venn / Coastline: Oak, Yew';

const records = createRecords({}, [
  { ...COASTLINE, title: 'Oak', path: `${ROOT}/Music/Coastline/1.mp3` },
  { ...COASTLINE, title: 'Yew', path: `${ROOT}/Chat/Voices/2.mp3` },
  { title: 'Message 1', path: `${VOICE_DIRECTORY}/Week 1/a.opus` },
  { title: 'Message 2', path: `${VOICE_DIRECTORY}/Week 2/b.opus` },
]);

it('lists the directories that hold audio, with their counts', async () => {
  const { dispatch } = await createEditHarness(records);
  expect(
    flattenTree(await dispatch(loadDirectoryTree()), () => true).map(
      ({ node, depth }) => `${'-'.repeat(depth)}${node.name} ${node.fileCount}`,
    ),
  ).toEqual([
    'Phone storage 4',
    '-Chat 3',
    '--Voice 2',
    '---Week 1 1',
    '---Week 2 1',
    '--Voices 1',
    '-Music/Coastline 1',
  ]);
});

it('leaves out a directory with its later files, and deletes nothing', async () => {
  const {
    dispatch,
    getRatings,
    getState,
    rateAllTracks,
    restoreOwnBackup,
    scanRecords,
    store,
    summarizeLibrary,
  } = await createEditHarness(records);
  await rateAllTracks();
  expect((await searchLibrary(store, 'message')).tracks).toHaveLength(2);
  await dispatch(
    setDirectoryExcluded({ path: VOICE_DIRECTORY, isExcluded: true }),
  );
  expect(await searchLibrary(store, 'message')).toEqual(NO_RESULTS);

  await restoreOwnBackup();
  await scanRecords([
    ...records,
    { sourceId: '5', path: `${VOICE_DIRECTORY}/Week 3/c.opus` },
  ]);
  expect(summarizeLibrary()).toEqual([COASTLINE_SUMMARY]);
  expect(selectUnratedAlbumList(getState(), 'artist')).toEqual([]);

  await dispatch(
    setDirectoryExcluded({ path: VOICE_DIRECTORY, isExcluded: false }),
  );
  expect(summarizeLibrary()).toHaveLength(4);
  expect(getRatings(records)).toEqual([1, 2, 3, 4]);
});

it.each([
  ['Chat/Voices', 'Oak'],
  ['Music', 'Yew'],
])(
  'leaves out the part of an album that lies in %s',
  async (directory, expectedTitle) => {
    const { dispatch, getAlbum, listAlbumNotes, listAlbums, summarizeLibrary } =
      await createEditHarness(records.slice(0, 2));
    const path = `${ROOT}/${directory}`;
    await dispatch(saveNote({ albumId: getAlbum('1').id, body: 'Windy' }));
    await dispatch(setDirectoryExcluded({ path, isExcluded: true }));
    expect(summarizeLibrary()).toEqual([
      `Mara Venn / Coastline: ${expectedTitle}`,
    ]);
    await dispatch(setDirectoryExcluded({ path, isExcluded: false }));
    expect(summarizeLibrary()).toEqual([COASTLINE_SUMMARY]);
    expect(listAlbumNotes(listAlbums()[0].id)).toEqual(['Windy']);
  },
);

it('lists an album that is joined to one in an excluded directory', async () => {
  const { dispatch, getAlbum, saveEdit, summarizeLibrary } =
    await createEditHarness([{ ...records[0], album: 'Coast' }, records[1]]);
  await saveEdit(editAlbum, {
    albumId: getAlbum('1').id,
    texts: { title: 'Coastline' },
  });
  await dispatch(
    setDirectoryExcluded({ path: `${ROOT}/Chat`, isExcluded: true }),
  );
  expect(summarizeLibrary()).toEqual([expect.stringContaining('Oak')]);
});

it('lists an album created in the editor once its file leaves the excluded directory', async () => {
  const { dispatch, saveEdit, scanRecords, summarizeLibrary } =
    await createEditHarness([records[1]]);
  await saveEdit(editTrack, { trackId: 0, texts: { album: 'Single' } });
  await dispatch(
    setDirectoryExcluded({ path: `${ROOT}/Chat`, isExcluded: true }),
  );
  expect(summarizeLibrary()).toEqual([]);
  await scanRecords([{ ...records[1], path: `${ROOT}/Music/2.mp3` }]);
  expect(summarizeLibrary()).toEqual(['Mara Venn / Single: Yew']);
});

it('hides an album without paths from Library, Unrated and Search', async () => {
  const { dispatch, getAlbum, getState, store, summarizeLibrary } =
    await createEditHarness(
      createRecords(COASTLINE, [{ title: 'Oak' }, { title: 'Yew' }]),
    );
  const albumId = getAlbum('1').id;
  await dispatch(saveNote({ albumId, body: 'Mara at her best' }));
  const expectedResults = await searchLibrary(store, 'mara');

  await dispatch(setAlbumHidden({ albumId, hidden: true }));
  expect(summarizeLibrary()).toEqual([]);
  expect(selectArtistList(getState(), 'alphabetical')).toEqual([]);
  expect(selectUnratedAlbumList(getState(), 'shuffled')).toEqual([]);
  expect(await searchLibrary(store, 'mara')).toEqual(NO_RESULTS);

  await dispatch(setAlbumHidden({ albumId, hidden: false }));
  expect(summarizeLibrary()).toEqual([COASTLINE_SUMMARY]);
  expect(await searchLibrary(store, 'mara')).toEqual(expectedResults);
});
