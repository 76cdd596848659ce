import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

interface SplitLayoutProps {
  /** Otherwise `second` follows below `first`. Both stay mounted when this changes. */
  isSideBySide: boolean;
  first: ReactNode;
  second: ReactNode;
}

export function SplitLayout({ isSideBySide, first, second }: SplitLayoutProps): ReactNode {
  const partStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={[styles.stack, isSideBySide && styles.row]}>
      <View style={partStyle}>{first}</View>
      <View style={partStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.medium },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
