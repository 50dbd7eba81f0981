import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { ListRow } from '../../components/ui/ListRow';
import { Caption, Text } from '../../components/ui/Text';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectReplacesConflicts } from '../../store/ratingImport/ratingImportSlice';
import { formatCount, formatRating, joinDetails } from '../../utils/format';

/** The value after the import, over the value that loses or whatever else is added. */
function ChangeValues({ change: { oldValue, newValue, notes, plays } }) {
  const replacesConflicts = useSelector(selectReplacesConflicts);
  const isConflict =
    oldValue !== null && newValue !== null && oldValue !== newValue;
  const value = isConflict && !replacesConflicts ? oldValue : newValue;
  const conflictDetail = replacesConflicts
    ? `was ${formatRating(oldValue)}`
    : `file has ${formatRating(newValue)}`;
  const details = [
    isConflict && conflictDetail,
    notes.length > 0 && formatCount(notes.length, 'note'),
    plays !== null && formatCount(plays.playCount, 'play'),
  ];
  return (
    <View style={styles.values}>
      {value !== null && <Text variant="rowScore">{formatRating(value)}</Text>}
      {details.filter(Boolean).map(detail => (
        <Caption key={detail}>{detail}</Caption>
      ))}
    </View>
  );
}

/** A track or album of the library, with what the file holds for it. */
export function ChangeRow({ change }) {
  const selectTarget = change.entity === 'track' ? selectTrack : selectAlbum;
  const target = useSelector(state => selectTarget(state, change.entityId));
  return (
    target && (
      <View accessible>
        <ListRow
          leading={
            <Thumbnail
              artworkUri={target.artworkUri}
              title={target.albumTitle ?? target.title}
              size={48}
            />
          }
          title={target.title}
          detail={
            change.entity === 'track'
              ? joinDetails(target.artistName, target.albumTitle)
              : joinDetails('Album', target.artistName)
          }
          numberOfLines={1}
          trailing={<ChangeValues change={change} />}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-end' },
});
