// MODEL_SEED_COUNT=500 runs more sequences.
import { createIntegerGenerator } from '../../dev/createIntegerGenerator';
import { hasTracks } from '../../src/lib/library/albumStatus';
import { FieldError } from '../../src/lib/metadata/fields';
import { getDirectory } from '../../src/lib/scan/paths';
import { getRow, getRows } from '../../src/lib/tables/table';
import { selectTrack } from '../../src/store/library/entitySelectors';
import { selectHiddenAlbums } from '../../src/store/library/visibilitySelectors';
import {
  removeMissingTracks,
  setAlbumHidden,
  setDirectoryExcluded,
} from '../../src/store/library/visibilityThunks';
import { selectUndoableLinks } from '../../src/store/link/selectors';
import {
  linkFiles,
  loadSuggestions,
  rejectSuggestion,
  undoLink,
} from '../../src/store/link/thunks';
import { selectAlbumMetadata } from '../../src/store/metadata/selectors';
import {
  editAlbum,
  editTrack,
  revertAlbum,
  revertTrack,
  separateAlbum,
} from '../../src/store/metadata/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { selectImportUndoData } from '../../src/store/ratingImport/ratingImportSlice';
import { undoImport } from '../../src/store/ratingImport/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { importText } from '../ratingImport/support/importHarness';
import { findDanglingReferences } from '../support/integrity';
import { createDevice } from './support/device';
import { createOracle } from './support/oracle';

const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 7);
// This one re-tags an album into another that the user has joined to it.
const REGRESSION_SEED = 54;
const STEP_COUNT = 150;

// Each step takes the model and one track, as `selectTrack` returns it.
const WRITE_STEPS = {
  rateTrack: ({ app, stepIndex }, { id }) =>
    app.dispatch(rateTrack({ trackId: id, rating: (stepIndex % 21) / 2 })),
  noteTrack: ({ app, stepIndex }, { id }) =>
    app.dispatch(saveNote({ trackId: id, body: `track note ${stepIndex}` })),
  noteAlbum: ({ app, stepIndex }, { albumId }) =>
    app.dispatch(saveNote({ albumId, body: `album note ${stepIndex}` })),
  overrideScore: ({ app, stepIndex }, { albumId }) =>
    app.dispatch(
      overrideAlbumScore({ albumId, manualScore: (stepIndex % 101) / 10 }),
    ),
  editTitle: ({ app, stepIndex }, { id }) =>
    app.saveEdit(editTrack, {
      trackId: id,
      texts: { title: `Edit ${stepIndex}` },
    }),
  editYear: ({ app, stepIndex }, { albumId }) =>
    app.saveEdit(
      editAlbum,
      { albumId, texts: { year: String(1850 + stepIndex) } },
      { staysSeparate: true },
    ),
  importRating: ({ app, stepIndex }, { artistName, albumTitle, title }) =>
    importText(
      app,
      `Artist,Album,Track,Rating\n${artistName},${albumTitle},${title},${(stepIndex % 20) / 2 + 0.5}/10`,
      { replacesConflicts: true },
    ),
};

/** Links `pairs`, and keeps the values of the missing music where two conflict. */
function linkPairs(app, pairs) {
  const readTrack = ({ trackId }) => selectTrack(app.getState(), trackId);
  return app.dispatch(
    linkFiles({
      pairs: pairs.map(pair => ({ ...pair, rating: readTrack(pair).rating })),
      manualScore: app.readAlbum(readTrack(pairs[0]).albumId).score,
    }),
  );
}

function changeFiles({ app, device, pickItem, getInteger }) {
  for (let count = getInteger(1, 2); count > 0; count--) {
    pickItem(Object.values(device.changes))();
  }
  return app.scanRecords(device.getFiles());
}

