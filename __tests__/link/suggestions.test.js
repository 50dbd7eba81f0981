import { proposePairs } from '../../src/lib/link/proposePairs';
import { setDirectoryExcluded } from '../../src/store/library/visibilityThunks';
import {
  findLinkCandidates,
  linkFiles,
  loadSuggestions,
  rejectSuggestion,
  undoRejection,
} from '../../src/store/link/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import {
  createRip,
  createUntaggedRip,
  createUsedLibrary,
  DELUXE,
  SONGS,
} from '../scan/support/rips';
import { openStore } from '../support/createTestStore';

const ORIGINAL = createRip('Phone');

async function listSuggestions(records, nextRecords) {
  const app = await createUsedLibrary(records);
  await app.scanRecords(nextRecords);
  const suggestions = await app.dispatch(loadSuggestions());
  return suggestions.map(({ isAlbum, pairs }) =>
    isAlbum ? `album of ${pairs.length}` : 'song',
  );
}

it('suggests a deluxe edition, and moves nothing until that is accepted', async () => {
  const app = await createUsedLibrary(ORIGINAL);
  const [{ tracks, ...albumData }] = app.describeUserData();
  await app.scanRecords(DELUXE);
  expect(app.getRatings(DELUXE)).toEqual(DELUXE.map(() => null));

  const [suggestion] = await app.dispatch(loadSuggestions());
  await app.dispatch(linkFiles(suggestion));

  expect(app.describeUserData()).toMatchObject([albumData]);
  expect(app.describeUserData()[0].tracks.slice(0, 3)).toEqual(tracks);
  expect(await app.dispatch(loadSuggestions())).toEqual([]);
});

it.each([
  [
    'another title at the same position',
    createRip('UK', { ...SONGS, 'Somewhere Man': 164 }),
    createRip('US', { ...SONGS, 'The Letter': 163 }),
    ['song'],
  ],
  [
    'two equally likely copies',
    ORIGINAL,
    [...createRip('Card'), ...createRip('Backup')],
    ['album of 3', 'album of 3'],
  ],
  [
    'translated tags',
    ORIGINAL,
    createRip(
      'JP',
      { 芯: 192, 極光: 286, 蝋: 179 },
      { artist: 'ビョルナ', album: '冬' },
    ),
    ['album of 3'],
  ],
  [
    'a corrected artist on a single',
    createRip('Old', { Wick: 192 }),
    createRip('New', { Wick: 192 }, { artist: 'Bjoerna' }),
    ['song'],
  ],
  [
    'a live album with the same titles',
    ORIGINAL,
    createRip(
      'Live',
      { Wick: 230, Norrsken: 340, Paraffin: 210 },
      { album: 'In Umeå' },
    ),
    [],
  ],
  [
    'an unrelated untagged directory',
    createUntaggedRip('Abbey Band/Hits', [201, 245, 188, 232, 274]),
    createUntaggedRip('Queenie/Hits', [175, 301, 222, 234, 160, 199]),
    [],
  ],
])('for %s', async (_caseName, records, nextRecords, expectedSuggestions) => {
  expect(await listSuggestions(records, nextRecords)).toEqual(
    expectedSuggestions,
  );
});

it('asks only once the missing music has a rating or note', async () => {
  const app = await createEditHarness(ORIGINAL);
  await app.scanRecords(DELUXE);
  expect(await app.dispatch(loadSuggestions())).toEqual([]);
  await app.dispatch(rateTrack({ trackId: 0, rating: 0 }));
  expect(await app.dispatch(loadSuggestions())).toHaveLength(1);
});

it('suggests no album while its directory is excluded', async () => {
  const app = await createUsedLibrary(ORIGINAL);
  await app.scanRecords(DELUXE);
  for (const isExcluded of [true, false]) {
    await app.dispatch(setDirectoryExcluded({ path: 'Deluxe', isExcluded }));
    expect(await app.dispatch(loadSuggestions())).toHaveLength(
      isExcluded ? 0 : 1,
    );
  }
});

it('proposes no pair of a song and its reprise, in a link either', async () => {
  const records = createRip('Phone', { Pepper: 122, 'Pepper (Reprise)': 118 });
  const app = await createUsedLibrary(records);
  await app.scanRecords(records.slice(1));
  const [pepper, reprise] = app.getTracks();

  expect(await app.dispatch(loadSuggestions())).toEqual([]);
  expect(
    await app.dispatch(findLinkCandidates({ trackId: pepper.id })),
  ).toEqual([]);
  expect(proposePairs([pepper], [reprise])).toEqual({});
});

it('remembers "Keep apart" through a scan, a restart and a restore, until it is undone', async () => {
  const app = await createUsedLibrary(ORIGINAL);
  await app.scanRecords(DELUXE);
  const [suggestion] = await app.dispatch(loadSuggestions());
  const rejectedLinkId = await app.dispatch(rejectSuggestion(suggestion));

  await app.restoreOwnBackup();
  await app.scanRecords(DELUXE.slice(0, -1));
  expect(await app.dispatch(loadSuggestions())).toEqual([]);
  const reopenedStore = await openStore(app.services);
  expect(await reopenedStore.dispatch(loadSuggestions())).toEqual([]);

  await reopenedStore.dispatch(undoRejection(rejectedLinkId));
  expect(await reopenedStore.dispatch(loadSuggestions())).toHaveLength(1);
});
