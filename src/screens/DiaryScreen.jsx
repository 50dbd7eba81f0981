import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { PageList } from '../components/nav/PageScroll';
import { PageTitle } from '../components/nav/Screen';
import { IconButton } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListHeading } from '../components/ui/ListHeading';
import { formatCount, formatMonth, joinDetails } from '../utils/format';
import { createDiaryItems, DiaryRow } from './year/DiaryRow';
import { YearPage } from './year/YearPage';

const PARTIAL_HEADING = { id: 'heading' };

function createItems(albumPlays) {
  const items = createDiaryItems(albumPlays);
  const partialItems = items.filter(item => !item.albumPlay.isComplete);
  return items
    .filter(item => item.albumPlay.isComplete)
    .concat(partialItems.length > 0 ? PARTIAL_HEADING : [], partialItems);
}

const getItemType = item => (item === PARTIAL_HEADING ? 'heading' : 'row');

const renderItem = ({ item }) =>
  item === PARTIAL_HEADING ? (
    <ListHeading>Heard in part, or rated</ListHeading>
  ) : (
    <DiaryRow albumId={item.albumId} albumPlay={item.albumPlay} />
  );

function Diary({ months, monthIndex, onChange }) {
  const { startTime, albumIds, albumPlays, playCount } = months[monthIndex];
  const renderMonthButton = (icon, label, index) => (
    <IconButton
      icon={icon}
      label={label}
      size={18}
      disabled={months[index] === undefined}
      onPress={() => onChange(index)}
    />
  );
  return (
    <PageList
      data={createItems(albumPlays)}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={
        <PageTitle
          title={dayjs(startTime).format('MMMM')}
          description={joinDetails(
            dayjs(startTime).year(),
            playCount > 0 &&
              `${formatCount(playCount, 'listen')} to ${formatCount(albumIds.length, 'album')}`,
          )}
          action={
            <View style={styles.monthButtons}>
              {renderMonthButton(
                'chevronLeft',
                'Previous month',
                monthIndex - 1,
              )}
              {renderMonthButton('chevronRight', 'Next month', monthIndex + 1)}
            </View>
          }
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="clock"
          title="No listens"
          message="Nothing was played or rated. Try another month."
        />
      }
    />
  );
}

/** One month's listens. */
export function DiaryScreen({ navigation, route }) {
  const { year, monthIndex } = route.params;
  return (
    <YearPage title={formatMonth(new Date(year, monthIndex))} year={year}>
      {({ months }) => (
        <Diary
          months={months}
          monthIndex={monthIndex}
          onChange={index => navigation.setParams({ monthIndex: index })}
        />
      )}
    </YearPage>
  );
}

const styles = StyleSheet.create({
  monthButtons: { flexDirection: 'row', marginRight: -16 },
});
