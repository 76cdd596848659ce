import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../ui/theme';
import type { Size } from '../historyChart/trendLayout';

/** The header, the tab bar and the screen's vertical padding, at font scale 1. */
const SURROUNDING_HEIGHT = 128;

/** Returns the space that a tab's content can fill without scrolling. */
export function useTabContentSize(): Size {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: width - insets.left - insets.right - 2 * SPACING.medium,
    height: height - insets.top - insets.bottom - SURROUNDING_HEIGHT,
  };
}
