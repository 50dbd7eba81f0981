import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ShareImageButton } from '../../components/share/ShareImageButton';
import { IconButton } from '../../components/ui/Button';
import { HeaderLink, ListHeader } from '../../components/ui/ListHeader';
import { useOverlay } from '../../hooks/useOverlay';
import { describeFilter } from '../../lib/albumFilter/criteria';
import { hasActiveFilter } from '../../lib/rankings/filters';
import { hasEqualScores } from '../../lib/rankings/ties';
import { selectArtist } from '../../store/library/entitySelectors';
import { formatCount, formatDate, joinDetails } from '../../utils/format';
import { useSaveAsList } from './useSaveAsList';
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
  const { showMenu } = useOverlay();
  const name = useRankingName(filters, time);
  const saveAsList = useSaveAsList(rows, name);
  const openTies = () =>
    navigation.navigate('Ties', {
      entity,
      rowIds: hasActiveFilter(entity, filters)
        ? rows.map(row => row.id)
        : undefined,
    });
  const showOptions = () =>
    showMenu({
      title: name,
      options: [
        { icon: 'gridAdd', label: 'Save as list', onPress: saveAsList },
        {
          icon: 'add',
          label: 'Add an album',
          onPress: () => navigation.navigate('ManualAlbum'),
        },
      ],
    });
  return (
    <ListHeader
      label={formatCount(rows.length, entity === 'album' ? 'album' : 'song')}
    >
      {time === null && hasEqualScores(entity, rows) && (
        <HeaderLink label="Settle ties" onPress={openTies} />
      )}
      {entity === 'album' && (
        <View style={styles.iconButtons}>
          <ShareImageButton
            heading={name}
            selectAlbums={() => rows}
            isPast={time !== null}
          />
          <IconButton
            icon="more"
            label="Ranking options"
            size={20}
            onPress={showOptions}
          />
        </View>
      )}
    </ListHeader>
  );
}

const styles = StyleSheet.create({
  // The last icon, rather than its touch target, aligns with the page gutter.
  iconButtons: { flexDirection: 'row', marginLeft: 4, marginRight: -14 },
});
