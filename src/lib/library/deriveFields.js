import { isShallowEqual } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { diffTables, getRow, getRows } from '../tables/table';
import { createSortKey } from '../text';
import { sortAlbumTracks } from './albumOrder';
import { updateAlbumSummary } from './albumSummary';
import { deriveLastPlayTimes } from './deriveLastPlayTimes';
import {
  getAlbumTitle,
  getArtistName,
  getTrackAlbum,
  getTrackTitle,
  resolveAlbum,
} from './overrides';

const getRowChanges = ({ baseTables, tables }, tableName) =>
  diffTables(baseTables[tableName], tables[tableName]);

// A row with an outdated key is not committed yet, so it is updated without a copy.
function deriveSortKeys(changes, getText) {
  return forEachInBatches(changes, ({ oldRow, newRow }) => {
    if (
      newRow !== null &&
      (oldRow === null || getText(oldRow) !== getText(newRow))
    ) {
      const sortKey = createSortKey(getText(newRow));
      if (newRow.sortKey !== sortKey) {
        newRow.sortKey = sortKey;
      }
    }
  });
}

/** Returns a Map from the id of each affected album to its current tracks. */
function* collectAffectedAlbums(
  { baseTables, tables },
  albumChanges,
  trackChanges,
) {
  const tracksByAlbumId = new Map();
  const addAlbum = album => {
    if (album !== null && !tracksByAlbumId.has(album.id)) {
      tracksByAlbumId.set(album.id, []);
    }
  };
  const addTrack = track => {
    const album = getTrackAlbum(tables, track);
    addAlbum(album);
    tracksByAlbumId.get(album.id).push(track);
  };
  const addUnchangedTrack = trackId => {
    const track = getRow(tables.tracks, trackId);
    if (track === getRow(baseTables.tracks, trackId)) {
      addTrack(track);
    }
  };

  yield* forEachInBatches(albumChanges, ({ oldRow, newRow }) => {
    const albumId = (oldRow ?? newRow).id;
    addAlbum(resolveAlbum(baseTables, albumId));
    addAlbum(resolveAlbum(tables, albumId));
  });
  yield* forEachInBatches(trackChanges, ({ oldRow, newRow }) => {
    if (oldRow !== null) {
      addAlbum(getTrackAlbum(baseTables, oldRow));
    }
    if (newRow !== null) {
      addTrack(newRow);
    }
  });
  yield* forEachInBatches(Array.from(tracksByAlbumId.keys()), albumId =>
    getRow(baseTables.albums, albumId)?.trackIds.forEach(addUnchangedTrack),
  );
  return tracksByAlbumId;
}

function deriveTrackIds(transaction, album, tracks) {
  const trackIds = sortAlbumTracks(album.id, tracks).map(track => track.id);
  if (!isShallowEqual(album.trackIds, trackIds)) {
    transaction.updateRow('albums', album.id, { trackIds });
  }
}

/**
 * A task that brings sort keys, album membership, counts and scores up to date
 * with the changes in `transaction`. Score changes are recorded on the timeline
 * at `timestamp`, unless that is null or the global weights changed.
 */
export function* deriveFields(transaction, timestamp) {
  const { baseTables, tables } = transaction;
  yield;
  const artistChanges = getRowChanges(transaction, 'artists');
  const albumChanges = getRowChanges(transaction, 'albums');
  const trackChanges = getRowChanges(transaction, 'tracks');

  yield* deriveSortKeys(artistChanges, getArtistName);
  yield* deriveSortKeys(albumChanges, getAlbumTitle);
  yield* deriveSortKeys(trackChanges, getTrackTitle);
  const tracksByAlbumId = yield* collectAffectedAlbums(
    transaction,
    albumChanges,
    trackChanges,
  );

  const hasNewWeights = tables.scoringConfig !== baseTables.scoringConfig;
  const eventOptions =
    hasNewWeights || timestamp === null ? null : { timestamp };
  const albums = hasNewWeights
    ? getRows(tables.albums)
    : Array.from(tracksByAlbumId.keys(), albumId =>
        getRow(tables.albums, albumId),
      ).filter(Boolean);
  const deriveAlbum = album => {
    if (tracksByAlbumId.has(album.id)) {
      deriveTrackIds(transaction, album, tracksByAlbumId.get(album.id));
    }
    updateAlbumSummary(transaction, album.id, eventOptions);
  };
  yield* forEachInBatches(albums, deriveAlbum);
  yield* deriveLastPlayTimes(transaction);
}
