import type { ScaledSize } from 'react-native';

import type { ValueVariant } from '../../ui/ReadingText';

const MIN_TWO_COLUMN_WIDTH = 300;
/** Below this width, "Detected" and "0.050 L/min" in the `value` variant do not fit a column. */
const MIN_PHONE_WIDTH = 360;
const MIN_TABLET_SIDE = 720;
const PHONE_COLUMN_WIDTH = 200;
const TABLET_COLUMN_WIDTH = 240;
const MAX_COLUMN_COUNT = 5;

interface TileLayout {
  columnCount: number;
  valueVariant: ValueVariant;
}

/** Divides the window size by `fontScale`, so that each breakpoint also covers large text. */
export function getTileLayout({ width, height, fontScale }: Omit<ScaledSize, 'scale'>): TileLayout {
  const scaledWidth = width / fontScale;
  if (scaledWidth < MIN_TWO_COLUMN_WIDTH) {
    return { columnCount: 1, valueVariant: 'value' };
  }
  if (scaledWidth < MIN_PHONE_WIDTH) {
    return { columnCount: 2, valueVariant: 'smallValue' };
  }
  if (Math.min(width, height) / fontScale < MIN_TABLET_SIDE) {
    return { columnCount: countColumns(scaledWidth, PHONE_COLUMN_WIDTH), valueVariant: 'value' };
  }
  return {
    columnCount: countColumns(scaledWidth, TABLET_COLUMN_WIDTH),
    valueVariant: 'largeValue',
  };
}

function countColumns(scaledWidth: number, columnWidth: number): number {
  return Math.min(MAX_COLUMN_COUNT, Math.max(2, Math.floor(scaledWidth / columnWidth)));
}
