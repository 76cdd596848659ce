import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { TEXT_STYLES, useColors, useIsDarkMode } from '../ui/theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu can remove several screens at once, which bypasses usePreventRemove.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  // On iOS 26 a swipe anywhere would go back, including one that pans a chart.
  fullScreenGestureEnabled: false,
  headerTitleAlign: 'center',
  headerTitleStyle: TEXT_STYLES.heading,
};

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
