import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { AlbumArtwork } from '../library/AlbumArtwork';
import { Icon } from '../ui/Icon';

// For each album count, the rows of album indexes. Equal covers never share an edge.
const LAYOUTS = [
  [],
  [[0]],
  [
    [0, 1],
    [1, 0],
  ],
  [
    [0, 1],
    [2, 0],
  ],
  [
    [0, 1],
    [2, 3],
  ],
];

/** The covers of up to four albums in one square, or `icon` when there are none. */
export function Mosaic({
  albumIds = [],
  icon,
  size,
  radius = radii.thumbnail,
}) {
  const { colors } = useTheme();
  const rows = LAYOUTS[albumIds.length];
  return (
    <View
      aria-hidden
      style={[
        styles.mosaic,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: colors.border,
        },
      ]}
    >
      {rows.length === 0 && (
        <Icon
          name={icon}
          size={Math.min(48, size * 0.4)}
          color="textSecondary"
        />
      )}
      {rows.map((albumIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {albumIndexes.map(albumIndex => (
            <AlbumArtwork
              key={albumIndex}
              albumId={albumIds[albumIndex]}
              size={size / rows.length}
              radius={0}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A `Mosaic` beside text. It is omitted at a large font scale. */
export function MosaicThumbnail(mosaicProps) {
  return useIsLargeText() ? null : <Mosaic {...mosaicProps} />;
}

const styles = StyleSheet.create({
  mosaic: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
});
