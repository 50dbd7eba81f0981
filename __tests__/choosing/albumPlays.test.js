import { NO_ALBUM_FILTER } from '../../src/lib/albumFilter/criteria';
import { countPlayThroughs } from '../../src/lib/library/countPlayThroughs';
import { resolveAlbum } from '../../src/lib/library/overrides';
import { selectPlayThroughCount } from '../../src/store/history/selectors';
import { selectLibraryAlbums } from '../../src/store/library/listSelectors';
import { selectSortValueText } from '../../src/store/library/sortValueSelectors';
import { logListen } from '../../src/store/manualAlbums/thunks';
import { editAlbum, separateAlbum } from '../../src/store/metadata/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { START_TIME } from '../support/createTestStore';
import { findAlbum, getTables } from '../support/library';
import { editAndJoin, editRow } from '../support/writes';
import { setUpCollection } from './support/collection';

it.each([
  [[], 0],
  [[50, 0, 0, 0, 0], 0],
  [[3, 3, 3, 3, 0], 3],
  [[9, 7, 5, 4, 1], 4],
  [[2, 2, 2, 0, 0], 0],
])('counts the track plays %j as %i album plays', (counts, expectedCount) => {
  const tracks = counts.map(playCount => ({ playCount, durationSec: 200 }));

  expect(countPlayThroughs(tracks)).toBe(expectedCount);
});

it('weights tracks by duration, and skips missing and excluded ones', () => {
  expect(
    countPlayThroughs([
      { playCount: 6, durationSec: 900 },
      { playCount: 0, durationSec: 100 },
      { playCount: 0, durationSec: 900, missing: true },
      { playCount: 0, durationSec: 900, excluded: true },
    ]),
  ).toBe(6);
});

describe('when tracks change album', () => {
  let app;

  const getAlbum = title =>
    resolveAlbum(getTables(app.store), findAlbum(app.store, title).id);
  const getUnplayedTitles = () =>
    selectLibraryAlbums(app.store.getState(), 'alphabetical', {
      ...NO_ALBUM_FILTER,
      isNeverPlayed: true,
    }).map(album => album.title);
  const joinIntoDamson = albumId =>
    app.dispatch(
      editAndJoin(editAlbum, { albumId, texts: { title: 'Damson' } }),
    );

  beforeEach(async () => {
    app = await setUpCollection();
  });

  it('moves the last play with a join, and back with a separation', async () => {
    const { id, lastPlayedAt } = getAlbum('Cedar');
    await joinIntoDamson(id);
    expect(getAlbum('Damson').lastPlayedAt).toBe(lastPlayedAt);
    expect(getUnplayedTitles()).toEqual(['Elm']);

    await app.dispatch(separateAlbum(id));
    expect(getAlbum('Cedar').lastPlayedAt).toBe(lastPlayedAt);
    expect(getUnplayedTitles()).toEqual(['Damson', 'Elm']);
  });

  it('corrects a join of version 1 at the next scan', async () => {
    await joinIntoDamson(getAlbum('Cedar').id);
    const { id } = getAlbum('Damson');
    await app.dispatch(editRow('albums', id, { scanVersion: 1 }));
    await app.dispatch(editRow('albums', id, { lastPlayedAt: null }));

    // Different records miss the scan cache, as the first scan after an upgrade does.
    app.services.mediaLibrary.dropRecords(1);
    await app.dispatch(scanLibrary());

    expect(getUnplayedTitles()).toEqual(['Elm']);
  });

  it('moves the last play with a track', async () => {
    await app.dispatch(
      editRow('tracks', getAlbum('Ash').trackIds[0], {
        overrideAlbumId: getAlbum('Elm').id,
      }),
    );

    expect(getUnplayedTitles()).toEqual(['Damson']);
  });

  it('shows one count in Library and on the Album page', async () => {
    const { id, trackIds } = getAlbum('Cedar');
    await app.dispatch(editRow('tracks', trackIds[0], { playCount: 80 }));
    await app.dispatch(
      editRow('tracks', getAlbum('Damson').trackIds[0], { playCount: 2 }),
    );
    await app.dispatch(logListen({ albumId: id, dayTime: START_TIME }));
    await joinIntoDamson(id);

    const state = app.store.getState();
    expect(selectSortValueText(state, getAlbum('Damson'), 'mostPlayed')).toBe(
      '3 plays',
    );
    expect(selectPlayThroughCount(state, id)).toBe(3);
  });
});
