import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

export function Grid({ columnCount, children }: GridProps): ReactNode {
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { padding: SPACING.tiny },
});
