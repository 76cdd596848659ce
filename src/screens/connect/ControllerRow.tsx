import type { ReactNode } from 'react';

import type { Controller } from '../../domain/connection/controller';
import { formatControllerDetails } from '../../domain/connection/controllerList';
import { MINUTE_MS } from '../../domain/time';
import { ListRow } from '../../ui/ListRow';
import { usePhoneTimeMs } from '../shared/usePhoneTimeMs';

interface ControllerRowProps {
  controller: Controller;
  isDiscovered: boolean;
  onPress: () => void;
}

export function ControllerRow({
  controller,
  isDiscovered,
  onPress,
}: ControllerRowProps): ReactNode {
  const phoneTimeMs = usePhoneTimeMs(MINUTE_MS);

  return (
    <ListRow
      title={controller.name}
      value={isDiscovered ? 'On this network' : undefined}
      detail={formatControllerDetails(controller, phoneTimeMs)}
      warning={controller.advancedLicensed ? undefined : 'Not licensed for mobile operation'}
      onPress={onPress}
    />
  );
}
