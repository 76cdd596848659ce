import type { ReactNode } from 'react';

import { RATE_UNITS, type RateUnit } from '../../domain/feed/rateInput';
import { SegmentedControl } from '../../ui/SegmentedControl';

const UNIT_LABELS: Record<RateUnit, string> = { '%': 'Rate in %', 'mL/h': 'Rate in mL/h' };

export function RateUnitPicker({
  unit,
  onSelect,
}: {
  unit: RateUnit;
  onSelect: (unit: RateUnit) => void;
}): ReactNode {
  return (
    <SegmentedControl
      accessibleName="Unit of the rate"
      values={RATE_UNITS}
      labels={UNIT_LABELS}
      selectedValue={unit}
      onSelect={onSelect}
    />
  );
}
