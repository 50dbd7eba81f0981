import { useDeferredValue } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Caption, Label } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectLastHeardTime } from '../../store/history/selectors';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../../store/library/entitySelectors';
import { LOCKED } from '../../store/lock/guards';
import { selectAlbumRank } from '../../store/rankings/selectors';
import {
  describePastTime,
  describeRatedCount,
  describeTrackCount,
  formatDuration,
  formatInteger,
  formatRank,
  joinDetails,
} from '../../utils/format';

export function AlbumRank({ albumId }) {
  const ranking = useSelector(
    state => selectAlbumRank(state, albumId),
    shallowEqual,
  );
  return (
    ranking !== null &&
    ranking !== LOCKED && (
      <Label>{`${formatRank(ranking.rank)} of ${formatInteger(ranking.rankedCount)}`}</Label>
    )
  );
}

function selectCountText(state, albumId, isFresh) {
  const album = selectAlbum(state, albumId);
  const isFullyRated =
    album.ratedTrackCount > 0 &&
    album.ratedTrackCount === album.includedTrackCount;
  return isFullyRated || isFresh || album.isManual
    ? describeTrackCount(album.trackIds.length)
    : describeRatedCount(album);
}

/** "8 tracks · 28 min · last heard July 2024". A partly rated album starts "3 of 8 rated". */
export function AlbumFacts({ albumId, isFresh }) {
  const countText = useSelector(state =>
    selectCountText(state, albumId, isFresh),
  );
  const currentTime = useCurrentTime('day');
  const durationSec = useSelector(state =>
    selectAlbumTracks(state, albumId)?.reduce(
      (sum, track) => sum + track.durationSec,
      0,
    ),
  );
  // The page's first render does not wait for the replay of the history.
  const readsHistory = useDeferredValue(true, false);
  const lastHeardTime = useSelector(state =>
    readsHistory ? selectLastHeardTime(state, albumId, currentTime) : null,
  );
  return (
    <Caption>
      {joinDetails(
        countText,
        durationSec > 0 && formatDuration(durationSec),
        lastHeardTime !== null &&
          `last heard ${describePastTime(lastHeardTime, currentTime)}`,
      )}
    </Caption>
  );
}
