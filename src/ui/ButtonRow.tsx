import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

/** Buttons that share a line, or stack when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement);
  if (buttons.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
