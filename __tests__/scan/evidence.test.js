import { areSimilarTitles } from '../../src/lib/tags/titles';
import { foldText } from '../../src/lib/text';
import { loadSuggestions } from '../../src/store/link/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { playAlbum } from '../../src/store/playback/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { createPlaybackDriver } from '../support/playback';
import { getRatingsAfterScan } from './support/matching';
import {
  createRip,
  createUntaggedRip,
  createUsedLibrary,
  SONGS,
} from './support/rips';
import { NO_CHANGES, updateRecords } from './support/scanHarness';

const ORIGINAL = createRip('Phone');
const COPY = createRip('Card');

const listNulls = records => records.map(() => null);

async function expectEverythingKept(records, ...laterScans) {
  const app = await createUsedLibrary(records);
  const expectedData = app.describeUserData();
  for (const nextRecords of laterScans) {
    await app.scanRecords(nextRecords);
  }
  expect(app.describeUserData()).toEqual(expectedData);
  await app.restoreOwnBackup();
}

describe('a different recording inherits no user data', () => {
  it.each([234, 232])(
    'from an untagged directory of the same name whose fourth track has %d s',
    async durationSec => {
      const app = await createUsedLibrary(
        createUntaggedRip(
          'Abbey Band/Greatest Hits',
          [201, 245, 188, 232, 274],
        ),
      );
      await app.scanRecords(
        createUntaggedRip('Queenie/Greatest Hits', [
          175,
          301,
          222,
          durationSec,
          160,
          199,
        ]),
      );
      expect(app.listAlbums()).toMatchObject([
        { missingTrackCount: 5, missing: true, ratedTrackCount: 5 },
        { missingTrackCount: 0, includedTrackCount: 6, score: null },
      ]);
    },
  );

  it('from the same position on another edition', async () => {
    const first = createRip('UK', { ...SONGS, 'Somewhere Man': 164 });
    const second = createRip('US', { ...SONGS, 'The Letter': 163 });
    const app = await createUsedLibrary(first);
    await app.scanRecords(second);
    expect(app.getRatings(second)).toEqual([1, 2, 3, null]);
    await app.scanRecords([...second, first[3]]);
    expect(app.getRatings([second[3], first[3]])).toEqual([null, 4]);
  });

  it.each([373, 217])(
    'when another artist’s song of %d s overwrites a download',
    async duration => {
      const ache = { sourceId: '1', title: 'Ache', path: 'Download/Ache.mp3' };
      const app = await createUsedLibrary([
        { ...ache, artist: 'Mara Venn', duration: 216 },
      ]);
      expect(
        await app.scanRecords([{ ...ache, artist: 'Grey Kiln', duration }]),
      ).toEqual({ ...NO_CHANGES, addedCount: 1, missingCount: 1 });
    },
  );

  it('when other audio arrives under the same tags and path', async () => {
    const app = await createUsedLibrary(ORIGINAL);
    const records = ORIGINAL.with(0, { ...ORIGINAL[0], duration: 500 });
    await app.scanRecords(records);
    expect(app.getRatings(records)).toEqual([null, 2, 3]);
    expect(await app.dispatch(loadSuggestions())).toMatchObject([
      { pairs: [{ trackId: 0, hasSamePath: true }] },
    ]);
  });

  it.each([
    ['added in the same scan', false, ''],
    ['scanned before', true, ''],
    ['with the album that MediaStore reports', false, 'Audio'],
  ])(
    'from an untagged file of the same name in another directory, %s',
    async (_caseName, isScannedBefore, album) => {
      const createBook = (directory, durationsByTitle) =>
        createRip(`${directory}/Audio`, durationsByTitle, {
          artist: '',
          album,
        });
      const first = createBook('Dune', { 'Chapter 1': 601, 'Chapter 2': 700 });
      const second = createBook('Emma', { 'Chapter 1': 602, 'Chapter 2': 500 });
      const app = await createUsedLibrary(first);
      if (isScannedBefore) {
        await app.scanRecords([...first, ...second]);
      }
      await app.scanRecords(second);
      expect(app.listAlbums()).toMatchObject([
        { missingTrackCount: 2, score: 9.5 },
        { missingTrackCount: 0, score: null },
      ]);
    },
  );

  it('from an album row that its own songs have left', async () => {
    const vespers = createRip('Vespers', SONGS, { album: 'Vespers' });
    const unrelatedRecords = updateRecords(
      createRip('Strays', { Ebb: 150, Flow: 170 }, { album: 'Low Tide' }),
      ({ trackNumber }) => ({ trackNumber: trackNumber + 3 }),
    );
    const lowTide = createRip(
      'Low Tide',
      { Kelp: 310, Reef: 330 },
      { album: 'Low Tide' },
    );
    const app = await createUsedLibrary(unrelatedRecords);
    const retagged = [
      ...vespers,
      ...updateRecords(unrelatedRecords, { album: 'Vespers' }),
    ];
    await app.scanRecords([...vespers, ...unrelatedRecords]);
    await app.scanRecords(retagged);
    await app.scanRecords([...retagged, ...lowTide]);
    expect(
      app
        .listAlbums()
        .map(({ id, title, score }) => [title, score, app.listAlbumNotes(id)]),
    ).toEqual([
      ['Low Tide', null, []],
      ['Vespers', 9.5, ['On the album']],
    ]);
  });

  it('from a compilation of the same name that shares one song', async () => {
    const app = await createUsedLibrary(ORIGINAL);
    await app.scanRecords(
      createRip('Later', { Wick: SONGS.Wick, Kelp: 310, Reef: 330 }),
    );
    expect(app.listAlbums()).toMatchObject([
      { missing: true, score: 9.5 },
      { missingTrackCount: 0, isOverridden: false },
    ]);
  });

  it.each([
    ['three durations', [201, 245, 188], [202, 244, 188]],
    ['four equal lengths', [30, 30, 30, 30], [30, 30, 30, 30]],
  ])('when only %s agree', async (_caseName, durations, nextDurations) => {
    const nextRecords = createUntaggedRip('Second', nextDurations);
    expect(
      await getRatingsAfterScan(
        createUntaggedRip('First', durations),
        nextRecords,
      ),
    ).toEqual(listNulls(nextRecords));
  });

  it('when two files are equally likely', async () => {
    const copies = [...COPY, ...createRip('Backup')];
    expect(await getRatingsAfterScan(ORIGINAL, copies)).toEqual(
      listNulls(copies),
    );
  });
});

