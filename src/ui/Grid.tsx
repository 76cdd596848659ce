import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';
import { useScaledWidth } from './useScaledWidth';

const MIN_TWO_COLUMN_WIDTH = 300;
const PREFERRED_COLUMN_WIDTH = 200;
const MAX_COLUMN_COUNT = 5;

/** Equal columns; their count follows the window width and the text size. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  const columnCount = getColumnCount(useScaledWidth());
  // Rounded down, because three widths of 33.333… % can add up to more than the row.
  const columnPercent = Math.floor(10_000 / columnCount) / 100;
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, { width: `${columnPercent}%` }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

function getColumnCount(scaledWidth: number): number {
  if (scaledWidth < MIN_TWO_COLUMN_WIDTH) {
    return 1;
  }
  return Math.min(MAX_COLUMN_COUNT, Math.max(2, Math.floor(scaledWidth / PREFERRED_COLUMN_WIDTH)));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { padding: SPACING.tiny },
});
