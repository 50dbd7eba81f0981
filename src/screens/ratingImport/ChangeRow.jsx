import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { ListRow } from '../../components/ui/ListRow';
import { Caption, Text } from '../../components/ui/Text';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectReplacesConflicts } from '../../store/ratingImport/ratingImportSlice';
import {
  formatCount,
  formatInteger,
  formatRating,
  joinDetails,
} from '../../utils/format';

/** The value after the import, over the discarded value or the other additions. */
function ChangeValues({ change }) {
  const { oldValue, newValue, isConflict, notes, plays } = change;
  const replacesConflicts = useSelector(selectReplacesConflicts);
  const value = isConflict && !replacesConflicts ? oldValue : newValue;
  const conflictDetail = replacesConflicts
    ? `was ${oldValue === null ? 'cleared' : formatRating(oldValue)}`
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

function describeRows(entries) {
  const numbers = entries.map(entry => entry.rowNumber).filter(Boolean);
  if (numbers.length > 2) {
    return formatCount(numbers.length, 'row');
  }
  const noun = numbers.length === 1 ? 'Row' : 'Rows';
  return (
    numbers.length > 0 && `${noun} ${numbers.map(formatInteger).join(' and ')}`
  );
}

function describeNewTarget({ newTarget: { album, track }, entries: [entry] }) {
  return track
    ? { title: track.title, artistName: track.artist, albumTitle: entry.album }
    : { title: album.title, artistName: album.artist };
}

/** A track or album, with what the file holds for it. */
export function ChangeRow({ change }) {
  const selectTarget = change.entity === 'track' ? selectTrack : selectAlbum;
  const storedTarget = useSelector(state =>
    change.newTarget ? null : selectTarget(state, change.entityId),
  );
  const target = change.newTarget ? describeNewTarget(change) : storedTarget;
  return (
    target && (
      <View accessible>
        <ListRow
          leading={
            <Thumbnail
              artworkUri={target.artworkUri ?? null}
              title={target.albumTitle ?? target.title}
              size={48}
            />
          }
          title={target.title}
          detail={joinDetails(
            describeRows(change.entries),
            change.entity === 'album' && 'Album',
            target.artistName,
            target.albumTitle,
          )}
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
