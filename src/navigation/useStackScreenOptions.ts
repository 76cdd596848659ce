import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform, useWindowDimensions } from 'react-native';

import { MAX_HEADER_FONT_SCALE, TEXT_STYLES } from '../ui/theme';

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { fontScale } = useWindowDimensions();
  const { fontSize, fontWeight } = TEXT_STYLES.heading;
  // Only Android scales the native title, and that title has no maxFontSizeMultiplier.
  const excessScale =
    Platform.OS === 'android' ? Math.max(1, fontScale / MAX_HEADER_FONT_SCALE) : 1;
  return {
    headerBackButtonDisplayMode: 'minimal',
    // The iOS back menu can remove several screens in one step, which bypasses usePreventRemove.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    // On iOS 26 a swipe anywhere would go back, including one that pans a chart.
    fullScreenGestureEnabled: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: Math.round(fontSize / excessScale), fontWeight },
  };
}
