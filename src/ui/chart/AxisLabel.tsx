import type { ReactNode } from 'react';

import { Text } from '../Text';

export function AxisLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="axis" color="secondaryText" allowFontScaling={false}>
      {label}
    </Text>
  );
}
