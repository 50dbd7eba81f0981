// The fixture is a backup of REGROUPED_RECORDS under the grouping rules of version 1.
import { createFakeFile } from '../../dev/createFakeFile';
import { readBackup } from '../../src/lib/backup/backupFile';
import { getTrackAlbum } from '../../src/lib/library/overrides';
import { createSortKey } from '../../src/lib/text';
import { setDirectoryExcluded } from '../../src/store/library/visibilityThunks';
import { loadSuggestions } from '../../src/store/link/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { findDanglingReferences } from '../support/integrity';
import { findArtist } from '../support/library';
import backup from './fixtures/version1Groups.json';
import { REGROUPED_RECORDS } from './support/messyLibraries';
import { updateRecords } from './support/scanHarness';

const ADDED_RECORD = { sourceId: 'new', artist: 'Björna', album: 'Fjäll' };

async function restoreFixture() {
  const harness = await createEditHarness([]);
  const file = createFakeFile({ bytes: Buffer.from(JSON.stringify(backup)) });
  await harness.restoreTables((await readBackup(file)).tables);
  return harness;
}

describe.each([
  ['the first scan', [REGROUPED_RECORDS]],
  ['a further scan', [REGROUPED_RECORDS, [...REGROUPED_RECORDS, ADDED_RECORD]]],
])('after %s', (_name, scans) => {
  let harness;
  beforeAll(async () => {
    harness = await restoreFixture();
    for (const records of scans) {
      await harness.scanRecords(records);
    }
  });

  function describeAlbumOf(sourceId) {
    const { id } = getTrackAlbum(
      harness.getTables(),
      harness.getTrack(sourceId),
    );
    return { ...harness.readAlbum(id), notes: harness.listAlbumNotes(id) };
  }

  it('keeps each rating and track edit on its file', () => {
    expect(
      harness.getTracks().slice(0, REGROUPED_RECORDS.length),
    ).toMatchObject(
      backup.tables.tracks.map(({ sourceId, rating, overrideTitle }) => ({
        sourceId,
        rating,
        overrideTitle,
        missing: false,
      })),
    );
    expect(findDanglingReferences(harness.getTables())).toEqual([]);
  });

  it('gives a merged album the notes, override and edits of its parts', () => {
    expect(describeAlbumOf('Box/Quartets/1.flac')).toMatchObject({
      title: 'The Box',
      artistName: 'Various Artists',
      year: 1990,
      score: 8,
      trackIds: { length: 4 },
      notes: ['Quartets', 'Symphonies'],
    });
  });

  it('keeps albums with different overrides apart', () => {
    expect(describeAlbumOf('Mara Venn/Now 42/song.mp3').score).toBe(7);
    expect(describeAlbumOf('Grey Kiln/Now 42/song.mp3').score).toBe(3);
  });

  it('gives each part of a split album its edits, and one the note and override', () => {
    const parts = ['mp3', 'flac'].map(extension =>
      describeAlbumOf(`Music/Coastline/Oak.${extension}`),
    );
    expect(parts).toMatchObject([
      { title: 'Twin Peaks', format: 'MP3' },
      { title: 'Twin Peaks', format: 'FLAC' },
    ]);
    expect(parts.filter(album => album.isOverridden)).toMatchObject([
      { score: 9, notes: ['Twins'] },
    ]);
  });

  it('keeps the values of Unknown Album off the album that one of its files joins', () => {
    expect(describeAlbumOf('Music/2019 Coast/03 Lighthouse.mp3')).toMatchObject(
      {
        title: 'Coastline',
        artistName: 'Mara Venn',
        isOverridden: false,
        notes: [],
      },
    );
    expect(describeAlbumOf('Music/Demos/Track 01.mp3')).toMatchObject({
      title: 'Demos',
      artistName: 'My Band',
      score: 5,
      notes: ['Untagged'],
    });
  });
});

it('suggests links for newly tagged files unless their own directory is excluded', async () => {
  const { dispatch, scanRecords } = await restoreFixture();
  await scanRecords(
    updateRecords(
      REGROUPED_RECORDS,
      ({ path }) =>
        path === 'Music/2019 Coast/03 Lighthouse.mp3' && {
          artist: 'My Band',
          album: 'Rehearsal',
          title: 'Slow Ferry',
        },
    ),
  );
  async function listSuggestionsWithout(path) {
    await dispatch(setDirectoryExcluded({ path, isExcluded: true }));
    return dispatch(loadSuggestions());
  }

  expect(await dispatch(loadSuggestions())).toHaveLength(1);
  expect(await listSuggestionsWithout('Music/Demos')).toHaveLength(1);
  expect(await listSuggestionsWithout('Music/2019 Coast')).toEqual([]);
});

it('renews the sort keys that version 1 stored', async () => {
  const records = [{ sourceId: '1', artist: 'Йод' }];
  const { getAlbum, scanRecords, store, updateRow } =
    await createEditHarness(records);
  await updateRow('artists', findArtist(store, 'Йод').id, { sortKey: 'иод' });
  await updateRow('albums', getAlbum('1').id, { scanVersion: 1 });
  await scanRecords([...records, ADDED_RECORD]);
  expect(findArtist(store, 'Йод').sortKey).toBe(createSortKey('Йод'));
});
