import { type ReactNode, useState } from 'react';

import type { ProbeKey } from '../../domain/calibration/calibration';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';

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
  const { noun } = PARAMETER_TRAITS[probeKey];
  return (
    <>
      <ActionRow
        title="Your unfinished calibration"
        button={
          <Button
            variant="destructive"
            label="End it"
            accessibleHint={`Ends the ${noun} calibration`}
            isDisabled={isDisabled}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={`End the ${noun} calibration?`}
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
