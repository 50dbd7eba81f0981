import { createContext, useContext } from 'react';
import { palettes } from './tokens';

const THEMES = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

/** Returns `{ scheme, colors }`. */
export const useTheme = () => useContext(ThemeContext);
