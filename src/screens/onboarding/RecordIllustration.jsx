import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const GROOVE_RADII = [46, 56, 66, 76, 86];
const DISC_CENTER = { cx: 222, cy: 100 };

/** A record sliding out of a sleeve that has notes on its back. */
export function RecordIllustration() {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      style={StyleSheet.absoluteFill}
    >
      <Circle {...DISC_CENTER} r={95} fill={colors.textPrimary} />
      {GROOVE_RADII.map(radius => (
        <Circle
          key={radius}
          {...DISC_CENTER}
          r={radius}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={0.7}
        />
      ))}
      <Circle {...DISC_CENTER} r={32} fill={colors.background} />
      <Circle {...DISC_CENTER} r={3.5} fill={colors.textPrimary} />
      <Rect
        x={1}
        y={1}
        width={198}
        height={198}
        rx={10}
        fill={colors.surface}
        stroke={colors.border}
      />
      <Path
        d="M24 32h44"
        stroke={colors.textPrimary}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M24 56h150M24 72h136M24 88h144M24 104h78"
        stroke={colors.control}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M24 154v18M39 158v10M54 154v18M69 158v10M84 154v18M99 158v10M114 154v18M129 158v10"
        stroke={colors.textPrimary}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M144 149v28"
        stroke={colors.textPrimary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M159 158v10M174 154v18"
        stroke={colors.control}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
