import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useArtworkUri } from '../../hooks/useArtworkUri';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../theme/ThemeContext';
import { DISABLED_OPACITY, radii } from '../../theme/tokens';
import { TypographicCover } from './TypographicCover';

const MAX_THUMBNAIL_SIZE = 120;

const getDefaultRadius = size =>
  size > MAX_THUMBNAIL_SIZE ? radii.artwork : radii.thumbnail;

/** A square cover, or a grey tile with its `title` and `artistName`. */
export function Artwork({
  artworkUri,
  title,
  artistName,
  size,
  radius,
  isMissing = false,
}) {
  const imageUri = useArtworkUri(artworkUri, size);
  const [failedUri, setFailedUri] = useState(null);
  const hasNoImage = imageUri === null || imageUri === failedUri;
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      testID="artwork"
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: radius ?? getDefaultRadius(size),
          backgroundColor: colors.cover,
        },
      ]}
    >
      {hasNoImage && (
        <TypographicCover
          title={title}
          artistName={artistName}
          size={size}
          isRound={radius >= size / 2}
        />
      )}
      {!hasNoImage && imageUri !== undefined && (
        <Image
          key={imageUri}
          source={{ uri: imageUri }}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(imageUri)}
          style={[StyleSheet.absoluteFill, isMissing && styles.missing]}
        />
      )}
    </View>
  );
}

/** An `Artwork` beside text. It is omitted at a large font scale. */
export function Thumbnail(artworkProps) {
  return useIsLargeText() ? null : <Artwork {...artworkProps} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  missing: { opacity: DISABLED_OPACITY, filter: 'grayscale(1)' },
});
