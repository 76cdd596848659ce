import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { IconLabel } from './IconLabel';

/** Displays why the controls beside it are disabled; renders nothing when `restriction` is null. */
export function RestrictionNote({ restriction }: { restriction: string | null }): ReactNode {
  return (
    restriction !== null && (
      <IconLabel icon={Lock} label={restriction} color="secondaryText" variant="caption" />
    )
  );
}
