import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Severity } from '../domain/alarms/severity';
import { createThemedStyles, RADII, SPACING } from './theme';

interface CardProps {
  /** Colours the border. */
  severity?: Severity;
  children: ReactNode;
}

export function Card({ severity, children }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, severity && styles[severity]]}>{children}</View>;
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
  critical: { borderColor: colors.critical },
  warning: { borderColor: colors.warning },
}));
