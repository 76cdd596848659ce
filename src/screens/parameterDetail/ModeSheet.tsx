import { type ReactNode, useState } from 'react';

import { getProfileMinute } from '../../domain/feed/feedProfile';
import { type ControlMode, isPump, type Parameter } from '../../domain/parameters/parameter';
import { List } from '../../ui/List';
import { RadioRow } from '../../ui/RadioRow';
import { ParameterChangeSheet } from '../shared/writes/ParameterChangeSheet';

/** For a profile that has run before, asks where it starts. Neither choice is a safe default. */
export function ModeSheet({
  parameter,
  mode,
  onClose,
}: {
  parameter: Parameter;
  mode: ControlMode;
  onClose: () => void;
}): ReactNode {
  const [start, setStart] = useState<'beginning' | 'pause' | null>(null);
  const pausedMinute = isPump(parameter) && mode === 'profile' ? getProfileMinute(parameter) : 0;
  const option = {
    addition: start === 'beginning' ? { profileElapsedSec: 0 } : null,
    restriction: start === null ? 'Choose where the profile starts.' : null,
    element: (
      <List>
        <RadioRow
          title="Start from the beginning"
          isSelected={start === 'beginning'}
          onSelect={() => setStart('beginning')}
        />
        <RadioRow
          title={`Continue at minute ${Math.floor(pausedMinute)}`}
          isSelected={start === 'pause'}
          onSelect={() => setStart('pause')}
        />
      </List>
    ),
  };

  return (
    <ParameterChangeSheet
      parameter={parameter}
      change={{ field: 'mode', value: mode }}
      option={pausedMinute >= 1 ? option : undefined}
      onClose={onClose}
    />
  );
}
