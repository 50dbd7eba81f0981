import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { usePageLayout } from '../../hooks/usePageLayout';
import { IMAGE_PADDING, IMAGE_WIDTH } from '../../lib/shareImage/imageLayout';
import { ThemeProvider, useTheme } from '../../theme/ThemeContext';
import { palettes, radii } from '../../theme/tokens';
import { ImageContext, ImageFigure, ImageText } from './imageParts';

const BORDER_WIDTH = 1;

/**
 * Lays the image out `pixelWidth` device pixels wide in the view `ref`, and shows it
 * scaled to the page. A capture of that view ignores its parent's transform.
 */
export function ImageCanvas({
  ref,
  heading,
  scheme,
  pixelWidth,
  setPendingCoverCount,
  children,
}) {
  const { colors } = useTheme();
  const width = pixelWidth / PixelRatio.get();
  const [height, setHeight] = useState(width);
  const unit = width / IMAGE_WIDTH;
  const scale = (usePageLayout().contentWidth - 2 * BORDER_WIDTH) / width;
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${heading}`}
      style={[
        styles.frame,
        {
          height: Math.floor(height * scale) + 2 * BORDER_WIDTH,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={[styles.scaled, { width, transform: [{ scale }] }]}>
        <View
          ref={ref}
          collapsable={false}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          style={{
            padding: IMAGE_PADDING * unit,
            gap: 34 * unit,
            backgroundColor: palettes[scheme].background,
          }}
        >
          <ThemeProvider scheme={scheme}>
            <ImageContext value={{ unit, setPendingCoverCount }}>
              <View style={[styles.header, { gap: 40 * unit }]}>
                <ImageText
                  size={heading.length > 28 ? 44 : 60}
                  font="semibold"
                  numberOfLines={5}
                  style={styles.heading}
                >
                  {heading}
                </ImageText>
                <ImageFigure size={30} font="medium" color="textSecondary">
                  verso
                </ImageFigure>
              </View>
              {children}
            </ImageContext>
          </ThemeProvider>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  scaled: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
  },
  header: { flexDirection: 'row', alignItems: 'baseline' },
  heading: { flex: 1 },
});
