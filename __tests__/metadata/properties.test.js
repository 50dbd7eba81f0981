import fc from 'fast-check';
import { FieldError } from '../../src/lib/metadata/fields';
import { removeMissingTracks } from '../../src/store/library/visibilityThunks';
import { linkFiles } from '../../src/store/link/thunks';
import { selectAlbumMetadata } from '../../src/store/metadata/selectors';
import {
  editAlbum,
  editArtist,
  editTrack,
  revertAlbum,
  revertArtist,
  revertTrack,
  separateAlbum,
} from '../../src/store/metadata/thunks';
import { selectTrackNotes } from '../../src/store/notes/selectors';
import { saveNote } from '../../src/store/notes/thunks';
import { overrideAlbumScore } from '../../src/store/ratings/thunks';
import { findDanglingReferences } from '../support/integrity';
import { createEditHarness } from './support/editHarness';

const PARAMETERS = { seed: 5, numRuns: 60 };

const ALBUMS = [
  ['Mara Venn', 'Dusk', 3],
  ['Mara Venn', 'Zinc', 2],
  ['Grey Kiln', 'Dusk', 2],
  ['Oslo Kid', 'Pier', 1],
];
const SONGS = ALBUMS.flatMap(([artist, album, trackCount]) =>
  Array.from({ length: trackCount }, (_value, index) => ({
    artist,
    album,
    trackNumber: index + 1,
  })),
);

// A song keeps its duration through every rip, which identifies it to the test.
const getSongIndex = track => track.durationSec / 60 - 1;

const createRecord = (songIndex, ripSuffix = '') => ({
  ...SONGS[songIndex],
  sourceId: `${songIndex}${ripSuffix}`,
  title: `Song ${songIndex}${ripSuffix}`,
  album: SONGS[songIndex].album + ripSuffix,
  albumArtist: SONGS[songIndex].artist,
  year: 2019,
  duration: (songIndex + 1) * 60,
});

async function createModel() {
  const records = SONGS.map((_song, index) => createRecord(index));
  const app = await createEditHarness(records);
  const model = {
    ...app,
    records,
    ripCount: 0,
    trackNoteCount: 0,
    albumNoteCount: 0,
  };
  await app.rateAllTracks();
  for (const [index, { id: albumId }] of app.listAlbums().entries()) {
    await app.dispatch(
      overrideAlbumScore({ albumId, manualScore: index || null }),
    );
  }
  for (const track of listAllTracks(model)) {
    await STEPS.writeNotes(model, track);
  }
  return model;
}

const listAllTracks = model =>
  model.listAlbums().flatMap(album => model.listTracks(album.id));

function ignoreFieldError(error) {
  if (!(error instanceof FieldError)) {
    throw error;
  }
}

// Each step acts on one listed track, or on its album or artist.
const STEPS = {
  editAlbum: (model, { albumId }, { texts, choices }) =>
    model.saveEdit(editAlbum, { albumId, texts }, choices),
  editArtist: (model, { artistId }, { texts }) =>
    model.saveEdit(editArtist, { artistId, texts }),
  editTrack: (model, { id }, { texts, choices }) =>
    model
      .saveEdit(editTrack, { trackId: id, texts }, choices)
      .catch(ignoreFieldError),
  revertAlbum: (model, track) => model.dispatch(revertAlbum(track.albumId)),
  revertArtist: (model, track) => model.dispatch(revertArtist(track.artistId)),
  revertTrack: (model, track) => model.dispatch(revertTrack(track.id)),
  separateAlbum(model, track) {
    const [album] = selectAlbumMetadata(
      model.getState(),
      track.albumId,
    ).joinedAlbums;
    return album && model.dispatch(separateAlbum(album.id));
  },
  dropFile: (model, track) =>
    model.scanRecords(
      model.records.filter((_record, index) => index !== getSongIndex(track)),
    ),
  restoreBackup: model => model.restoreOwnBackup(),

  async writeNotes(model, track) {
    await model.dispatch(
      saveNote({ trackId: track.id, body: `${getSongIndex(track)}` }),
    );
    await model.dispatch(
      saveNote({ albumId: track.albumId, body: `${model.albumNoteCount++}` }),
    );
    model.trackNoteCount += 1;
  },
  ripAlbum(model, track) {
    const ripSuffix = ` rip ${++model.ripCount}`;
    model
      .listTracks(track.albumId)
      .map(getSongIndex)
      .forEach(index => {
        model.records[index] = createRecord(index, ripSuffix);
      });
    return model.scanRecords(model.records.slice());
  },
  linkAlbum(model, track, { choices }) {
    const findNewTrack = missingTrack =>
      listAllTracks(model).find(
        other =>
          !other.missing && getSongIndex(other) === getSongIndex(missingTrack),
      );
    const links = listAllTracks(model)
      .filter(other => other.missing && findNewTrack(other))
      .map(other => [other, findNewTrack(other)]);
    if (links.length === 0) {
      return null;
    }
    const albumIds = links[track.id % links.length].map(
      ({ albumId }) => albumId,
    );
    const pairs = links
      .filter(link =>
        link.every(({ albumId }, side) => albumId === albumIds[side]),
      )
      .filter(
        ([, newTrack], index, albumLinks) =>
          index === albumLinks.findIndex(link => link[1] === newTrack),
      )
      .map(([{ id: trackId }, { id: newTrackId }]) => ({
        trackId,
        newTrackId,
      }));
    return model.dispatch(
      linkFiles({
        pairs: choices.staysSeparate ? pairs.slice(0, 1) : pairs,
        manualScore: model.readAlbum(albumIds[Number(choices.usesOwnScore)])
          .score,
      }),
    );
  },
};

