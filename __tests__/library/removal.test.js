import {
  previewRemoval,
  removeMissingTracks,
} from '../../src/store/library/visibilityThunks';
import { editTrack, revertTrack } from '../../src/store/metadata/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { COASTLINE } from '../scan/support/messyLibraries';
import { createRecords } from '../scan/support/scanHarness';
import { findDanglingReferences } from '../support/integrity';
import { getTableRows } from '../support/library';

const records = createRecords(COASTLINE, [
  { title: 'Oak' },
  { title: 'Yew' },
  { title: 'Ash', album: 'Extras' },
]);

/** Rates and annotates the library, after which Coastline goes missing. */
async function createHarness() {
  const harness = await createEditHarness(records);
  const albumId = harness.getAlbum('1').id;
  const trackIds = records.map(({ sourceId }) => harness.getTrack(sourceId).id);
  await harness.rateAllTracks();
  await harness.dispatch(saveNote({ albumId, body: 'Coastline' }));
  for (const [index, trackId] of trackIds.entries()) {
    await harness.dispatch(saveNote({ trackId, body: records[index].title }));
  }
  await harness.scanRecords(records.slice(2));
  const listNotes = () =>
    getTableRows(harness.store, 'notes').map(note => note.body);
  return { ...harness, albumId, trackIds, listNotes };
}

it('removes a missing track, and rescores its album', async () => {
  const { albumId, dispatch, getTables, listNotes, readAlbum, trackIds } =
    await createHarness();
  await dispatch(removeMissingTracks([trackIds[0]]));
  expect(readAlbum(albumId)).toMatchObject({
    score: 2,
    trackIds: [trackIds[1]],
  });
  expect(listNotes()).toEqual(['Coastline', 'Yew', 'Ash']);
  expect(findDanglingReferences(getTables())).toEqual([]);
});

it('removes a missing album with exactly the previewed rows', async () => {
  const {
    dispatch,
    getRatings,
    listNotes,
    restoreOwnBackup,
    scanRecords,
    store,
    trackIds,
  } = await createHarness();
  const plan = await dispatch(previewRemoval(trackIds.slice(0, 2)));
  expect(plan).toMatchObject({
    albums: { length: 1 },
    tracks: { length: 2 },
    notes: { length: 3 },
  });
  const countRows = name => getTableRows(store, name).length;
  const expectedCounts = Object.keys(plan).map(
    name => countRows(name) - plan[name].length,
  );

  await dispatch(removeMissingTracks(trackIds.slice(0, 2)));
  expect(Object.keys(plan).map(countRows)).toEqual(expectedCounts);
  await restoreOwnBackup();
  await scanRecords(records);
  expect(getRatings(records)).toEqual([null, null, 3]);
  expect(listNotes()).toEqual(['Ash']);
});

it('keeps a track that was moved off the removed album', async () => {
  const { dispatch, getTables, saveEdit, summarizeLibrary, trackIds } =
    await createHarness();
  await saveEdit(editTrack, {
    trackId: trackIds[1],
    texts: { album: 'Extras' },
  });
  await dispatch(removeMissingTracks([trackIds[0]]));
  expect(summarizeLibrary()).toEqual(['Mara Venn / Extras: Ash, Yew']);
  expect(findDanglingReferences(getTables())).toEqual([]);
});

it('keeps the source album of a moved track when it was joined to the removed album', async () => {
  const { dispatch, getTables, saveEdit, summarizeLibrary, trackIds } =
    await createHarness();
  await saveEdit(editTrack, {
    trackId: trackIds[1],
    texts: { album: 'Extras' },
  });
  await saveEdit(editTrack, {
    trackId: trackIds[0],
    texts: { album: 'Single' },
  });
  await dispatch(removeMissingTracks([trackIds[0]]));
  expect(findDanglingReferences(getTables())).toEqual([]);
  await dispatch(revertTrack(trackIds[1]));
  expect(summarizeLibrary()).toEqual([
    'Mara Venn / Coastline: Yew',
    'Mara Venn / Extras: Ash',
  ]);
});

it('removes nothing when a file returned after the preview', async () => {
  const { dispatch, getRatings, scanRecords, trackIds } = await createHarness();
  await scanRecords(records);
  await expect(
    dispatch(removeMissingTracks(trackIds.slice(0, 2))),
  ).rejects.toThrow('back on your device');
  expect(getRatings(records)).toEqual([1, 2, 3]);
});
