import { StyleSheet, View } from 'react-native';
import { PageScrollView } from '../components/nav/PageScroll';
import { Button, IconButton } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { Heading } from '../components/ui/Text';
import { useOverlay } from '../hooks/useOverlay';
import { sizes } from '../theme/tokens';
import { MonthStacks } from './year/MonthStacks';
import { YearFigures } from './year/YearFigures';
import { YearHighlights } from './year/YearHighlights';
import { YearPage } from './year/YearPage';

function YearSummary({ summary, navigation }) {
  const { showMenu } = useOverlay();
  const { year, years, months, isEmpty } = summary;
  const openList = (listName, rating) =>
    navigation.navigate('YearAlbums', { year, listName, rating });
  const openDiary = monthIndex =>
    navigation.navigate('Diary', { year, monthIndex });
  const lastMonthIndex = months.findLastIndex(
    month => month.albumPlays.length > 0,
  );
  const pickYear = () =>
    showMenu({
      title: 'Your year',
      selectedValue: year,
      options: years.map(value => ({
        label: String(value),
        value,
        onPress: () => navigation.setParams({ year: value }),
      })),
    });

  return (
    <PageScrollView>
      <View style={styles.titleRow}>
        <Heading variant="pageTitle">{`Your ${year}`}</Heading>
        {years.some(otherYear => otherYear !== year) && (
          <IconButton
            icon="chevronDown"
            label="Choose a year"
            size={18}
            onPress={pickYear}
          />
        )}
        {lastMonthIndex >= 0 && (
          <View style={styles.diaryButton}>
            <Chip label="Diary" onPress={() => openDiary(lastMonthIndex)} />
          </View>
        )}
      </View>
      {isEmpty ? (
        <EmptyState
          icon="clock"
          title="No listens yet"
          message="Play an album through or rate its tracks, and your year takes shape here."
        >
          <Button
            variant="primary"
            label="Choose an album"
            onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          />
        </EmptyState>
      ) : (
        <>
          <YearFigures summary={summary} onOpenList={openList} />
          <MonthStacks months={months} onOpenMonth={openDiary} />
          <YearHighlights summary={summary} onOpenList={openList} />
        </>
      )}
    </PageScrollView>
  );
}

const getImage = ({ year, lists }) => ({
  heading: `My ${year}`,
  // A year can have ratings or partial listens, and no complete listen.
  items: lists.heard.length > 0 ? lists.heard : lists.all,
});

export function YearScreen({ navigation, route }) {
  return (
    <YearPage title="Your year" year={route.params?.year} getImage={getImage}>
      {summary => <YearSummary summary={summary} navigation={navigation} />}
    </YearPage>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginVertical: 6,
  },
  diaryButton: { marginLeft: 'auto' },
});
