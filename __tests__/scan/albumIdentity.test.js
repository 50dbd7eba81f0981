import { selectAlbumNotes } from '../../src/store/notes/selectors';
import { saveNote } from '../../src/store/notes/thunks';
import {
  createAlbumRecords,
  findArtist,
  getTableRows,
} from '../support/library';
import {
  createRecords,
  createScanHarness,
  updateRecords,
} from './support/scanHarness';

const TIN = createAlbumRecords({
  album: 'Tin Orchard',
  tracks: ['Oak', 'Yew', 'Ash'],
});
const ZINC = createAlbumRecords({
  album: 'Zinc',
  tracks: [4, 5].map(trackNumber => ({
    title: `Zinc ${trackNumber}`,
    trackNumber,
  })),
});
const DUNE = createAlbumRecords({
  album: 'Dune',
  tracks: [{ title: 'Sand', trackNumber: 6 }],
});

const retitleAlbum = (records, album) => updateRecords(records, { album });

/** A harness in which each album has a note that holds its first title. */
async function createNotedHarness(...albums) {
  const harness = await createScanHarness(albums.flat());
  const { store } = harness;
  const getAlbum = ([record]) => harness.getAlbum(record.sourceId);
  for (const records of albums) {
    await store.dispatch(
      saveNote({ albumId: getAlbum(records).id, body: records[0].album }),
    );
  }
  return {
    ...harness,
    getAlbum,
    updateAlbum: (records, changes) =>
      harness.updateRow('albums', getAlbum(records).id, changes),
    getNotes: records =>
      selectAlbumNotes(store.getState(), getAlbum(records).id)
        .map(note => note.body)
        .sort(),
  };
}

describe('a re-tagged album', () => {
  it('keeps its id, overrides, note and history', async () => {
    const {
      store,
      rateAllTracks,
      updateAlbum,
      getAlbum,
      getTables,
      scanRecords,
      getNotes,
    } = await createNotedHarness(TIN);
    await rateAllTracks();
    await updateAlbum(TIN, { overrideTitle: 'Orchard', manualScore: 9.5 });
    const album = getAlbum(TIN);
    const { timelineEvents } = getTables();

    await scanRecords(retitleAlbum(TIN, 'Tin Orchard (Remaster)'));
    expect(getTableRows(store, 'albums')).toEqual([
      { ...album, title: 'Tin Orchard (Remaster)' },
    ]);
    expect(getNotes(TIN)).toEqual(['Tin Orchard']);
    expect(getTables().timelineEvents).toBe(timelineEvents);
  });

  it('follows the majority of its tracks, also when the tags are reverted', async () => {
    const { getAlbum, scanRecords, describeAlbums } =
      await createNotedHarness(TIN);
    const album = getAlbum(TIN);
    await scanRecords([TIN[0], ...retitleAlbum(TIN.slice(1), 'Brine')]);
    expect(getAlbum(TIN.slice(1))).toMatchObject({
      id: album.id,
      title: 'Brine',
    });
    await scanRecords(TIN);
    expect(getAlbum(TIN)).toEqual(album);
    expect(describeAlbums()).toHaveLength(1);
  });

  it('stays with a missing majority', async () => {
    const { scanRecords, getNotes, describeAlbums } =
      await createNotedHarness(TIN);
    await scanRecords(retitleAlbum([TIN[0]], 'Brine'));
    expect(getNotes(TIN)).toEqual([]);
    expect(describeAlbums().map(album => album.title)).toEqual([
      'Brine',
      'Tin Orchard',
    ]);
  });

  it('keeps its note and score when scans see one file change at a time', async () => {
    const { updateAlbum, scanRecords, getNotes, describeAlbums } =
      await createNotedHarness(TIN);
    await updateAlbum(TIN, { manualScore: 9.5, overrideTitle: 'Orchard' });
    for (const count of [1, 2, 3]) {
      await scanRecords([
        ...retitleAlbum(TIN.slice(0, count), 'Brine'),
        ...TIN.slice(count),
      ]);
    }
    expect(describeAlbums()).toMatchObject([
      { title: 'Orchard', manualScore: 9.5 },
    ]);
    expect(getNotes(TIN)).toEqual(['Tin Orchard']);
  });
});

it('lists a new rip with other titles beside the missing album', async () => {
  const { scanRecords, describeAlbums } = await createScanHarness(TIN);
  await scanRecords(
    createRecords({ artist: 'Mara Venn', album: 'Tin Orchard', year: 2019 }, [
      { trackNumber: 1 },
    ]),
  );
  expect(
    describeAlbums().map(album => album.tracks.map(track => track.missing)),
  ).toEqual([[true, true, true], [false]]);
});

