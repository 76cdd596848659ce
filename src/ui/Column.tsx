import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from './theme';

/** Stacks related lines closer together than a `Card` or a `Screen` does. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ gap: SPACING.tiny, flexShrink: 1 }}>{children}</View>;
}
