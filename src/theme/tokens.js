// Every colour is a pure grey: artwork is the only colour in the app.
export const palettes = {
  light: {
    background: '#ffffff',
    surface: '#f4f4f4',
    textPrimary: '#0a0a0a',
    textSecondary: '#5c5c5c',
    border: '#e2e2e2',
    control: '#8f8f8f',
    cover: '#1c1c1c',
    backdrop: 'rgba(0, 0, 0, 0.4)',
  },
  dark: {
    background: '#000000',
    surface: '#171717',
    textPrimary: '#f5f5f5',
    textSecondary: '#a3a3a3',
    border: '#2e2e2e',
    control: '#6b6b6b',
    cover: '#292929',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

// Android selects a font by file name, so no style sets fontWeight.
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semibold: 'HankenGrotesk-SemiBold',
};

const defineText = (fontFamily, fontSize, lineHeight, trackingEm = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing: fontSize * trackingEm,
  fontVariant: ['tabular-nums'],
});

export const typography = {
  display: defineText(fonts.regular, 46, 52, -0.03),
  pageTitle: defineText(fonts.regular, 34, 40, -0.03),
  pageScore: defineText(fonts.semibold, 34, 40, -0.03),
  title: defineText(fonts.semibold, 26, 32, -0.015),
  sectionTitle: defineText(fonts.semibold, 22, 28, -0.005),
  rowScore: defineText(fonts.semibold, 19, 24),
  note: defineText(fonts.regular, 19, 27),
  rowTitle: defineText(fonts.medium, 15, 20),
  rowValue: defineText(fonts.semibold, 15, 20),
  body: defineText(fonts.regular, 15, 22),
  button: defineText(fonts.medium, 14.5, 20),
  caption: defineText(fonts.regular, 13.5, 19),
  label: {
    ...defineText(fonts.medium, 11, 15, 0.08),
    textTransform: 'uppercase',
  },
  footnote: defineText(fonts.regular, 11, 15),
};

export const radii = {
  thumbnail: 6,
  artwork: 10,
  card: 12,
  sheet: 22,
  capsule: 999,
};

export const sizes = {
  gutter: 22,
  barMargin: 14,
  touchTarget: 48,
  header: 52,
  tabBar: 56,
  miniPlayer: 52,
  barGap: 6,
  maxContentWidth: 640,
};

/** Text in a fixed-size control scales only this far. */
export const CONTROL_MAX_FONT_SCALE = 1.3;

/** These `typography` entries start large, and scale only this far. */
export const maxFontScales = {
  display: 1.1,
  pageTitle: 1.4,
  pageScore: 1.4,
  title: 1.4,
  sectionTitle: 1.6,
  rowScore: 1.6,
};

export const DISABLED_OPACITY = 0.4;