it.each([217, 201.3])(
  'keeps ratings with the audio when files of 200 s and %d s swap titles and names',
  async duration => {
    const records = createRip('Phone', { Oak: 200, Yew: duration });
    const swappedRecords = updateRecords(records, (_record, index) => ({
      title: records[1 - index].title,
      path: records[1 - index].path,
    }));
    expect(await getRatingsAfterScan(records, swappedRecords)).toEqual([1, 2]);
  },
);

describe('all user data is preserved', () => {
  it.each([
    ['Salt and Wire', 'Salt & Wire'],
    ['Compas', 'Compass'],
  ])(
    'when "%s" becomes "%s" with new paths and ids',
    async (title, newTitle) => {
      await expectEverythingKept(
        createRip('Phone', SONGS, { album: title }),
        createRip('Card', SONGS, { album: newTitle }),
      );
      await expectEverythingKept(
        createRip('Phone', { [title]: 200 }),
        createRip('Card', { [newTitle]: 201 }),
      );
    },
  );

  it('when an untagged rip is tagged and renamed with new ids', () =>
    expectEverythingKept(
      createUntaggedRip('Rip', [...Object.values(SONGS), 164]),
      createRip('Card', { ...SONGS, Halo: 164 }),
    ));

  const rip = createRip('Phone', { ...SONGS, Halo: 164, Moth: 220 });
  const longerRip = createRip('Card', { ...SONGS, Halo: 167, Moth: 223 });

  it('when a re-rip has two tracks 3 s longer', () =>
    expectEverythingKept(rip, longerRip));

  it.each([
    ['a copy', ORIGINAL, COPY],
    ['a re-rip', rip, longerRip],
    [
      'an untagged copy',
      createUntaggedRip('Rip', [201, 245]),
      createUntaggedRip('Rip copy', [201, 245]),
    ],
  ])(
    'when %s is scanned before the original is deleted',
    (_caseName, records, copy) =>
      expectEverythingKept(records, [...records, ...copy], copy),
  );

  it('when untagged files with real titles move to another directory', () =>
    expectEverythingKept(
      ...['Inbox', 'Demos'].map(directory =>
        createRip(directory, { Wick: SONGS.Wick }, { artist: '', album: '' }),
      ),
    ));

  it('when a scan sees a file while it is being copied again', () =>
    expectEverythingKept(
      ORIGINAL,
      ORIGINAL.with(0, { ...ORIGINAL[0], duration: 31 }),
      ORIGINAL,
    ));

  it('when the copy is deleted instead', () =>
    expectEverythingKept(ORIGINAL, [...ORIGINAL, ...COPY], ORIGINAL));
});

