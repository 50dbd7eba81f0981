import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ShareImageButton } from '../../components/share/ShareImageButton';
import { Button } from '../../components/ui/Button';
import { Label } from '../../components/ui/Text';
import { describeFilter } from '../../lib/albumFilter/criteria';
import { hasActiveFilter } from '../../lib/rankings/filters';
import { hasEqualScores } from '../../lib/rankings/ties';
import { selectArtist } from '../../store/library/entitySelectors';
import { sizes } from '../../theme/tokens';
import { formatCount, formatDate, joinDetails } from '../../utils/format';
import { SaveListButton } from './SaveListButton';
import { formatYears } from './YearPickerSheet';

function useRankingName(
  { artistId, years, firstHeardYear, ...albumFilter },
  time,
) {
  const artist = useSelector(state => selectArtist(state, artistId));
  const filterText = joinDetails(
    artist?.name,
    years !== null &&
      `Best of ${years.first === years.last ? '' : 'the '}${formatYears(years)}`,
    describeFilter(albumFilter),
    firstHeardYear !== null && `First heard in ${firstHeardYear}`,
  );
  return joinDetails(
    filterText || 'My top albums',
    time !== null && formatDate(time),
  );
}

/** The length of the ranking `rows` at `time` (null for today), and its actions. */
export function RankingActions({ entity, rows, filters, time }) {
  const navigation = useNavigation();
  const name = useRankingName(filters, time);
  const openTies = () =>
    navigation.navigate('Ties', {
      entity,
      rowIds: hasActiveFilter(entity, filters)
        ? rows.map(row => row.id)
        : undefined,
    });
  return (
    <View style={styles.row}>
      <Label style={styles.count}>
        {formatCount(rows.length, entity === 'album' ? 'album' : 'song')}
      </Label>
      {time === null && hasEqualScores(entity, rows) && (
        <Button
          variant="plain"
          label="Settle ties"
          onPress={openTies}
          style={styles.button}
        />
      )}
      {entity === 'album' && (
        <>
          <SaveListButton defaultName={name} rows={rows} />
          <ShareImageButton
            heading={name}
            selectAlbums={() => rows}
            isPast={time !== null}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginRight: -14,
    marginVertical: -4,
  },
  count: { flexGrow: 1 },
  button: { paddingHorizontal: 13 },
});
