import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MEDIA_ROW_MIN_HEIGHT } from '../components/library/MediaRows';
import { PinGate } from '../components/lock/PinGate';
import { PageList } from '../components/nav/PageScroll';
import { MIN_TAB_HEADER_HEIGHT, TabScreen } from '../components/nav/Screen';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Spinner } from '../components/ui/Spinner';
import { Label } from '../components/ui/Text';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { TODAY } from '../lib/rankings/dateOptions';
import { hasActiveFilter, NO_FILTERS } from '../lib/rankings/filters';
import { LOCKED } from '../store/lock/guards';
import { selectHasDeletedRow } from '../store/tables/staleIds';
import { formatDate } from '../utils/format';
import { EmptyRanking } from './rankings/EmptyRanking';
import { RankingActions } from './rankings/RankingActions';
import { RankingFilters } from './rankings/RankingFilters';
import { RankingHeader } from './rankings/RankingHeader';
import { RankingRow } from './rankings/RankingRow';
import { useRanking } from './rankings/useRanking';

const REPLAY_LABEL = 'Replaying your ratings';

function indexRanks(rows) {
  const ranksById = new Map();
  rows.forEach((row, index) => ranksById.set(row.id, index + 1));
  return ranksById;
}

function RankingList({ entity, rows, currentRows, isPast, ...listProps }) {
  const currentRanks = useMemo(
    () =>
      isPast && currentRows !== null ? indexRanks(currentRows) : undefined,
    [currentRows, isPast],
  );
  return (
    <PageList
      data={rows}
      resetKey={entity}
      // Number one is more than twice as tall as the other rows.
      minHeaderHeight={MIN_TAB_HEADER_HEIGHT + MEDIA_ROW_MIN_HEIGHT}
      minItemHeight={MEDIA_ROW_MIN_HEIGHT}
      renderItem={({ item, index }) => (
        <RankingRow
          entity={entity}
          row={item}
          rank={index + 1}
          currentRank={currentRanks && (currentRanks.get(item.id) ?? null)}
        />
      )}
      {...listProps}
    />
  );
}

export function RankingsScreen({ navigation }) {
  const [entity, setEntity] = useState('album');
  const [filters, setFilters] = useState(NO_FILTERS);
  if (useSelector(state => selectHasDeletedRow(state, filters))) {
    setFilters({ ...filters, artistId: null });
  }
  const [asOf, setAsOf] = useState(TODAY);
  const asOfTime = asOf.getTime(useCurrentTime('day'));
  const { rows, currentRows, progress, selectCount } = useRanking(
    entity,
    filters,
    asOfTime,
  );
  if (currentRows === LOCKED || rows === LOCKED) {
    return (
      <TabScreen>
        <PinGate />
      </TabScreen>
    );
  }

  const isPast = asOf !== TODAY;
  const isFiltered = hasActiveFilter(entity, filters);
  const openCompare = () =>
    navigation.navigate('Compare', {
      artistIds: filters.artistId === null ? [] : [filters.artistId],
    });
  const header = (
    <View>
      <RankingHeader
        entity={entity}
        onEntityChange={setEntity}
        onComparePress={openCompare}
      />
      {(isFiltered || isPast || rows?.length !== 0) && (
        <View style={styles.filters}>
          <RankingFilters
            entity={entity}
            filters={filters}
            asOf={asOf}
            selectCount={selectCount}
            onFiltersChange={setFilters}
            onAsOfChange={setAsOf}
          />
        </View>
      )}
      {rows?.length > 0 && (
        <RankingActions
          entity={entity}
          rows={rows}
          filters={filters}
          time={asOfTime}
        />
      )}
      {isPast && rows?.length > 0 && (
        <View style={styles.columnLabels}>
          <Label>{`As of ${formatDate(asOfTime)}`}</Label>
          <Label>Moved since</Label>
        </View>
      )}
    </View>
  );
  const loadingIndicator = isPast ? (
    <View style={styles.progress}>
      <Label aria-hidden>{REPLAY_LABEL}</Label>
      <ProgressBar label={REPLAY_LABEL} progress={progress} />
    </View>
  ) : (
    <Spinner />
  );

  return (
    <TabScreen>
      <RankingList
        entity={entity}
        rows={rows}
        currentRows={currentRows}
        isPast={isPast}
        ListHeaderComponent={header}
        ListEmptyComponent={
          rows === null ? (
            loadingIndicator
          ) : (
            <EmptyRanking
              entity={entity}
              isFiltered={isFiltered}
              isPast={isPast && currentRows?.length > 0}
              onClearFilters={() => setFilters(NO_FILTERS)}
              onShowToday={() => setAsOf(TODAY)}
            />
          )
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: 2, marginBottom: -2 },
  columnLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
  progress: { gap: 10, marginTop: 4 },
});
