import { NO_FILTERS } from '../../src/lib/rankings/filters';
import {
  selectArtistAppearances,
  selectCreditedTitles,
  selectMainArtistId,
} from '../../src/store/library/artistSelectors';
import { editAlbum } from '../../src/store/metadata/thunks';
import { selectPerformerOptions } from '../../src/store/rankings/compareSelectors';
import { selectRanking } from '../../src/store/rankings/selectors';
import { createScanHarness } from '../scan/support/scanHarness';
import {
  createAlbumRecords,
  findAlbum,
  findArtist,
  findTrack,
} from '../support/library';

const records = [
  { tracks: ['Oak', { title: 'Duet', artist: 'Mara Venn feat. Salt & Wire' }] },
  { artist: 'Salt & Wire', album: 'Brine', year: 2001, tracks: ['Buoy'] },
  {
    artist: 'Various Artists',
    album: 'Harbour',
    year: 2011,
    tracks: [
      { title: 'Pier', artist: 'Salt & Wire' },
      { title: 'Gull', artist: 'Oslo Kid' },
    ],
  },
].flatMap(album => createAlbumRecords(album));

async function createHarness() {
  const { store, rateAllTracks } = await createScanHarness(records);
  await rateAllTracks();
  const getArtistId = name => findArtist(store, name).id;
  return {
    store,
    getArtistId,
    listAppearances: name =>
      selectArtistAppearances(store.getState(), getArtistId(name)).map(
        ({ id, title }) =>
          `${title}: ${selectCreditedTitles(store.getState(), id, getArtistId(name))}`,
      ),
    listRankedTitles: name =>
      selectRanking(store.getState(), 'track', {
        ...NO_FILTERS,
        artistId: getArtistId(name),
      }).map(track => track.title),
  };
}

it('lists guest and compilation tracks, but not the own albums of an artist', async () => {
  const { listAppearances } = await createHarness();
  expect(listAppearances('Salt & Wire')).toEqual([
    'Harbour: Pier',
    'Tin Orchard: Duet',
  ]);
  expect(listAppearances('Mara Venn')).toEqual([]);
});

it('ranks the songs of an artist without albums', async () => {
  const { listRankedTitles, store } = await createHarness();
  expect(
    selectPerformerOptions(store.getState()).map(({ name }) => name),
  ).toEqual(['Mara Venn', 'Oslo Kid', 'Salt & Wire', 'Various Artists']);
  expect(listRankedTitles('Oslo Kid')).toEqual(['Gull']);
  expect(listRankedTitles('Salt & Wire')).toEqual(['Pier', 'Buoy', 'Duet']);
});

it('follows an album that is given to Various Artists', async () => {
  const { listAppearances, listRankedTitles, store } = await createHarness();
  await store.dispatch(
    editAlbum({
      albumId: findAlbum(store, 'Brine').id,
      texts: { artist: 'Various Artists' },
    }),
  );
  expect(listAppearances('Salt & Wire')).toContain('Brine: Buoy');
  expect(listRankedTitles('Salt & Wire')).toContain('Buoy');
});

it.each([
  ['Gull', 'Oslo Kid'],
  ['Duet', 'Mara Venn'],
])('leads from %s to %s', async (title, name) => {
  const { getArtistId, store } = await createHarness();
  expect(selectMainArtistId(store.getState(), findTrack(store, title).id)).toBe(
    getArtistId(name),
  );
});
