import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

/** Spreads its children over one line, and wraps them when large text does not fit. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.tiny,
  },
});
