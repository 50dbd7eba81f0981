import { StyleSheet, View } from 'react-native';
import { Caption, Heading } from '../ui/Text';
import { Thumbnail } from './Artwork';

/** The cover and title of `item`, an album or a track, above the caption `detail`. */
export function MediaSheetHeader({ item, detail, style }) {
  return (
    <View style={[styles.header, style]}>
      <Thumbnail
        artworkUri={item.artworkUri}
        title={item.albumTitle ?? item.title}
        size={58}
        isMissing={item.missing}
      />
      <View style={styles.texts}>
        <Heading numberOfLines={3}>{item.title}</Heading>
        <Caption>{detail}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
