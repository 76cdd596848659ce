import type { ScaledSize } from 'react-native';

import type { ValueVariant } from '../../ui/ReadingText';

const NARROW_PHONE_BREAKPOINT = 360;
const LARGE_TABLET_BREAKPOINT = 720;
const MAX_COLUMN_COUNT = 5;

const PREFERRED_COLUMN_WIDTH = 200;

/** At font scale 1. They leave room for the widest value, "Detected", which is 4 em wide. */
const MIN_TWO_COLUMN_WIDTHS = { smallValue: 300, value: 330, largeValue: 400 };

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
  if (scaledWidth < MIN_TWO_COLUMN_WIDTHS[valueVariant]) {
    return 1;
  }
  return Math.min(MAX_COLUMN_COUNT, Math.max(2, Math.floor(scaledWidth / PREFERRED_COLUMN_WIDTH)));
}
