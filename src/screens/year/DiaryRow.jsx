import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AlbumRow } from '../../components/library/MediaRows';
import { Caption, Text } from '../../components/ui/Text';
import { formatCount, formatDuration } from '../../utils/format';

function describeAlbumPlay({
  isLogged,
  isComplete,
  durationSec,
  finishedTrackCount,
}) {
  if (isLogged) {
    return 'Logged';
  }
  if (isComplete) {
    return formatDuration(durationSec);
  }
  return finishedTrackCount === 0
    ? 'Rated'
    : formatCount(finishedTrackCount, 'track');
}

/** Returns a month's `albumPlays` as list items, oldest first. */
export const createDiaryItems = albumPlays =>
  albumPlays
    .map(item => ({
      ...item,
      id: `${item.albumId} ${item.albumPlay.startTime}`,
    }))
    .sort(
      (left, right) =>
        left.albumPlay.startTime - right.albumPlay.startTime ||
        left.albumId - right.albumId,
    );

export function DiaryRow({ albumId, albumPlay }) {
  return (
    <AlbumRow
      albumId={albumId}
      trailing={
        <View style={styles.trailing}>
          <Text variant="rowValue">
            {dayjs(albumPlay.startTime).format('D MMM')}
          </Text>
          <Caption>{describeAlbumPlay(albumPlay)}</Caption>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
});
