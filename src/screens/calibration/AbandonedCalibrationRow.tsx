import { type ReactNode, useState } from 'react';

import type { ProbeKey } from '../../domain/calibration';
import { PARAMETER_TRAITS } from '../../domain/parameterTraits';
import { Button } from '../../ui/Button';
import { ListRowContent } from '../../ui/ListRowContent';
import { Text } from '../../ui/Text';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { useSessionStores } from '../shared/storeContexts';

/** For the user's own calibration, left in progress by a closed app or a lost connection. */
export function AbandonedCalibrationRow({
  probeKey,
  isDisabled,
}: {
  probeKey: ProbeKey;
  isDisabled: boolean;
}): ReactNode {
  const { calibrationStore } = useSessionStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRowContent
        title="Your unfinished calibration"
        accessory={
          <Button
            variant="destructive"
            label="End it"
            isDisabled={isDisabled}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={`End the ${PARAMETER_TRAITS[probeKey].noun} calibration?`}
          requiredRole="operator"
          onConfirm={() => calibrationStore.cancelCalibration(probeKey)}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text>The previous calibration stays in force, and alarms resume.</Text>
        </ConfirmationSheet>
      )}
    </>
  );
}
