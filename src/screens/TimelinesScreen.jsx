import { useCallback, useMemo, useState } from 'react';
import { EntityTabs } from '../components/library/EntityTabs';
import { PinGate } from '../components/lock/PinGate';
import { PageList } from '../components/nav/PageScroll';
import { PageTitle, TabScreen } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Spinner } from '../components/ui/Spinner';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { LOCKED } from '../store/lock/guards';
import { selectIsHydrated } from '../store/storage/storageSlice';
import {
  selectTimeline,
  TIMELINE_PAGE_SIZE,
} from '../store/timeline/selectors';
import { groupItems } from '../utils/collections';
import { DayHeading } from './timelines/DayHeading';
import {
  TimelineChangeRow,
  TimelineImportRow,
  TimelineNoteRow,
} from './timelines/TimelineRow';

const EMPTY_MESSAGES = {
  album:
    'Rate a track to begin. Each album’s first score, later changes and notes are kept here by day.',
  track:
    'Rate a track or write a note to begin. Every change of mind is kept here by day.',
};

const insertDayHeadings = entries =>
  Array.from(groupItems(entries, entry => entry.dayStart)).flatMap(
    ([dayStart, dayEntries]) => [
      { id: `day ${dayStart}`, kind: 'day', dayStart },
      ...dayEntries,
    ],
  );

const getItemType = item => item.kind;

function renderTimelineItem(
  { kind, dayStart, firstEvent, lastEvent, eventCount },
  currentTime,
) {
  switch (kind) {
    case 'day':
      return <DayHeading time={dayStart} currentTime={currentTime} />;
    case 'imported':
      return (
        <TimelineImportRow entity={lastEvent.entity} eventCount={eventCount} />
      );
    case 'noted':
      return <TimelineNoteRow noteId={lastEvent.noteId} />;
    default:
      return (
        <TimelineChangeRow event={lastEvent} oldValue={firstEvent.oldValue} />
      );
  }
}

export function TimelinesScreen({ navigation }) {
  const [entity, setEntity] = useState('album');
  const [entryCount, setEntryCount] = useState(TIMELINE_PAGE_SIZE);
  const isHydrated = useFocusedSelector(selectIsHydrated);
  const timeline = useFocusedSelector(
    useCallback(
      state => selectTimeline(state, entity, entryCount),
      [entity, entryCount],
    ),
  );
  const items = useMemo(
    () => insertDayHeadings(timeline.entries ?? []),
    [timeline],
  );
  const todayStart = useCurrentTime('day');
  const renderItem = useCallback(
    ({ item }) => renderTimelineItem(item, todayStart),
    [todayStart],
  );

  function handleEntityChange(newEntity) {
    setEntity(newEntity);
    setEntryCount(TIMELINE_PAGE_SIZE);
  }

  const emptyState = (
    <EmptyState
      icon="clock"
      title="No history yet"
      message={EMPTY_MESSAGES[entity]}
    >
      <Button
        variant="primary"
        label="Choose an album"
        onPress={() => navigation.navigate('Library')}
      />
    </EmptyState>
  );

  return (
    <TabScreen>
      {timeline === LOCKED ? (
        <PinGate />
      ) : (
        <PageList
          data={isHydrated ? items : null}
          renderItem={renderItem}
          getItemType={getItemType}
          onEndReached={() =>
            timeline.hasMore && setEntryCount(entryCount + TIMELINE_PAGE_SIZE)
          }
          onEndReachedThreshold={1}
          ListHeaderComponent={
            <>
              <PageTitle title="Timelines" />
              <EntityTabs entity={entity} onChange={handleEntityChange} />
            </>
          }
          ListEmptyComponent={isHydrated ? emptyState : <Spinner />}
        />
      )}
    </TabScreen>
  );
}
