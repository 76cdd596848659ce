import { observer } from 'mobx-react-lite';

import type { ProbeKey, ProbeState } from '../../domain/calibration/calibration';
import {
  NEVER_CALIBRATED_LABEL,
  summarizeCalibration,
} from '../../domain/calibration/calibrationFormat';
import { formatDateTime } from '../../domain/timeFormat';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { useSessionNavigation } from '../routes';
import { useSessionStores } from '../shared/storeContexts';
import { AbandonedCalibrationRow } from './AbandonedCalibrationRow';

interface ProbeCardProps {
  probeKey: ProbeKey;
  probe: ProbeState;
  isDisabled: boolean;
}

export const ProbeCard = observer(function ProbeCard({
  probeKey,
  probe: { saved, calibratingUserName },
  isDisabled,
}: ProbeCardProps) {
  const navigation = useSessionNavigation();
  const { accountStore, controllerClock, parameterStore } = useSessionStores();
  const label = parameterStore.getLabel(probeKey);
  const detail = saved
    ? `${summarizeCalibration(saved)}\nBy ${saved.performedBy}, ${formatDateTime(Date.parse(saved.performedAt), controllerClock.startOfTodayMs)}`
    : NEVER_CALIBRATED_LABEL;
  return (
    <List>
      <ActionRow
        title={label}
        detail={detail}
        warning={
          calibratingUserName === null
            ? undefined
            : `${calibratingUserName} is calibrating; alarms are off`
        }
        button={
          <Button
            variant="secondary"
            label="Calibrate"
            accessibleName={`Calibrate ${label}`}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('CalibrationWizard', { parameterKey: probeKey })}
          />
        }
      />
      {calibratingUserName === accountStore.session.userName && (
        <AbandonedCalibrationRow probeKey={probeKey} isDisabled={isDisabled} />
      )}
      {probeKey === 'pH' && (
        <ActionRow
          title="pH during a run"
          detail="Correct drift against a sample"
          button={
            <Button
              variant="secondary"
              label="Correct"
              accessibleName="Correct pH"
              isDisabled={isDisabled}
              onPress={() => navigation.navigate('PhCorrection')}
            />
          }
        />
      )}
    </List>
  );
});
