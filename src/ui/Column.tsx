import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from './theme';

interface ColumnProps {
  gap: keyof typeof SPACING;
  children: ReactNode;
}

export function Column({ gap, children }: ColumnProps): ReactNode {
  return <View style={{ gap: SPACING[gap], flexShrink: 1 }}>{children}</View>;
}
