// The lengths that these components take are in the units of lib/shareImage/imageLayout.js.
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { TypographicCover } from '../../components/library/TypographicCover';
import { useArtworkUri } from '../../hooks/useArtworkUri';
import { useTheme } from '../../theme/ThemeContext';
import { fonts } from '../../theme/tokens';

/** `unit` is one unit in points. `setPendingCoverCount` is a state setter. */
export const ImageContext = createContext(null);

export const useUnit = () => useContext(ImageContext).unit;

export function ImageText({
  size,
  font = 'regular',
  color = 'textPrimary',
  numberOfLines = 1,
  style,
  children,
}) {
  const fontSize = size * useUnit();
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      style={[
        styles.text,
        {
          fontFamily: fonts[font],
          fontSize,
          lineHeight: fontSize * 1.3,
          color: colors[color],
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}

/** A number, which is never truncated to make room for the text beside it. */
export function ImageFigure({ style, ...textProps }) {
  return (
    <ImageText
      {...textProps}
      numberOfLines={0}
      style={[styles.figure, style]}
    />
  );
}

/** Counts as pending until its artwork has loaded or failed. A missing album is not greyed. */
export function ImageCover({ album, size }) {
  const { unit, setPendingCoverCount } = useContext(ImageContext);
  const { colors } = useTheme();
  const width = size * unit;
  const imageUri = useArtworkUri(album.artworkUri, width);
  const [loadedUri, setLoadedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const hasNoImage = imageUri === null || imageUri === failedUri;
  const isPending = !hasNoImage && imageUri !== loadedUri;

  useLayoutEffect(() => {
    if (!isPending) {
      return undefined;
    }
    setPendingCoverCount(count => count + 1);
    return () => setPendingCoverCount(count => count - 1);
  }, [isPending, setPendingCoverCount]);

  return (
    <View
      testID="artwork"
      style={[
        styles.cover,
        {
          width,
          height: width,
          borderRadius: Math.min(14, size * 0.05) * unit,
          backgroundColor: colors.cover,
        },
      ]}
    >
      {hasNoImage && (
        <TypographicCover
          title={album.title}
          artistName={album.artistName}
          size={width}
        />
      )}
      {!hasNoImage && imageUri !== undefined && (
        <Image
          key={imageUri}
          testID="imageCover"
          source={{ uri: imageUri }}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onLoad={() => setLoadedUri(imageUri)}
          onError={() => setFailedUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left title also starts at the edge of its cover.
  text: { minWidth: 0, textAlign: 'left' },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
