import { observer } from 'mobx-react-lite';

import type { ProbeKey, ProbeState } from '../../domain/calibration/calibration';
import {
  NEVER_CALIBRATED_LABEL,
  summarizeCalibration,
} from '../../domain/calibration/calibrationFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { formatDateTime } from '../../domain/timeFormat';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';
import { CalibrationInProgressRow } from '../shared/CalibrationInProgressRow';
import { useSessionStores } from '../shared/storeContexts';

interface ProbeCardProps {
  probeKey: ProbeKey;
  probe: ProbeState;
  isDisabled: boolean;
}

export const ProbeCard = observer(function ProbeCard({
  probeKey,
  probe: { saved, calibratedAt, calibratingUserName },
  isDisabled,
}: ProbeCardProps) {
  const navigation = useSessionNavigation();
  const { controllerClock, parameterStore } = useSessionStores();
  const label = parameterStore.getLabel(probeKey);
  const detail = saved
    ? `${summarizeCalibration(saved)}\nBy ${saved.performedBy}, ${formatDateTime(Date.parse(saved.performedAt), controllerClock.startOfTodayMs)}`
    : NEVER_CALIBRATED_LABEL;
  return (
    <List>
      <ActionRow
        title={label}
        detail={detail}
        warning={saved && calibratedAt === null ? NEVER_CALIBRATED_LABEL : undefined}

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
      {calibratingUserName !== null && (
        <CalibrationInProgressRow probeKey={probeKey} userName={calibratingUserName} />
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
      <ListRow
        title={`Read the ${PARAMETER_TRAITS[probeKey].noun} steps`}
        onPress={() => navigation.navigate('CalibrationSteps', { parameterKey: probeKey })}
      />
    </List>
  );
});
