import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { TextScaleContext } from '../Text';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '../theme';

export const MIN_LEGEND_HEIGHT = 28;
/** At text scale 1: a title beside one value, and beside two. */
const MIN_INLINE_WIDTH = 150;
const MIN_INLINE_COMPARISON_WIDTH = 250;

export interface LegendLayout {
  height: number;
  titleHeight: number;
  /** From the top of the legend. */
  valueTop: number;
}

/** The layout is calculated, not measured, so that a line can never be drawn off its value axis. */
export function useLegendLayout(
  plotWidth: number,
  hasComparison: boolean,
  isEnlarged: boolean,
): LegendLayout {
  const scale = useWindowDimensions().fontScale * use(TextScaleContext);
  const lineHeight = Math.ceil(scale * TEXT_STYLES.caption.lineHeight);
  const titleHeight = Math.max(
    lineHeight + SPACING.tiny,
    isEnlarged ? MIN_TOUCH_SIZE : MIN_LEGEND_HEIGHT,
  );
  const isInline =
    plotWidth / scale >= (hasComparison ? MIN_INLINE_COMPARISON_WIDTH : MIN_INLINE_WIDTH);
  return isInline
    ? { height: titleHeight, titleHeight, valueTop: (titleHeight - lineHeight) / 2 }
    : { height: titleHeight + lineHeight, titleHeight, valueTop: titleHeight - SPACING.tiny };
}
