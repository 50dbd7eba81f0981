import { useSelector } from 'react-redux';
import { AlbumHeading } from '../../components/library/AlbumHeading';
import { Caption, Text } from '../../components/ui/Text';
import { ValueChange } from '../../components/ui/ValueChange';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectLastAlbumPlayRanks } from '../../store/history/rankSelectors';
import { selectAlbum } from '../../store/library/entitySelectors';
import {
  describeOverride,
  describeRatedCount,
  formatAlbumScore,
  formatRank,
  joinDetails,
} from '../../utils/format';

/** With `hasComparison` it shows the move in rank, unless locked, in place of the score. */
export function AlbumEndHeading({ albumId, hasComparison }) {
  const currentTime = useCurrentTime('day');
  const album = useSelector(state => selectAlbum(state, albumId));
  const ranks = useSelector(state =>
    hasComparison
      ? selectLastAlbumPlayRanks(state, albumId, currentTime)
      : null,
  );
  if (album === null) {
    return null;
  }
  const { oldRank, newRank } = ranks ?? {};
  return (
    <AlbumHeading
      albumId={albumId}
      label="End of album"
      score={
        !hasComparison &&
        album.score !== null && (
          <Text aria-live="polite" variant="pageTitle">
            {formatAlbumScore(album)}
          </Text>
        )
      }
    >
      {oldRank && newRank ? (
        <ValueChange
          prefix={joinDetails(
            album.isOverridden && describeOverride(album),
            oldRank === newRank ? 'Still' : `${formatRank(oldRank)} →`,
          )}
          valueText={formatRank(newRank)}
        />
      ) : (
        <Caption>
          {joinDetails(
            describeRatedCount(album),
            album.isOverridden && describeOverride(album),
          )}
        </Caption>
      )}
    </AlbumHeading>
  );
}
