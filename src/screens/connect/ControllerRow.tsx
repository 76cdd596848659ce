import type { ReactNode } from 'react';

import { formatAddress } from '../../domain/address';
import type { Controller } from '../../domain/controller';
import { MINUTE_MS } from '../../domain/time';
import { formatDateTime } from '../../domain/timeFormat';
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
  const detailLines = [`${formatAddress(controller)} · Firmware ${controller.firmwareVersion}`];
  if (controller.savedByUser) {
    detailLines.push(
      `Saved · Last seen: ${formatDateTime(Date.parse(controller.lastSeenAt), phoneTimeMs)}`,
    );
  }
  return (
    <ListRow
      title={controller.name}
      value={isDiscovered ? 'On this network' : undefined}
      detail={detailLines.join('\n')}
      warning={controller.advancedLicensed ? undefined : 'Not licensed for mobile operation'}
      onPress={onPress}
    />
  );
}
