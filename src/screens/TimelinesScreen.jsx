import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EntityTabs } from '../components/library/EntityTabs';
import { PinGate } from '../components/lock/PinGate';
import { PageList } from '../components/nav/PageScroll';
import {
  MIN_TAB_HEADER_HEIGHT,
  PageTitle,
  TabScreen,
} from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { HeaderLink, ListHeader } from '../components/ui/ListHeader';
import { Spinner } from '../components/ui/Spinner';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useOverlay } from '../hooks/useOverlay';
import { insertHeadings } from '../lib/timeline/insertHeadings';
import { selectIsLocked } from '../store/lock/lockSlice';
import { selectIsHydrated } from '../store/storage/storageSlice';
import {
  selectTimeline,
  TIMELINE_PAGE_SIZE,
} from '../store/timeline/selectors';
import { formatMonth } from '../utils/format';
import { formatDay } from './timelines/DayHeading';
import { LATEST, MonthPickerSheet } from './timelines/MonthPickerSheet';
import { getItemType, TimelineRow } from './timelines/TimelineRow';

const EMPTY_MESSAGES = {
  album:
    'Rate a track to begin. Each album’s first score, later changes and notes are kept here by day.',
  track:
    'Rate a track or write a note to begin. Every change of mind is kept here by day.',
};

export function TimelinesScreen({ navigation }) {
  const { openSheet } = useOverlay();
  const currentTime = useCurrentTime('day');
  const [entity, setEntity] = useState('album');
  const [endTime, setEndTime] = useState(LATEST.value);
  const [entryCount, setEntryCount] = useState(TIMELINE_PAGE_SIZE);
  const isLocked = useSelector(selectIsLocked);
  const timeline = useSelector(state =>
    selectIsHydrated(state)
      ? selectTimeline(state, entity, { currentTime, endTime, entryCount })
      : null,
  );
  if (isLocked) {
    return (
      <TabScreen>
        <PinGate />
      </TabScreen>
    );
  }

  function showTimeline(newEntity, newEndTime) {
    setEntity(newEntity);
    setEndTime(newEndTime);
    setEntryCount(TIMELINE_PAGE_SIZE);
  }

  async function pickMonth() {
    const newEndTime = await openSheet(MonthPickerSheet, {
      entity,
      selectedEndTime: endTime,
    });
    if (newEndTime !== undefined) {
      showTimeline(entity, newEndTime);
    }
  }

  const isLatest = endTime === LATEST.value;
  const items = timeline && insertHeadings(timeline.entries);
  // The first day's heading shares the header's line with the month picker.
  const firstDay = items?.[0]?.kind === 'day' ? items[0] : undefined;
  const header = (
    <>
      <PageTitle
        title="Timelines"
        action={
          <Chip label="Your year" onPress={() => navigation.navigate('Year')} />
        }
      />
      <EntityTabs
        entity={entity}
        onChange={newEntity => showTimeline(newEntity, endTime)}
      />
      {(!isLatest || timeline?.entries.length > 0) && (
        <ListHeader
          label={firstDay && formatDay(firstDay.time, currentTime)}
          labelRole={firstDay && 'heading'}
        >
          <HeaderLink
            label={isLatest ? 'Jump to a month' : formatMonth(endTime)}
            icon="chevronDown"
            onPress={pickMonth}
          />
        </ListHeader>
      )}
    </>
  );
  const emptyState = isLatest ? (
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
  ) : (
    <EmptyState
      icon="clock"
      title="Nothing by then"
      message="This timeline starts later. Choose a more recent month."
    >
      <Button
        label="Back to today"
        onPress={() => showTimeline(entity, LATEST.value)}
      />
    </EmptyState>
  );

  return (
    <TabScreen>
      <PageList
        data={firstDay ? items.slice(1) : items}
        renderItem={({ item }) => (
          <TimelineRow {...item} entity={entity} currentTime={currentTime} />
        )}
        resetKey={`${entity} ${endTime}`}
        minHeaderHeight={MIN_TAB_HEADER_HEIGHT}
        getItemType={getItemType}
        onEndReached={() =>
          timeline?.hasMore && setEntryCount(entryCount + TIMELINE_PAGE_SIZE)
        }
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListEmptyComponent={timeline === null ? <Spinner /> : emptyState}
      />
    </TabScreen>
  );
}
