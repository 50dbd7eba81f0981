// One album's or track's own history stays open while the app is locked.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  compareChronologically,
  getOverrideAlbumId,
  isOverrideEvent,
  isRatingEvent,
} from '../../lib/history/replay';
import { computeScoreHistory } from '../../lib/history/scoreHistory';
import { resolveAlbum } from '../../lib/library/overrides';
import { createSortedIndex } from '../../lib/tables/indexes';
import { forEachRow, getRows } from '../../lib/tables/table';
import { selectAlbumTracks } from '../library/entitySelectors';
import { selectScoringConfig } from '../ratings/selectors';

// An index scans the events once and then follows their changes. Several Album
// screens can be mounted at a time.
const INDEX_CACHE_OPTIONS = { maxSize: 16 };

const getIdRange = ids => [
  ids.reduce((minimum, id) => Math.min(minimum, id), Infinity),
  ids.reduce((maximum, id) => Math.max(maximum, id), -Infinity),
];

const getAlbumEventIndex = lruMemoize((trackIds, ...albumIds) => {
  const trackIdSet = new Set(trackIds);
  const isAlbumEvent = event =>
    event.entity === 'track'
      ? trackIdSet.has(event.entityId) && isRatingEvent(event)
      : isOverrideEvent(event) && albumIds.includes(event.entityId);
  // The id ranges rule out nearly every event without a call, which is slow on Hermes.
  const [minTrackId, maxTrackId] = getIdRange(trackIds);
  const [minAlbumId, maxAlbumId] = getIdRange(albumIds);
  return createSortedIndex(
    event =>
      ((event.entityId >= minTrackId && event.entityId <= maxTrackId) ||
        (event.entityId >= minAlbumId && event.entityId <= maxAlbumId)) &&
      isAlbumEvent(event),
    compareChronologically,
  );
}, INDEX_CACHE_OPTIONS);

const getTrackEventIndex = lruMemoize(
  trackId =>
    createSortedIndex(
      event => event.entityId === trackId && isRatingEvent(event),
      (left, right) => compareChronologically(right, left),
    ),
  INDEX_CACHE_OPTIONS,
);

/** Newest first, with undated events last. */
export const selectTrackRatingEvents = (state, trackId) =>
  getTrackEventIndex(trackId)(state.tables.timelineEvents);

const getOverrideSources = lruMemoize(albums =>
  getRows(albums, album => album.manualScoreCopied),
);

function selectAlbumEvents({ tables }, albumId) {
  const { id, trackIds } = resolveAlbum(tables, albumId);
  const sourceAlbumIds = getOverrideSources(tables.albums)
    .map(album => album.id)
    .filter(sourceId => getOverrideAlbumId(tables, sourceId) === id);
  return getAlbumEventIndex(
    trackIds,
    id,
    ...sourceAlbumIds,
  )(tables.timelineEvents);
}

/** The time of the album's last track rating or override, or null. */
export const selectLastAlbumEventTime = (state, albumId) =>
  selectAlbumEvents(state, albumId).at(-1)?.at ?? null;

/** `(state, albumId)` to the points of `computeScoreHistory`. */
export const selectScoreHistory = createSelector(
  [
    (state, albumId) => resolveAlbum(state.tables, albumId).manualScore,
    selectAlbumTracks,
    selectScoringConfig,
    selectAlbumEvents,
  ],
  computeScoreHistory,
);

/** The time of the earliest event, or Infinity without one. */
export const selectEarliestEventTime = createSelector(
  [state => state.tables.timelineEvents],
  events => {
    let earliestTime = Infinity;
    forEachRow(events, ({ at }) => {
      earliestTime = at < earliestTime ? at : earliestTime;
    });
    return earliestTime;
  },
);

/** The number of times that every included track of the album has been played. */
export function selectPlayThroughCount(state, albumId) {
  const playCounts = selectAlbumTracks(state, albumId)
    .filter(track => !track.excluded)
    .map(track => track.playCount);
  return playCounts.reduce(
    (minimum, count) => Math.min(minimum, count),
    playCounts[0] ?? 0,
  );
}
