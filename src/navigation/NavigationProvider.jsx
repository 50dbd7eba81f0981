import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme/ThemeContext';

const FIXED_DOCUMENT_TITLE = { enabled: false };

export function NavigationProvider({ children }) {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.textPrimary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.textPrimary,
      },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={FIXED_DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
