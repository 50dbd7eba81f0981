import { groupItems, memoizeByValue } from '../../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../../utils/tasks';
import { getFileId } from '../../export/csvFormat';
import { isAlbumListed } from '../../library/albumStatus';
import {
  getAlbumTracks,
  getTrackNumber,
  resolveAlbum,
  resolveArtist,
} from '../../library/overrides';
import { getRow, getRows } from '../../tables/table';
import { createKeyFunctions, createTitleKey, loosenKey } from './matchKeys';

export const removeDuplicates = items =>
  items.length < 2 ? items : Array.from(new Set(items));

export function addByKeys(rowsByKey, row, keys) {
  removeDuplicates(keys).forEach(key => {
    if (!rowsByKey.has(key)) {
      rowsByKey.set(key, []);
    }
    rowsByKey.get(key).push(row);
  });
}

export const listTitles = ({ title, overrideTitle, importedTitle }) =>
  [title, overrideTitle, importedTitle !== title && importedTitle].filter(
    Boolean,
  );

/** A task that returns the lookups by artist and by album that all title keys share. */
function* createCreditIndex(tables) {
  const keyFunctions = createKeyFunctions();
  const { getArtistKey } = keyFunctions;
  const getNames = memoizeByValue(artistId =>
    [getRow(tables.artists, artistId), resolveArtist(tables, artistId)]
      .flatMap(artist => [artist?.name, artist?.overrideName])
      .filter(Boolean),
  );
  /** The source, edited and imported names of the artist of the track or album `row` itself. */
  const listArtistNames = ({ artistId, overrideArtistId, importedArtist }) =>
    overrideArtistId === null && !importedArtist
      ? getNames(artistId)
      : getNames(artistId).concat(
          getNames(overrideArtistId),
          importedArtist ?? [],
        );

  const tracks = getRows(tables.tracks);
  const sourceTracksByAlbumId = yield* groupInBatches(
    tracks,
    track => track.albumId,
  );
  function* indexByArtist(rows) {
    const rowsByKey = new Map();
    yield* forEachInBatches(rows, row => {
      if ((row.overrideArtistId ?? row.artistId) !== null) {
        addByKeys(rowsByKey, row, listArtistNames(row).map(getArtistKey));
      }
    });
    return artistKey => rowsByKey.get(artistKey) ?? [];
  }
  const getCreditedAlbums = yield* indexByArtist(getRows(tables.albums));
  const getCreditedTracks = yield* indexByArtist(tracks);

  const listTracks = album =>
    removeDuplicates(
      getAlbumTracks(tables, album).concat(
        sourceTracksByAlbumId.get(album.id) ?? [],
      ),
    );

  let tracksByFileId = null;
  return {
    ...keyFunctions,
    listArtistNames,
    listTracks,
    listArtistTracks: artistKey =>
      getCreditedAlbums(artistKey)
        .flatMap(listTracks)
        .concat(getCreditedTracks(artistKey)),
    hasArtist: (row, { artists }) =>
      listArtistNames(row).some(name =>
        artists.some(artist => getArtistKey(artist) === getArtistKey(name)),
      ),
    findFileTracks({ fileId }) {
      tracksByFileId ??= groupItems(tracks, getFileId);
      return tracksByFileId.get(fileId) ?? [];
    },
  };
}

/** A task that returns the lookups by title, on keys that `mapKey` has converted. */
function* createTitleIndex(tables, credits, mapKey) {
  const { getArtistKey, hasArtist, listTracks, listArtistTracks } = credits;
  const getAlbumKey = memoizeByValue(title =>
    mapKey(credits.getAlbumKey(title)),
  );
  const getTrackKey = title => mapKey(createTitleKey(title));

  const albumsByKey = new Map();
  yield* forEachInBatches(getRows(tables.albums), album =>
    addByKeys(albumsByKey, album, listTitles(album).map(getAlbumKey)),
  );
  const getTitledAlbums = entry =>
    albumsByKey.get(getAlbumKey(entry.album)) ?? [];

  function createTrackLookup(getTracks) {
    const getTracksByKey = memoizeByValue(owner => {
      const tracksByKey = new Map();
      getTracks(owner).forEach(track =>
        addByKeys(tracksByKey, track, listTitles(track).map(getTrackKey)),
      );
      return tracksByKey;
    });
    return (owner, title) =>
      getTracksByKey(owner).get(getTrackKey(title)) ?? [];
  }
  const findAlbumTracks = createTrackLookup(listTracks);
  const findArtistTracks = createTrackLookup(listArtistTracks);

  // A column of numbers can also hold a title such as "22".
  const findNumberedTracks = (album, number) =>
    listTracks(album)
      .filter(track => getTrackNumber(track) === number)
      .concat(findAlbumTracks(album, String(number)));

  const findAlbums = entry =>
    removeDuplicates(
      getTitledAlbums(entry)
        .filter(album => hasArtist(album, entry))
        .map(album => resolveAlbum(tables, album.id))
        .filter(isAlbumListed),
    );

  /** The tracks with the entry's artist and title, on any album. */
  const findSongs = ({ artists, title }) =>
    removeDuplicates(
      artists.flatMap(name => findArtistTracks(getArtistKey(name), title)),
    );

  function findTracks(entry) {
    if (entry.album === '') {
      return findSongs(entry);
    }
    const tracks = getTitledAlbums(entry).flatMap(album =>
      (entry.title === ''
        ? findNumberedTracks(album, entry.number)
        : findAlbumTracks(album, entry.title)
      ).filter(track => hasArtist(album, entry) || hasArtist(track, entry)),
    );
    return removeDuplicates(tracks);
  }

  return { getTitledAlbums, findAlbums, findSongs, findTracks };
}

/**
 * A task that returns lookups of an entry's names among source and edited names. Those
 * of `loose` also ignore a title's edition and punctuation.
 */
export function* createLibraryIndex(tables) {
  const credits = yield* createCreditIndex(tables);
  const exact = yield* createTitleIndex(tables, credits, key => key);
  return {
    ...credits,
    exact,
    loose: yield* createTitleIndex(tables, credits, loosenKey),
    hasAlbumTitle: (album, entry) =>
      exact.getTitledAlbums(entry).includes(album),
    hasTrackTitle: (track, entry) =>
      createTitleKey(track.title) === createTitleKey(entry.title),
  };
}
