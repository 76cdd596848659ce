import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MAX_HEADER_FONT_SCALE } from './theme';

interface TableRowProps {
  cells: readonly string[];
  variant: 'header' | 'body' | 'struckOut';
}

/** Cells of equal width. They scale like a header, because more would no longer fit across a phone. */
export function TableRow({ cells, variant }: TableRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant === 'header' ? 'axis' : 'caption'}
          color={variant === 'body' ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.cell, variant === 'struckOut' && styles.struckOut]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  cell: { flex: 1, textAlign: 'center' },
  struckOut: { textDecorationLine: 'line-through' },
});
