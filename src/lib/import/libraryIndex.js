import { groupItems, memoizeByValue } from '../../utils/collections';
import {
  forEachInBatches,
  groupInBatches,
  scaleProgress,
} from '../../utils/tasks';
import { getFileId } from '../export/csvFormat';
import { hasTracks } from '../library/albumStatus';
import {
  getAlbumTracks,
  resolveAlbum,
  resolveArtist,
} from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import {
  createAlbumMatchKey,
  createArtistMatchKey,
  createMatchKey,
} from '../tags/names';

// Catalogues and tags disagree on "&" and on an artist's article.
const replaceAmpersands = key => key.replace(/ & /g, ' and ');
const removeArticle = key => key.replace(/^the |, the$/, '');

const createTitleKey = title => replaceAmpersands(createMatchKey(title));

const removeDuplicates = items =>
  items.length < 2 ? items : Array.from(new Set(items));

function addByTitles(rowsByKey, row, createKey) {
  [row.title, row.overrideTitle].forEach(title => {
    if (title !== null) {
      const key = createKey(title);
      if (!rowsByKey.has(key)) {
        rowsByKey.set(key, []);
      }
      rowsByKey.get(key).push(row);
    }
  });
}

/** A task that returns lookups of an entry's names among source and edited names. */
export function* createLibraryIndex(tables) {
  const createAlbumKey = memoizeByValue(title =>
    replaceAmpersands(createAlbumMatchKey(title)),
  );
  const createArtistKey = memoizeByValue(name =>
    removeArticle(replaceAmpersands(createArtistMatchKey(name))),
  );

  const albumsByKey = new Map();
  yield* scaleProgress(
    forEachInBatches(getRows(tables.albums), album =>
      addByTitles(albumsByKey, album, createAlbumKey),
    ),
    0,
    0.7,
  );
  const sourceTracksByAlbumId = yield* scaleProgress(
    groupInBatches(getRows(tables.tracks), track => track.albumId),
    0.7,
    1,
  );

  const getSourceTracks = album => sourceTracksByAlbumId.get(album.id) ?? [];
  const getTitledAlbums = entry =>
    albumsByKey.get(createAlbumKey(entry.album)) ?? [];

  const getTracksByKey = memoizeByValue(album => {
    const tracksByKey = new Map();
    new Set(
      getAlbumTracks(tables, album).concat(getSourceTracks(album)),
    ).forEach(track => addByTitles(tracksByKey, track, createTitleKey));
    return tracksByKey;
  });

  const getArtistKeys = memoizeByValue(artistId =>
    [getRow(tables.artists, artistId), resolveArtist(tables, artistId)]
      .flatMap(artist => [artist?.name, artist?.overrideName])
      .filter(Boolean)
      .map(createArtistKey),
  );

  /** Whether the track or album `row` itself is credited to `name`. */
  function isCreditedTo(row, name) {
    const key = createArtistKey(name);
    return (
      getArtistKeys(row.artistId).includes(key) ||
      getArtistKeys(row.overrideArtistId).includes(key)
    );
  }

  const hasArtist = (row, entry) =>
    entry.artists.some(name => isCreditedTo(row, name));

  const findAlbums = entry =>
    removeDuplicates(
      getTitledAlbums(entry)
        .filter(album => hasArtist(album, entry))
        .map(album => resolveAlbum(tables, album.id))
        .filter(hasTracks),
    );

  function findTracks(entry) {
    const titleKey = createTitleKey(entry.title);
    const tracks = [];
    getTitledAlbums(entry).forEach(album =>
      getTracksByKey(album)
        .get(titleKey)
        ?.forEach(track => {
          if (hasArtist(album, entry) || hasArtist(track, entry)) {
            tracks.push(track);
          }
        }),
    );
    return removeDuplicates(tracks);
  }

  let tracksByFileId = null;
  function findFileTracks({ fileId }) {
    tracksByFileId ??= groupItems(getRows(tables.tracks), getFileId);
    return tracksByFileId.get(fileId) ?? [];
  }

  return {
    findAlbums,
    findTracks,
    findFileTracks,
    hasArtist,
    hasAlbumTitle: (album, entry) => getTitledAlbums(entry).includes(album),
    hasTrackTitle: (track, entry) =>
      createTitleKey(track.title) === createTitleKey(entry.title),
  };
}
