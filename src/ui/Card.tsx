import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from './theme';

export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.medium,
    padding: SPACING.large,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
