import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/library/Artwork';
import { NotOnDeviceMark } from '../../components/library/NotOnDeviceMark';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../theme/ThemeContext';
import { sizes } from '../../theme/tokens';

export const ARTWORK_SIZE = 48;

export function AlbumEntryRow({
  subject: album,
  label,
  trailing,
  children,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const artistName = (
    <Caption numberOfLines={1} style={!isLargeText && styles.fill}>
      {album.artistName}
    </Caption>
  );
  return (
    <TouchableRow {...touchableProps} style={styles.albumRow}>
      <Thumbnail
        artworkUri={album.artworkUri}
        title={album.title}
        size={ARTWORK_SIZE}
        isMissing={album.missing}
      />
      <View style={styles.albumTexts}>
        <View style={!isLargeText && styles.line}>
          <Text
            variant="rowTitle"
            numberOfLines={1}
            style={!isLargeText && styles.fill}
          >
            {album.title}
          </Text>
          {isLargeText ? artistName : trailing}
        </View>
        <View style={!isLargeText && styles.line}>
          {isLargeText ? trailing : artistName}
          <Caption>{label}</Caption>
        </View>
        {album.isManual && <NotOnDeviceMark />}
        {children}
      </View>
    </TouchableRow>
  );
}

/** A row on the line that runs down from its album's cover. */
export function TrackEntryRow({
  subject: track,
  label,
  trailing,
  children,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <TouchableRow
      {...touchableProps}
      style={[
        styles.trackRow,
        !isLargeText && styles.indentedRow,
        { borderColor: colors.border },
      ]}
    >
      <View style={styles.fill}>
        <View style={!isLargeText && styles.line}>
          <Text numberOfLines={2} style={!isLargeText && styles.fill}>
            {track.title}
          </Text>
          {trailing}
        </View>
        <Caption>{label}</Caption>
        {children}
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  albumRow: { alignItems: 'flex-start', paddingVertical: 8 },
  albumTexts: { flex: 1, gap: 1, paddingTop: 3 },
  trackRow: {
    minHeight: sizes.touchTarget,
    paddingVertical: 5,
    paddingLeft: 12,
    borderLeftWidth: 1,
  },
  indentedRow: {
    marginLeft: ARTWORK_SIZE / 2,
    paddingLeft: ARTWORK_SIZE / 2 + 11,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  fill: { flex: 1, minWidth: 0 },
});