const REVERSIBLE_STEP_NAMES = [
  ...Array(3).fill(['editAlbum', 'editTrack']).flat(),
  'editArtist',
  'revertAlbum',
  'revertArtist',
  'revertTrack',
  'separateAlbum',
  'dropFile',
  'restoreBackup',
];

const titleArbitrary = fc.constantFrom('Dusk', 'dusk', 'Zinc', 'Pier', 'New');

const createStepsArbitrary = stepNames =>
  fc.array(
    fc.record({
      name: fc.constantFrom(...stepNames),
      trackIndex: fc.nat(20),
      texts: fc.record(
        {
          title: titleArbitrary,
          album: titleArbitrary,
          artist: fc.constantFrom(
            'Mara Venn',
            'Grey Kiln',
            'oslo kid',
            'New',
            'Various Artists',
          ),
          year: fc.constantFrom('2019', '1999'),
          genre: fc.constantFrom('Folk', ''),
          disc: fc.constantFrom('1', '2'),
          number: fc.constantFrom('1', '7'),
          kind: fc.constant('hidden'),
        },
        { requiredKeys: [] },
      ),
      choices: fc.record({
        usesOwnScore: fc.boolean(),
        staysSeparate: fc.constantFrom(false, false, true),
      }),
    }),
    { maxLength: 16, size: 'max' },
  );

function runStep(model, step) {
  const tracks = listAllTracks(model);
  return STEPS[step.name](model, tracks[step.trackIndex % tracks.length], step);
}

function expectUserDataIntact(model) {
  const tracks = listAllTracks(model);
  const ratings = tracks
    .filter(track => track.rating !== null)
    .map(track => [getSongIndex(track), track.rating]);
  const notes = tracks.flatMap(track =>
    selectTrackNotes(model.getState(), track.id).filter(
      note => note.body === `${getSongIndex(track)}`,
    ),
  );

  expect(ratings.sort()).toEqual(
    SONGS.map((_song, index) => [index, index + 1]),
  );
  expect(notes).toHaveLength(model.trackNoteCount);
  expect(
    model.listAlbums().flatMap(album => model.listAlbumNotes(album.id)),
  ).toHaveLength(model.albumNoteCount);
}

it('keeps every rating and note reachable and on its song, through edits, joins, reverts, links and scans', () =>
  fc.assert(
    fc.asyncProperty(
      createStepsArbitrary([
        ...REVERSIBLE_STEP_NAMES,
        ...Array(3).fill(['writeNotes', 'ripAlbum', 'linkAlbum']).flat(),
      ]),
      async steps => {
        const model = await createModel();
        for (const step of steps) {
          await runStep(model, step);
          expectUserDataIntact(model);
        }
        await model.restoreOwnBackup();
        expect(await model.scanRecords(model.records)).toMatchObject({
          addedCount: 0,
          missingCount: 0,
        });
        expectUserDataIntact(model);
      },
    ),
    PARAMETERS,
  ));

it('removes only the chosen missing tracks, and leaves no reference to them', () =>
  fc.assert(
    fc.asyncProperty(
      createStepsArbitrary([...REVERSIBLE_STEP_NAMES, 'ripAlbum', 'linkAlbum']),
      fc.nat(20),
      async (steps, albumIndex) => {
        const model = await createModel();
        for (const step of steps) {
          await runStep(model, step);
        }
        await model.scanRecords([]);
        const albums = model.listAlbums();
        const [{ trackIds }] = albums.splice(albumIndex % albums.length, 1);
        const describeAlbums = views =>
          views.map(album => [
            album,
            model.listTracks(album.id),
            model.listAlbumNotes(album.id),
          ]);
        const expectedAlbums = describeAlbums(albums);

        await model.dispatch(removeMissingTracks(trackIds));
        expect(describeAlbums(model.listAlbums())).toEqual(expectedAlbums);
        expect(findDanglingReferences(model.getTables())).toEqual([]);
      },
    ),
    PARAMETERS,
  ));

it('restores the original library when every edit is reverted', () => {
  const describeLibrary = model =>
    model.listAlbums().map(album => ({
      ...album,
      tracks: model.listTracks(album.id),
      notes: model.listAlbumNotes(album.id),
    }));
  const revertOrderArbitrary = fc.shuffledSubarray(
    ['revertAlbum', 'revertArtist', 'revertTrack'],
    { minLength: 3 },
  );

  return fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(REVERSIBLE_STEP_NAMES),
      revertOrderArbitrary,
      async (steps, revertStepNames) => {
        const model = await createModel();
        const expectedLibrary = describeLibrary(model);
        for (const step of steps) {
          await runStep(model, step);
        }
        await model.scanRecords(model.records);

        // A revert can uncover an album or artist with edits of its own.
        let previousTables;
        while (previousTables !== model.getTables()) {
          previousTables = model.getTables();
          for (const name of revertStepNames) {
            for (const trackIndex of SONGS.keys()) {
              await runStep(model, { name, trackIndex });
            }
          }
        }
        expect(describeLibrary(model)).toEqual(expectedLibrary);
      },
    ),
    PARAMETERS,
  );
});
