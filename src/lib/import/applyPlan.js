import { groupItems } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { getLatestTime } from '../../utils/times';
import { updateAlbumSummary } from '../library/albumSummary';
import { insertNote } from '../library/notes';
import { getTrackAlbum, resolveAlbum } from '../library/overrides';
import { applyOverride, writeTrackRating } from '../library/ratings';
import { getRow, getRows } from '../tables/table';
import { countChanges, getChanges, isValueImported } from './changes';
import { insertNewTargets } from './newTargets';
import {
  compareTimes,
  getEventTargetKey,
  getTargetKey,
  getTargetValue,
} from './targets';

/** A task that finds the last dated change of each target's value and of each album's score. */
function* collectLastEventTimes(tables) {
  const timesByTarget = new Map();
  const scoreTimesByAlbumId = new Map();
  const recordTime = (times, key, timestamp) =>
    times.set(key, Math.max(timestamp, times.get(key) ?? timestamp));
  yield* forEachInBatches(getRows(tables.timelineEvents), event => {
    if (event.undated || event.kind === 'noted') {
      return;
    }
    const key = getEventTargetKey(event);
    if (key === null) {
      recordTime(scoreTimesByAlbumId, event.entityId, event.at);
    } else {
      recordTime(timesByTarget, key, event.at);
    }
  });
  return { timesByTarget, scoreTimesByAlbumId };
}

/**
 * A target's history must end at its current value. So a rating that replaces a
 * later one is dated `importTime`, when the user chose it.
 */
function getRatingsAfter(ratings, lastEventTime, importTime) {
  if (lastEventTime === undefined) {
    return ratings;
  }
  const laterRatings = ratings.filter(
    ({ timestamp }) => timestamp !== null && timestamp > lastEventTime,
  );
  return laterRatings.length > 0
    ? laterRatings
    : [{ value: ratings[ratings.length - 1].value, timestamp: importTime }];
}

function writePlays(transaction, track, album, { playCount, lastPlayedAt }) {
  transaction.updateRow('tracks', track.id, {
    playCount: Math.max(playCount, track.playCount),
    lastPlayedAt: getLatestTime(track.lastPlayedAt, lastPlayedAt),
  });
  transaction.updateRow('albums', album.id, {
    lastPlayedAt: getLatestTime(album.lastPlayedAt, lastPlayedAt),
  });
}

/**
 * A task that writes the changes of `plan` and returns their counts. A value that
 * changed after planning is kept.
 */
export function* applyPlan(
  transaction,
  { source, plan, replacesConflicts },
  importTime,
) {
  const { tables } = transaction;
  const getEventTime = timestamp => ({
    timestamp: timestamp ?? importTime,
    undated: timestamp === null,
  });
  const insertions = yield* insertNewTargets(transaction, plan.insertions);
  const { timesByTarget, scoreTimesByAlbumId } =
    yield* collectLastEventTimes(tables);

  const appliedChanges = [];
  const writes = [];
  function applyChange(change) {
    const { entity, entityId, oldValue, notes, plays } = change;
    const isTrack = entity === 'track';
    const row = isTrack
      ? getRow(tables.tracks, entityId)
      : resolveAlbum(tables, entityId);
    if (row === null) {
      return;
    }
    const album = isTrack ? getTrackAlbum(tables, row) : row;
    notes.forEach(({ body, timestamp }) =>
      insertNote(transaction, {
        [`${entity}Id`]: row.id,
        body,
        ...getEventTime(timestamp),
      }),
    );
    if (plays !== null) {
      writePlays(transaction, row, album, plays);
    }
    const isCurrent = oldValue === getTargetValue(entity, row);
    appliedChanges.push(isCurrent ? change : { ...change, newValue: null });
    if (isCurrent && isValueImported(change, replacesConflicts)) {
      const trackId = isTrack ? row.id : null;
      getRatingsAfter(
        change.ratings,
        timesByTarget.get(getTargetKey(entity, row.id)),
        importTime,
      ).forEach(({ value, timestamp }) =>
        writes.push({ albumId: album.id, trackId, value, timestamp }),
      );
    }
  }
  yield* forEachInBatches(getChanges({ ...plan, insertions }), applyChange);

  const writeValue = ({ albumId, trackId, value, timestamp }) =>
    trackId === null
      ? applyOverride(transaction, {
          albumId,
          manualScore: value,
          imported: !source.isOwnExport,
          ...getEventTime(timestamp),
        })
      : writeTrackRating(transaction, {
          trackId,
          rating: value,
          ...getEventTime(timestamp),
        });

  // Values of one time give one change of the album's score. Each change starts from
  // the current score, so values from before that score give one, at `importTime`.
  function writeAlbumHistory(albumWrites) {
    const { albumId } = albumWrites[0];
    const writeGroups = Array.from(
      groupItems(albumWrites, write => write.timestamp).values(),
    ).sort((left, right) => compareTimes(left[0], right[0]));
    const isBackdated =
      compareTimes(writeGroups[0][0], {
        timestamp: scoreTimesByAlbumId.get(albumId),
      }) < 0;
    (isBackdated ? [writeGroups.flat()] : writeGroups).forEach(group => {
      group.forEach(writeValue);
      const timestamp = isBackdated ? importTime : group[0].timestamp;
      // The ratings change the score, also on tracks that the import has added.
      updateAlbumSummary(transaction, albumId, {
        ...getEventTime(timestamp),
        cause: null,
      });
    });
  }

  const writesByAlbumId = yield* groupInBatches(writes, write => write.albumId);
  let albumCount = 0;
  for (const albumWrites of writesByAlbumId.values()) {
    yield albumCount++ / writesByAlbumId.size;
    writeAlbumHistory(albumWrites);
  }
  return countChanges(appliedChanges, replacesConflicts);
}
