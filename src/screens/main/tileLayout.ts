import type { ScaledSize } from 'react-native';

import type { ValueVariant } from '../../ui/ReadingText';

const NARROW_PHONE_BREAKPOINT = 360;
const LARGE_TABLET_BREAKPOINT = 720;
const MAX_COLUMN_COUNT = 5;

/** At font scale 1. They leave room for the widest value, "Detected", which is 4 em wide. */
const WIDTHS_BY_VARIANT = {
  smallValue: { minTwoColumnWidth: 300, preferredColumnWidth: 200 },
  value: { minTwoColumnWidth: 330, preferredColumnWidth: 200 },
  largeValue: { minTwoColumnWidth: 400, preferredColumnWidth: 240 },
};

interface TileLayout {
  columnCount: number;
  valueVariant: ValueVariant;
}

/** A larger `fontScale` reduces `columnCount` only, so that it never shrinks a value. */
export function getTileLayout({ width, height, fontScale }: Omit<ScaledSize, 'scale'>): TileLayout {
  const valueVariant = getValueVariant(Math.min(width, height));
  return { columnCount: getColumnCount(width / fontScale, valueVariant), valueVariant };
}

function getValueVariant(shorterSideLength: number): ValueVariant {
  if (shorterSideLength < NARROW_PHONE_BREAKPOINT) {
    return 'smallValue';
  }
  return shorterSideLength < LARGE_TABLET_BREAKPOINT ? 'value' : 'largeValue';
}

function getColumnCount(scaledWidth: number, valueVariant: ValueVariant): number {
  const { minTwoColumnWidth, preferredColumnWidth } = WIDTHS_BY_VARIANT[valueVariant];
  if (scaledWidth < minTwoColumnWidth) {
    return 1;
  }
  return Math.min(MAX_COLUMN_COUNT, Math.max(2, Math.floor(scaledWidth / preferredColumnWidth)));
}