const LOSSLESS_STEPS = {
  changeFiles,
  async changeFilesWhileHidden(model, { albumId }) {
    await model.app.dispatch(setAlbumHidden({ albumId, hidden: true }));
    await changeFiles(model);
    for (const { id } of selectHiddenAlbums(model.app.getState())) {
      await model.app.dispatch(setAlbumHidden({ albumId: id, hidden: false }));
    }
  },
  async changeFilesWhileExcluded(model, { id }) {
    const path = getDirectory(getRow(model.app.getTables().tracks, id).path);
    await model.app.dispatch(setDirectoryExcluded({ path, isExcluded: true }));
    await changeFiles(model);
    await model.app.dispatch(setDirectoryExcluded({ path, isExcluded: false }));
  },
  revertTrack: ({ app }, { id }) => app.dispatch(revertTrack(id)),
  revertAlbum: ({ app }, { albumId }) => app.dispatch(revertAlbum(albumId)),
  joinAlbum({ app, pickItem }, { albumId }) {
    const { title, artistName: artist } = pickItem(app.listAlbums());
    return app.saveEdit(
      editAlbum,
      { albumId, texts: { title, artist } },
      { usesOwnScore: pickItem([true, false]) },
    );
  },
  separateAlbum({ app }, { albumId }) {
    const [album] = selectAlbumMetadata(app.getState(), albumId).joinedAlbums;
    return album && app.dispatch(separateAlbum(album.id));
  },
  moveTrack: ({ app, pickItem }, { id }) =>
    app
      .saveEdit(editTrack, {
        trackId: id,
        texts: { album: pickItem(app.listAlbums()).title },
      })
      .catch(error => expect(error).toBeInstanceOf(FieldError)),
  async answerSuggestion({ app, device, pickItem }) {
    const suggestion = pickItem(await app.dispatch(loadSuggestions()));
    const getRecording = id =>
      device.getRecording(getRow(app.getTables().tracks, id));
    const isCorrect = pair =>
      getRecording(pair.trackId) === getRecording(pair.newTrackId);
    return (
      suggestion &&
      (suggestion.pairs.every(isCorrect)
        ? linkPairs(app, suggestion.pairs)
        : app.dispatch(rejectSuggestion(suggestion)))
    );
  },
  async undoMistakenLink({ app, device, pickItem }) {
    const [track, newTrack] = [true, false].map(isMissing =>
      pickItem(app.getTracks().filter(row => row.missing === isMissing)),
    );
    if (track && newTrack) {
      const { linkId } = await linkPairs(app, [
        { trackId: track.id, newTrackId: newTrack.id },
      ]);
      await app.scanRecords(device.getFiles());
      await app.dispatch(undoLink(linkId));
    }
  },
  undoLink({ app, pickItem }) {
    const link = pickItem(selectUndoableLinks(app.getState()));
    return link && app.dispatch(undoLink(link.id));
  },
};

const DESTRUCTIVE_STEPS = {
  removeMissingTracks({ app }, { albumId }) {
    const tracks = app.listTracks(albumId).filter(track => track.missing);
    return (
      tracks.length < app.getTracks().length &&
      app.dispatch(removeMissingTracks(tracks.map(track => track.id)))
    );
  },
  undoImport: ({ app }) =>
    selectImportUndoData(app.getState()) && app.dispatch(undoImport()),
  async restoreBackup({ app, device, backups, pickItem }) {
    await app.restoreTables(pickItem(backups.slice(-10)));
    await app.scanRecords(device.getFiles());
  },
};

const STEPS = { ...WRITE_STEPS, ...LOSSLESS_STEPS, ...DESTRUCTIVE_STEPS };
const STEP_NAMES = [
  ...Object.keys(STEPS),
  ...Array(10).fill('changeFiles'),
  ...Array(3).fill(['rateTrack', 'answerSuggestion']).flat(),
];

it.each([...Array(SEED_COUNT).keys(), REGRESSION_SEED])(
  'keeps all user data on its recording, and can always be backed up, with seed %d',
  async seed => {
    const getInteger = createIntegerGenerator(seed);
    const pickItem = items =>
      items[getInteger(0, Math.max(0, items.length - 1))];
    const device = createDevice({ getInteger, pickItem });
    const oracle = createOracle(device.getRecording);
    [1, 2, 3].forEach(() => device.changes.add());
    const app = await createEditHarness(device.getFiles());
    const model = { app, device, getInteger, pickItem, backups: [] };

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      model.backups.push(await app.readOwnBackup());
      const name = pickItem(STEP_NAMES);
      const track = selectTrack(app.getState(), pickItem(app.getTracks()).id);
      const expectedData =
        name in DESTRUCTIVE_STEPS
          ? []
          : oracle.listIrreplaceableData(app.getTables());

      await STEPS[name]({ ...model, stepIndex }, track);

      const tables = app.getTables();
      if (name in WRITE_STEPS) {
        oracle.acceptUserData(tables);
      }
      const retainedData = oracle.listIrreplaceableData(tables);
      const step = `${stepIndex} ${name}`;
      expect({
        step,
        misplaced: oracle.findMisplacedData(tables),
        lost: expectedData.filter(value => !retainedData.includes(value)),
        dangling: findDanglingReferences(tables),
        excluded: getRows(
          tables.albums,
          album => hasTracks(album) && album.inExcludedDirectory,
        ),
      }).toEqual({ step, misplaced: [], lost: [], dangling: [], excluded: [] });
    }
  },
);
