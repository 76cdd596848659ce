import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from './theme';

/** A card of rows with a separator between them. */
export function List({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    paddingHorizontal: SPACING.large,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
