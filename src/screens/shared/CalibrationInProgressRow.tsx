import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { ProbeKey } from '../../domain/calibration/calibration';
import { formatCalibrationInProgress } from '../../domain/calibration/calibrationFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useSessionStores } from './storeContexts';
import { ConfirmationSheet } from './writes/ConfirmationSheet';
import { useWriteRestriction } from './writes/useWriteRestriction';

/** A calibration in progress by `userName`, which its owner or an administrator can end. */
export const CalibrationInProgressRow = observer(function CalibrationInProgressRow({
  probeKey,
  userName,
}: {
  probeKey: ProbeKey;
  userName: string;
}) {
  const { accountStore, calibrationStore } = useSessionStores();
  const operation = calibrationStore.createCancelOperation(probeKey, userName);
  const restriction = useWriteRestriction(operation.action);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { noun } = PARAMETER_TRAITS[probeKey];

  return (
    <>
      <ActionRow
        title="Calibration in progress"
        warning={formatCalibrationInProgress(userName)}
        button={
          accountStore.isPermitted(operation.action) && (
            <Button
              variant="destructive"
              label="End it"
              accessibleHint={`Ends the ${noun} calibration`}
              isDisabled={restriction !== null}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={`End the ${noun} calibration?`}
          operation={operation}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text>
            The previous calibration stays in force, and alarms resume. Control stays off until you
            switch it on.
          </Text>
        </ConfirmationSheet>
      )}
    </>
  );
});
