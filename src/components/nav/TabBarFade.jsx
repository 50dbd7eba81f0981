import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useTheme } from '../../theme/ThemeContext';

const GRADIENT_STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 0.12, stopOpacity: 0.3 },
  { offset: 0.3, stopOpacity: 0.85 },
  { offset: 0.42, stopOpacity: 1 },
];

/** Fades scrolling content into the background behind the tab bar. */
export function TabBarFade() {
  const { colors } = useTheme();
  const height = useBottomClearance();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            {GRADIENT_STOPS.map(stop => (
              <Stop key={stop.offset} {...stop} stopColor={colors.background} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
