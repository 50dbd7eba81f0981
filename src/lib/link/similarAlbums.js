// Selects the playable albums that `compareAlbums` compares with missing tracks.
import { incrementCount } from '../../utils/collections';
import { groupInBatches } from '../../utils/tasks';
import { isAlbumHidden, isAlbumMissing } from '../library/albumStatus';
import { getAlbumArtist, getTrackAlbum } from '../library/overrides';
import { getRows, getRowsInBatches } from '../tables/table';
import { listSameDurationsSec } from '../tags/durations';
import {
  isGenericTitleKey,
  joinKeys,
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
} from '../tags/names';
import { getPosition } from '../tags/numbers';
import { getBaseTitle } from '../tags/titles';
import { getTitleKeys, scoreDurations } from './similarity';

const MAX_ALBUM_COUNT = 4;

/** Equal for the editions of one album, and null for an album without tags. */
export function getEditionKey(tables, album) {
  const artist = getAlbumArtist(tables, album);
  return artist.name === UNKNOWN_ARTIST || album.title === UNKNOWN_ALBUM
    ? null
    : joinKeys(artist.id, getBaseTitle(album.sortKey));
}

/**
 * A task that indexes the playable music that is not hidden, and returns
 * `(album, missingTracks) => albumIds`.
 */
export function* createSimilarAlbumFinder(tables) {
  const tracks = yield* getRowsInBatches(
    tables.tracks,
    row => !row.missing && !isAlbumHidden(getTrackAlbum(tables, row)),
  );
  const tracksByTitle = yield* groupInBatches(tracks, track =>
    isGenericTitleKey(track.sortKey) ? null : getBaseTitle(track.sortKey),
  );
  const tracksByPath = yield* groupInBatches(tracks, track => track.path);
  const tracksByTiming = yield* groupInBatches(tracks, track =>
    joinKeys(getPosition(track), track.durationSec),
  );
  const albumsByEdition = yield* groupInBatches(
    getRows(
      tables.albums,
      album => !isAlbumMissing(album) && !isAlbumHidden(album),
    ),
    album => getEditionKey(tables, album),
  );

  return (album, missingTracks) => {
    const scoresByAlbumId = new Map();
    const addScores = (candidates, getScore) =>
      candidates?.forEach(candidate =>
        incrementCount(
          scoresByAlbumId,
          getTrackAlbum(tables, candidate).id,
          getScore(candidate),
        ),
      );
    missingTracks.forEach(track => {
      getTitleKeys(track).forEach(key =>
        addScores(
          tracksByTitle.get(getBaseTitle(key)),
          candidate => 6 * scoreDurations(track, candidate),
        ),
      );
      addScores(tracksByPath.get(track.path), () => 6);
      listSameDurationsSec(track).forEach(durationSec =>
        addScores(
          tracksByTiming.get(joinKeys(getPosition(track), durationSec)),
          () => 1,
        ),
      );
    });
    const likelyIds = Array.from(scoresByAlbumId)
      .filter(([, score]) => score >= 3)
      .sort((left, right) => right[1] - left[1] || right[0] - left[0])
      .slice(0, MAX_ALBUM_COUNT)
      .map(([id]) => id);
    const editions = albumsByEdition.get(getEditionKey(tables, album)) ?? [];
    return Array.from(
      new Set([
        ...likelyIds,
        ...editions.slice(-MAX_ALBUM_COUNT).map(({ id }) => id),
      ]),
    );
  };
}
