import { memo } from 'react';

import { Text } from '../Text';

export const AxisLabel = memo(function AxisLabel({ label }: { label: string }) {
  return (
    <Text variant="axis" color="secondaryText" allowFontScaling={false}>
      {label}
    </Text>
  );
});
