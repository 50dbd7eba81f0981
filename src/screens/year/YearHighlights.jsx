import { StyleSheet, View } from 'react-native';
import { AlbumRow } from '../../components/library/MediaRows';
import { Chip } from '../../components/ui/Chip';
import { Heading } from '../../components/ui/Text';
import { sizes } from '../../theme/tokens';
import { getChangeProps, getPlayCountProps } from './albumLists';
import { createDiaryItems, DiaryRow } from './DiaryRow';
import { Discoveries, DISCOVERY_COUNT } from './Discoveries';
import { RatingDistribution } from './RatingDistribution';

const CHANGES_PER_DIRECTION = 2;
const MOST_PLAYED_COUNT = 3;
// A year with this few listens shows its whole diary.
const MAX_DIARY_LENGTH = 6;

function YearSection({ title, hasMore = false, onShowAll, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Heading style={styles.title}>{title}</Heading>
        {hasMore && (
          <Chip
            aria-label={`Show all: ${title}`}
            label="Show all"
            onPress={onShowAll}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const renderRows = (items, getRowProps) =>
  items.map(item => (
    <AlbumRow key={item.id} albumId={item.id} {...getRowProps(item)} />
  ));

/** The sections under the months. One without content is left out. */
export function YearHighlights({ summary, onOpenList }) {
  const { lists, months, ratingBins } = summary;
  const { discoveries, mostPlayed, rises, falls } = lists;
  const changes = [rises, falls].flatMap(items =>
    items.slice(0, CHANGES_PER_DIRECTION),
  );
  const albumPlays = months.flatMap(month => month.albumPlays);
  return (
    <>
      {discoveries.length > 0 && (
        <YearSection
          title="Best discoveries"
          hasMore={discoveries.length > DISCOVERY_COUNT}
          onShowAll={() => onOpenList('discoveries')}
        >
          <Discoveries items={discoveries} />
        </YearSection>
      )}
      {changes.length > 0 && (
        <YearSection
          title="Changes of mind"
          hasMore={rises.length + falls.length > changes.length}
          onShowAll={() => onOpenList('changes')}
        >
          {renderRows(changes, getChangeProps)}
        </YearSection>
      )}
      {mostPlayed.length > 0 && (
        <YearSection
          title="Most played"
          hasMore={mostPlayed.length > MOST_PLAYED_COUNT}
          onShowAll={() => onOpenList('mostPlayed')}
        >
          {renderRows(
            mostPlayed.slice(0, MOST_PLAYED_COUNT),
            getPlayCountProps,
          )}
        </YearSection>
      )}
      {albumPlays.length > 0 && albumPlays.length <= MAX_DIARY_LENGTH && (
        <YearSection title="Your listens">
          {createDiaryItems(albumPlays).map(({ id, ...item }) => (
            <DiaryRow key={id} {...item} />
          ))}
        </YearSection>
      )}
      {ratingBins.length > 0 && (
        <YearSection title="Your ratings">
          <RatingDistribution
            bins={ratingBins}
            onOpenBin={rating => onOpenList('ratings', rating)}
          />
        </YearSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 16 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: { flex: 1 },
});
