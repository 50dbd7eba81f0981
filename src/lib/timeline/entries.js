// An entry is one row of a timeline: `{ id, kind, time }` and the fields of its kind.
// Each function returns the entries at the time of `event`, newest first.
import { getValuesAt } from '../history/albumHistory';
import { findAlbumPlay, MAX_ALBUM_PLAY_GAP_MS } from '../history/albumPlays';
import { getEventAlbum } from '../history/datedSources';
import { getPeriod } from '../history/periods';
import { isOverrideEvent, isRatingEvent } from '../history/replay';
import { computeScore, StepKind } from '../history/steps';
import { getRow } from '../tables/table';

const createNoteEntries = (tables, { id, at: timestamp, noteId }, fields) =>
  getRow(tables.notes, noteId) === null
    ? []
    : [{ id, kind: 'noted', time: timestamp, noteId, ...fields }];

function getTrackEntryKind({ isFirst, oldValue, newValue }) {
  if (isFirst) {
    return StepKind.FIRST_SCORE;
  }
  return oldValue === newValue ? StepKind.CONFIRMED : StepKind.CHANGED;
}

/** Entries with the same `albumId` and `groupTime` belong to one listen. */
export function createTrackEntries({ tables, getHistory }, event) {
  const { album, albumPlays, changes } = getHistory(
    getEventAlbum(tables, event),
  );
  if (event.kind === 'noted') {
    const group =
      findAlbumPlay(albumPlays, event.at) ??
      findAlbumPlay(albumPlays, event.at, MAX_ALBUM_PLAY_GAP_MS) ??
      getPeriod(event.at, 'day');
    return createNoteEntries(tables, event, {
      albumId: album.id,
      groupTime: group.startTime,
    });
  }
  return changes
    .filter(change => change.time === event.at && change.trackId !== null)
    .map(change => ({
      id: change.id,
      kind: getTrackEntryKind(change),
      time: change.time,
      albumId: album.id,
      groupTime: findAlbumPlay(albumPlays, change.time).startTime,
      trackId: change.trackId,
      oldValue: change.oldValue,
      newValue: change.newValue,
    }))
    .reverse();
}

/** Returns null where a rating changed the score. Version 1 stored no cause. */
function getScoreCause(tables, history, event) {
  const previousEvent = getRow(tables.timelineEvents, event.id - 1);
  const followsRating =
    previousEvent?.at === event.at && isRatingEvent(previousEvent);
  if (event.cause === null && (followsRating || event.oldValue === null)) {
    return null;
  }
  const values = getValuesAt(history, event.at);
  const firstStep = history.steps.find(
    step => step.kind === StepKind.FIRST_SCORE,
  );
  if (firstStep?.time > event.at) {
    return null;
  }
  const isExclusion =
    computeScore(history, values) === event.newValue &&
    history.tracks.some(
      ({ id, excluded }) =>
        excluded && values.ratingsByTrackId.get(id) !== null,
    );
  return event.cause ?? (isExclusion ? 'excluded' : 'unknown');
}

/** The entry for a score that an exclusion, a kind or a move of tracks changed. */
function createScoringEntries(tables, history, event) {
  const { id, entity, entityId, at: timestamp, oldValue, newValue } = event;
  const cause =
    entity === 'album' &&
    entityId === history.album.id &&
    !isOverrideEvent(event)
      ? getScoreCause(tables, history, event)
      : null;
  return cause === null
    ? []
    : [
        {
          id,
          kind: 'scoring',
          time: timestamp,
          albumId: entityId,
          oldValue,
          newValue,
          cause,
        },
      ];
}

export function createAlbumEntries({ tables, getHistory }, event) {
  if (event.kind === 'noted') {
    return createNoteEntries(tables, event);
  }
  const history = getHistory(getEventAlbum(tables, event));
  const stepEntries = history.steps
    .filter(step => step.time === event.at && step.kind !== null)
    .map(step => ({
      id: step.id,
      kind: step.kind,
      time: step.time,
      albumId: history.album.id,
      oldValue: step.oldScore,
      newValue: step.newScore,
      wasOverridden: step.wasOverridden,
      isOverridden: step.manualScore !== null,
      ...step.counts,
    }))
    .reverse();
  return createScoringEntries(tables, history, event).concat(stepEntries);
}
