// A suggestion proposes a link between playable tracks and missing ones with user data.
// Suggestions are derived from the tables; only links and rejections are stored.
import { isAlbumMissing } from '../library/albumStatus';
import {
  createPathMatcher,
  getExcludedPaths,
} from '../library/excludedDirectories';
import { getAlbumTracks, resolveAlbum } from '../library/overrides';
import { suggestManualAlbums } from '../manualAlbums/suggestAlbums';
import { diffTables, getRow, getRows, getRowsInBatches } from '../tables/table';
import { compareAlbums, getSuggestionId } from './compareAlbums';
import { createSimilarAlbumFinder } from './similarAlbums';

// A write that changes none of these, such as a rating or a play, keeps the cache valid.
const COMPARED_FIELDS = {
  artists: ['joinedArtistId'],
  albums: [
    'trackIds',
    'sortKey',
    'artistId',
    'overrideArtistId',
    'hidden',
    'inExcludedDirectory',
  ],
  tracks: ['missing', 'sortKey', 'path', 'durationMs', 'disc', 'number'],
  excludedDirectories: ['path'],
};

const hasSameMusic = (oldTables, newTables) =>
  Object.entries(COMPARED_FIELDS).every(([tableName, fields]) =>
    diffTables(oldTables[tableName], newTables[tableName]).every(
      ({ oldRow, newRow }) =>
        fields.every(field => oldRow?.[field] === newRow?.[field]),
    ),
  );

function createUserDataDetector(tables) {
  const notes = getRows(tables.notes);
  const notedTrackIds = new Set(notes.map(note => note.trackId));
  const notedAlbums = new Set(
    notes.map(note => resolveAlbum(tables, note.albumId)),
  );
  return {
    hasTrackData: trackId =>
      getRow(tables.tracks, trackId).rating !== null ||
      notedTrackIds.has(trackId),
    hasAlbumData: album =>
      isAlbumMissing(album) &&
      (album.manualScore !== null || notedAlbums.has(album)),
  };
}

/** Drops each track suggestion whose track is part of an album suggestion. */
function omitCoveredSongs(suggestions) {
  const coveredIds = new Set(
    suggestions
      .filter(({ isAlbum }) => isAlbum)
      .flatMap(({ pairs }) => pairs.map(pair => pair.trackId)),
  );
  return suggestions.filter(
    ({ isAlbum, pairs }) => isAlbum || !coveredIds.has(pairs[0].trackId),
  );
}

/**
 * A task that returns `{ tables, suggestions, cache }`, with the unanswered results of
 * `compareAlbums` that would transfer a rating, note or override. `previousResult`
 * is that of an earlier call, or null.
 */
export function* findSuggestions(tables, previousResult) {
  const cache =
    previousResult !== null && hasSameMusic(previousResult.tables, tables)
      ? previousResult.cache
      : { findSimilarAlbums: null, suggestionsByAlbumId: new Map() };
  const albums = yield* getRowsInBatches(
    tables.albums,
    album => album.missingTrackCount > 0 && !album.manualAlbum && !album.hidden,
  );
  const isPathExcluded = createPathMatcher(getExcludedPaths(tables));
  const { hasTrackData, hasAlbumData } = createUserDataDetector(tables);
  const rejectedIds = new Set(
    getRows(tables.rejectedLinks).map(getSuggestionId),
  );
  const isRejected = suggestion =>
    rejectedIds.has(suggestion.id) ||
    rejectedIds.has(getSuggestionId(suggestion));

  cache.manualSuggestions ??= yield* suggestManualAlbums(tables);
  const suggestions = cache.manualSuggestions.filter(
    suggestion => !isRejected(suggestion),
  );
  for (const album of albums) {
    yield;
    // An excluded album can list the missing tracks of another directory.
    const missingTracks = getAlbumTracks(tables, album).filter(
      ({ missing, path }) =>
        missing && !(album.inExcludedDirectory && isPathExcluded(path)),
    );
    if (
      !missingTracks.some(({ id }) => hasAlbumData(album) || hasTrackData(id))
    ) {
      continue;
    }
    if (!cache.suggestionsByAlbumId.has(album.id)) {
      cache.findSimilarAlbums ??= yield* createSimilarAlbumFinder(tables);
      cache.suggestionsByAlbumId.set(
        album.id,
        cache
          .findSimilarAlbums(album, missingTracks)
          .flatMap(id =>
            compareAlbums(
              tables,
              album,
              missingTracks,
              getRow(tables.albums, id),
            ),
          ),
      );
    }
    const transfersUserData = ({ isAlbum, pairs }) =>
      pairs.some(pair => hasTrackData(pair.trackId)) ||
      (hasAlbumData(album) && (isAlbum || album.trackIds.length === 1));
    suggestions.push(
      ...omitCoveredSongs(
        cache.suggestionsByAlbumId
          .get(album.id)
          .filter(
            suggestion =>
              transfersUserData(suggestion) && !isRejected(suggestion),
          ),
      ),
    );
  }
  return { tables, suggestions, cache };
}