describe('an album re-tagged into another', () => {
  it.each([
    ['larger', ZINC, TIN],
    ['smaller', TIN, ZINC],
  ])(
    'moves its note and score to a %s one, until the tags change back',
    async (_caseName, source, target) => {
      const { updateAlbum, getTables, scanRecords, describeAlbums, getNotes } =
        await createNotedHarness(source, target);
      await updateAlbum(source, { manualScore: 0 });
      const tables = getTables();

      await scanRecords([...retitleAlbum(source, target[0].album), ...target]);
      expect(describeAlbums()).toMatchObject([
        { title: target[0].album, manualScore: 0 },
      ]);
      expect(getNotes(target)).toEqual(['Tin Orchard', 'Zinc']);

      await scanRecords([...source, ...target]);
      expect(getTables()).toEqual(tables);
    },
  );

  it.each(['before', 'after'])(
    'leaves a score given to the other album %s the merge',
    async timing => {
      const { updateAlbum, getAlbum, scanRecords } = await createNotedHarness(
        TIN,
        ZINC,
      );
      await updateAlbum(ZINC, { manualScore: 4 });
      const steps = [
        () => updateAlbum(TIN, { manualScore: 8 }),
        () => scanRecords([...TIN, ...retitleAlbum(ZINC, 'Tin Orchard')]),
      ];
      for (const runStep of timing === 'before' ? steps : steps.reverse()) {
        await runStep();
      }
      await scanRecords([...TIN, ...ZINC]);
      expect([getAlbum(TIN).manualScore, getAlbum(ZINC).manualScore]).toEqual([
        8, 4,
      ]);
    },
  );

  it('undoes a chain of merges', async () => {
    const { updateAlbum, getTables, scanRecords, describeAlbums, getNotes } =
      await createNotedHarness(TIN, ZINC, DUNE);
    await updateAlbum(DUNE, { manualScore: 7 });
    const tables = getTables();
    await scanRecords([...TIN, ...retitleAlbum([...ZINC, ...DUNE], 'Zinc')]);
    await scanRecords(retitleAlbum([...TIN, ...ZINC, ...DUNE], 'Tin Orchard'));
    expect(describeAlbums()).toMatchObject([{ manualScore: 7 }]);
    expect(getNotes(TIN)).toEqual(['Dune', 'Tin Orchard', 'Zinc']);

    await scanRecords([...TIN, ...ZINC, ...DUNE]);
    expect(getTables()).toEqual(tables);
  });

  it.each(['Tin Orchard', 'Zinc'])(
    'keeps the user’s join, without a cycle, when both are tagged "%s"',
    async title => {
      const { updateAlbum, getAlbum, getTables, scanRecords, getNotes } =
        await createNotedHarness(TIN, ZINC);
      await updateAlbum(ZINC, { joinedAlbumId: getAlbum(TIN).id });
      const tables = getTables();
      await scanRecords(retitleAlbum([...TIN, ...ZINC], title));
      expect(getNotes(TIN)).toEqual(['Tin Orchard', 'Zinc']);
      await scanRecords([...TIN, ...ZINC]);
      expect(getTables()).toEqual(tables);
    },
  );
});

describe('artists', () => {
  const renameArtist = (records, artist) =>
    updateRecords(records, { artist, albumArtist: artist });

  it('keeps the id and override of a re-tagged artist', async () => {
    const { store, updateRow, scanRecords } = await createScanHarness(TIN);
    const { id } = await updateRow(
      'artists',
      findArtist(store, 'Mara Venn').id,
      { overrideName: 'Mara' },
    );
    await scanRecords(renameArtist(TIN, 'Venn, Mara'));
    expect(getTableRows(store, 'artists')).toMatchObject([
      { id, name: 'Venn, Mara', overrideName: 'Mara' },
    ]);
  });

  it('leaves a minority and its missing albums under the old name', async () => {
    const largeAlbum = createAlbumRecords({
      tracks: ['Oak', 'Yew', 'Ash', 'Elm'],
    });
    const { store, scanRecords, describeAlbums } = await createScanHarness([
      ...largeAlbum,
      ...ZINC,
      ...DUNE,
    ]);
    const { id } = findArtist(store, 'Mara Venn');
    await scanRecords([...renameArtist(largeAlbum, 'Grey Kiln'), ...ZINC]);
    expect(findArtist(store, 'Grey Kiln').id).toBe(id);
    expect(describeAlbums().map(album => album.artist)).toEqual([
      'Mara Venn',
      'Grey Kiln',
      'Mara Venn',
    ]);
  });

  it('adds a new album to an artist whose albums are all missing', async () => {
    const { store, scanRecords } = await createScanHarness(TIN);
    await scanRecords(ZINC);
    expect(getTableRows(store, 'artists')).toHaveLength(1);
  });

  it('keeps each track’s artist when an album becomes a compilation', async () => {
    const records = createRecords(
      { album: 'Harbour Nights', compilation: true },
      ['Mara Venn', 'Mara Venn', 'Grey Kiln'].map((artist, index) => ({
        artist,
        trackNumber: index + 1,
      })),
    );
    const { store, scanRecords, describeAlbums } = await createScanHarness(
      records.slice(0, 2),
    );
    const artist = findArtist(store, 'Mara Venn');
    await scanRecords(records.slice(1));
    expect(findArtist(store, 'Mara Venn')).toBe(artist);
    expect(describeAlbums()).toMatchObject([
      {
        artist: 'Various Artists',
        tracks: records.map(record => ({ artist: record.artist })),
      },
    ]);
  });
});
