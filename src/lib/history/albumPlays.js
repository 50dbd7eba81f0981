import { HOUR_MS } from '../../utils/times';
import { findPeriodIndex } from './periods';

export const MAX_ALBUM_PLAY_GAP_MS = 6 * HOUR_MS;

export const MIN_COMPLETE_PERCENT = 80;

// A duration of 0 is unknown. Such a track counts as 1 s, so that it is not ignored.
const getLengthSec = track => track.durationSec || 1;

/** Returns all `tracks` if each is missing, so that past listens stay complete. */
function getPlayableTracks(tracks) {
  const playableTracks = tracks.filter(track => !track.missing);
  return playableTracks.length > 0 ? playableTracks : tracks;
}

/** Groups events in any order into chronological spans without a long gap. */
function createSpans({ playEvents, loggedPlays, ratingTimes }) {
  const spans = [];
  let index = 0;

  function addTime(time) {
    index = findPeriodIndex(spans, time - MAX_ALBUM_PLAY_GAP_MS, index);
    const maxStartTime = time + MAX_ALBUM_PLAY_GAP_MS;
    let span = spans[index];
    if (span === undefined || span.startTime > maxStartTime) {
      span = {
        startTime: time,
        endTime: time,
        finishedIds: [],
        isLogged: false,
      };
      spans.splice(index, 0, span);
    } else if (time < span.startTime) {
      span.startTime = time;
    } else if (spans[index + 1]?.startTime <= maxStartTime) {
      const [nextSpan] = spans.splice(index + 1, 1);
      span.endTime = nextSpan.endTime;
      span.finishedIds = span.finishedIds.concat(nextSpan.finishedIds);
      span.isLogged ||= nextSpan.isLogged;
    } else if (time > span.endTime) {
      span.endTime = time;
    }
    return span;
  }

  playEvents.forEach(({ trackId, startedAt, completed }) => {
    const { finishedIds } = addTime(startedAt);
    if (completed) {
      finishedIds[finishedIds.length] = trackId;
    }
  });
  ratingTimes.forEach(addTime);
  loggedPlays.forEach(play => {
    addTime(play.at).isLogged = true;
  });
  return spans;
}

/** Returns the first of `albumPlays` that is at most `marginMs` away from `time`, or null. */
export function findAlbumPlay(albumPlays, time, marginMs = 0) {
  const albumPlay = albumPlays[findPeriodIndex(albumPlays, time - marginMs)];
  return albumPlay?.startTime <= time + marginMs ? albumPlay : null;
}

/**
 * Returns the listens to the album of `tracks`, oldest first. Each spans its events
 * from `startTime` to `endTime`, and `durationSec` sums its completed plays.
 */
export function computeAlbumPlays(tracks, events) {
  const countersByTrackId = new Map(
    tracks.map(({ id, durationSec }) => [
      id,
      { durationSec, playableSec: 0, lastSpan: null },
    ]),
  );
  let playableSec = 0;
  getPlayableTracks(tracks).forEach(track => {
    countersByTrackId.get(track.id).playableSec = getLengthSec(track);
    playableSec += getLengthSec(track);
  });
  const albumSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);

  return createSpans(events).map(span => {
    const { startTime, endTime, finishedIds, isLogged } = span;
    let finishedTrackCount = 0;
    let finishedSec = 0;
    let durationSec = 0;
    for (let index = 0; index < finishedIds.length; index++) {
      const counter = countersByTrackId.get(finishedIds[index]);
      durationSec += counter.durationSec;
      // A repeated track counts once towards a complete listen.
      if (counter.lastSpan !== span) {
        counter.lastSpan = span;
        finishedTrackCount += 1;
        finishedSec += counter.playableSec;
      }
    }
    return {
      startTime,
      endTime,
      finishedTrackCount,
      durationSec: isLogged ? Math.max(durationSec, albumSec) : durationSec,
      isLogged,
      isComplete:
        isLogged || finishedSec * 100 >= playableSec * MIN_COMPLETE_PERCENT,
    };
  });
}
