import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AlbumRow,
  AlbumScore,
  TrackRow,
} from '../../components/library/MediaRows';
import { RankNumber } from '../../components/library/RankNumber';
import { Icon } from '../../components/ui/Icon';
import { Caption, Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getAlbumScore } from '../../lib/library/overrides';
import { formatCount, formatRating } from '../../utils/format';
import { TopRankingRow } from './TopRankingRow';

const NARROW_WINDOW_WIDTH = 360;
const NARROW_ARTWORK_SIZE = 44;

// Three characters fit the movement column.
const formatDistance = distance =>
  distance < 1000 ? String(distance) : `${Math.round(distance / 1000)}k`;

function describeMovement(rank, currentRank) {
  if (currentRank === null) {
    return { text: 'out', label: 'Not in this ranking today' };
  }
  if (currentRank === rank) {
    return { text: '=', label: 'Same place today' };
  }
  const distance = Math.abs(rank - currentRank);
  const isUp = currentRank < rank;
  return {
    icon: isUp ? 'arrowUp' : 'arrowDown',
    color: isUp ? 'textPrimary' : 'textSecondary',
    text: formatDistance(distance),
    label: `${isUp ? 'Up' : 'Down'} ${formatCount(distance, 'place')} since`,
  };
}

function RankMovement({ rank, currentRank }) {
  const {
    icon,
    color = 'textSecondary',
    text,
    label,
  } = describeMovement(rank, currentRank);
  return (
    <View role="img" aria-label={label} style={styles.movement}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Caption color={color}>{text}</Caption>
    </View>
  );
}

function PastScore({ entity, row }) {
  return entity === 'album' ? (
    <AlbumScore
      album={{
        ...row,
        score: getAlbumScore(row),
        isOverridden: row.manualScore !== null,
        isImported: row.manualScoreImported,
      }}
    />
  ) : (
    <Text variant="rowScore">{formatRating(row.rating)}</Text>
  );
}

/** In a past ranking, `row` holds the past values and `currentRank` is today's rank or null. */
export const RankingRow = memo(function RankingRow({
  entity,
  row,
  rank,
  currentRank,
}) {
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const rowProps = { leading: <RankNumber rank={rank} /> };
  if (useWindowDimensions().width < NARROW_WINDOW_WIDTH) {
    rowProps.artworkSize = NARROW_ARTWORK_SIZE;
  }
  if (currentRank !== undefined) {
    rowProps.trailing = (
      <View style={styles.trailing}>
        <PastScore entity={entity} row={row} />
        <RankMovement rank={rank} currentRank={currentRank} />
      </View>
    );
  }
  if (rank === 1 && !isLargeText && !isShortWindow) {
    return (
      <TopRankingRow entity={entity} id={row.id} trailing={rowProps.trailing} />
    );
  }
  return entity === 'album' ? (
    <AlbumRow albumId={row.id} {...rowProps} />
  ) : (
    <TrackRow trackId={row.id} {...rowProps} />
  );
});

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  movement: {
    minWidth: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