describe('taking over a copy', () => {
  it.each([
    ['rating', ({ id }) => rateTrack({ trackId: id, rating: 7 }), [7, 2, 3]],
    ['note', ({ id }) => saveNote({ trackId: id, body: 'Own' }), [null, 2, 3]],
    [
      'album override',
      ({ albumId }) => overrideAlbumScore({ albumId, manualScore: 4 }),
      [null, null, null],
    ],
  ])(
    'leaves a copy with its own %s',
    async (_caseName, createAction, expectedRatings) => {
      const app = await createUsedLibrary(ORIGINAL);
      await app.scanRecords([...ORIGINAL, ...COPY]);
      await app.dispatch(createAction(app.getTrack(COPY[0].sourceId)));
      await app.scanRecords(COPY);
      expect(app.getRatings(COPY)).toEqual(expectedRatings);
      expect(app.getTracks()[0]).toMatchObject({ missing: true, rating: 1 });
    },
  );

  it('leaves another movement of the same title and length', async () => {
    const records = updateRecords(ORIGINAL, {
      title: 'Allegro',
      duration: 200,
    });
    const app = await createEditHarness(records.slice(0, 2));
    await app.dispatch(rateTrack({ trackId: 0, rating: 9 }));
    await app.scanRecords([records[1]]);
    expect(app.getRatings([records[1]])).toEqual([null]);
  });

  it('continues playing the copy', async () => {
    const app = await createUsedLibrary(ORIGINAL);
    await app.scanRecords([...ORIGINAL, ...COPY]);
    const player = await createPlaybackDriver(app);
    await player.dispatch(
      playAlbum({ albumId: app.getAlbum(COPY[0].sourceId).id }),
    );
    await player.dispatch(() => app.scanRecords(COPY));
    player.expectPlayback('Wick', 'playing');
  });
});

describe('tracks stored without durationMs', () => {
  async function createUpgradedLibrary(records) {
    const app = await createUsedLibrary(records);
    for (const { id } of app.getTracks()) {
      await app.updateRow('tracks', id, { durationMs: 0 });
    }
    return app;
  }

  it('get it from the next scan', async () => {
    const app = await createUpgradedLibrary(ORIGINAL);
    expect(await app.scanRecords(ORIGINAL.toReversed())).toEqual(NO_CHANGES);
    expect(app.getTracks()[0].durationMs).toBe(192_417);
  });

  it.each([217, 201.3])(
    'transfer no user data to other audio when files of 200 s and %d s swap tags and names',
    async duration => {
      const records = createRip('Phone', { Oak: 200, Yew: duration });
      const app = await createUpgradedLibrary(records);
      const swappedRecords = updateRecords(records, (record, index) => ({
        ...records[1 - index],
        sourceId: record.sourceId,
        duration: record.duration,
      }));
      await app.scanRecords(swappedRecords);
      expect(app.getRatings(swappedRecords)).toEqual([null, null]);
      expect(await app.dispatch(loadSuggestions())).not.toEqual([]);
    },
  );

  it('need their title as well as equal seconds', async () => {
    const app = await createUpgradedLibrary(ORIGINAL);
    const records = [
      { ...ORIGINAL[0], title: 'Pylons' },
      { ...ORIGINAL[1], artist: 'Grey Kiln', album: 'Brine' },
    ];
    await app.scanRecords(records);
    expect(app.getRatings(records)).toEqual([null, 2]);
  });
});

it.each([
  ['Glas Road', 'Glass Road', true],
  ['Glass Raod', 'Glass Road', true],
  ['Dont Go', 'Don’t Go!', true],
  ['Light House', 'Lighthouse', true],
  ['03 Lighthouse', 'Lighthouse', true],
  ['03 - Lighthouse', 'Lighthouse', true],
  ['Ash', 'Ash - 2011 Remaster', true],
  ['Ash', 'Ash (feat. Oslo Kid)', true],
  ['Ash', 'Ash (Live)', false],
  ['Pepper', 'Pepper (Reprise)', false],
  ['Night', 'Light', false],
  ['Part VIII', 'Part VII', false],
  ['Study 1 12', 'Study 112', false],
  ['Prelude in C', 'Prelude in D', false],
  ['7 Days', '9 Days', false],
  ['Track 01', 'Track 01', false],
  ['!!!', '???', false],
])('finds "%s" and "%s" similar: %p', (left, right, isSimilar) => {
  const keys = [left, right].map(foldText);
  expect(areSimilarTitles(...keys)).toBe(isSimilar);
  expect(areSimilarTitles(...keys.reverse())).toBe(isSimilar);
});
