// Rule 2: a re-tagged file keeps its sourceId or its path, and its duration.
import { forEachInBatches, groupInBatches } from '../../../utils/tasks';
import {
  hasDurationConflict,
  hasIdenticalDuration,
} from '../../tags/durations';
import { UNKNOWN_ARTIST_KEY } from '../../tags/names';
import { pairSongs } from '../pairSongs';
import { hasArtistAndAlbum, hasSimilarTitle, isUnmatched } from '../songs';

// Without a stored durationMs, equal seconds count only together with an equal title.
const hasSameAudio = (stored, scanned) =>
  hasIdenticalDuration(stored, scanned) ||
  (stored.durationMs === 0 &&
    stored.durationSec === scanned.durationSec &&
    stored.titleKey === scanned.titleKey);

// Another artist's song of the same title can overwrite a download.
const isOtherArtistsSong = (stored, scanned) =>
  stored.artistKey !== scanned.artistKey &&
  ![stored.artistKey, scanned.artistKey].includes(UNKNOWN_ARTIST_KEY) &&
  !(
    hasArtistAndAlbum(scanned) && stored.albumTitleKey === scanned.albumTitleKey
  );

const hasSimilarSong = (stored, scanned) =>
  !hasDurationConflict(stored, scanned) &&
  hasSimilarTitle(stored, scanned) &&
  (hasIdenticalDuration(stored, scanned) ||
    !isOtherArtistsSong(stored, scanned));

const isSameFile = (stored, scanned) =>
  hasSameAudio(stored, scanned) || hasSimilarSong(stored, scanned);

/**
 * A task that returns whether a stored id is now on another recognised song, or
 * most of the ids that unmatched songs share are on unrelated files.
 */
function* detectReassignedIds({ storedSongs, scannedSongs }) {
  const storedBySourceId = yield* groupInBatches(
    storedSongs,
    song => song.sourceId,
  );
  let isIdOnOtherSong = false;
  let mismatchCountDelta = 0;
  yield* forEachInBatches(scannedSongs, scanned =>
    storedBySourceId.get(scanned.sourceId)?.forEach(stored => {
      if (!isUnmatched(scanned)) {
        isIdOnOtherSong ||= scanned.match.sourceId !== scanned.sourceId;
      } else if (!stored.source.missing) {
        isIdOnOtherSong ||= !isUnmatched(stored);
        mismatchCountDelta += isSameFile(stored, scanned) ? -1 : 1;
      }
    }),
  );
  return isIdOnOtherSong || mismatchCountDelta > 0;
}

export function* matchSameFiles(matching) {
  const areIdsTrusted =
    !matching.areSourceIdsUntrusted && !(yield* detectReassignedIds(matching));
  yield* pairSongs(matching, {
    getKey: song => song.sourceId,
    canPair: (stored, scanned) =>
      areIdsTrusted && !stored.source.missing
        ? isSameFile(stored, scanned)
        : hasSameAudio(stored, scanned) && hasSimilarSong(stored, scanned),
  });
  yield* pairSongs(matching, {
    getKey: song => song.path,
    canPair: isSameFile,
  });
}
