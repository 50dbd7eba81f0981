import { incrementCount } from '../../utils/collections';
import { findPeriodIndex } from './periods';

export const MAX_ALBUM_PLAY_GAP_MS = 6 * 60 * 60 * 1000;

const MIN_COMPLETE_PERCENT = 80;

// A duration of 0 is unknown. Such a track counts as 1 s, so that it is not ignored.
const sumDurations = tracks =>
  tracks.reduce((sum, track) => sum + (track.durationSec || 1), 0);

/** An album whose files have all gone keeps its past listens. */
function getPlayableTracks(tracks) {
  const playableTracks = tracks.filter(track => !track.missing);
  return playableTracks.length > 0 ? playableTracks : tracks;
}

/** Returns a span for each run of `times` without a long gap. */
function createSpans(times) {
  const spans = [];
  let span = null;
  times
    .sort((left, right) => left - right)
    .forEach(time => {
      if (span === null || time - span.endTime > MAX_ALBUM_PLAY_GAP_MS) {
        span = {
          startTime: time,
          endTime: time,
          playCountsByTrackId: new Map(),
          isLogged: false,
        };
        spans.push(span);
      }
      span.endTime = time;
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
 * from `startTime` to `endTime`, and `durationSec` is the length of what was heard.
 */
export function computeAlbumPlays(
  tracks,
  { playEvents, loggedPlays, ratingTimes },
) {
  const spans = createSpans(
    ratingTimes.concat(
      playEvents.map(event => event.startedAt),
      loggedPlays.map(event => event.at),
    ),
  );
  playEvents.forEach(({ trackId, startedAt, completed }) => {
    if (completed) {
      incrementCount(
        findAlbumPlay(spans, startedAt).playCountsByTrackId,
        trackId,
      );
    }
  });
  loggedPlays.forEach(({ at }) => {
    findAlbumPlay(spans, at).isLogged = true;
  });

  const playableTracks = getPlayableTracks(tracks);
  const playableSec = sumDurations(playableTracks);
  return spans.map(({ startTime, endTime, playCountsByTrackId, isLogged }) => {
    const getPlayCount = track =>
      playCountsByTrackId.get(track.id) ?? (isLogged ? 1 : 0);
    const finishedSec = sumDurations(playableTracks.filter(getPlayCount));
    return {
      startTime,
      endTime,
      finishedTrackCount: playCountsByTrackId.size,
      durationSec: tracks.reduce(
        (sum, track) => sum + track.durationSec * getPlayCount(track),
        0,
      ),
      isLogged,
      isComplete: finishedSec * 100 >= playableSec * MIN_COMPLETE_PERCENT,
    };
  });
}
