import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useColors, useIsDarkMode } from '../ui/theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useIsDarkMode(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.critical,
    },
  };
}
