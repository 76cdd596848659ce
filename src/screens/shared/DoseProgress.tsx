import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { findRunningDose, getDoseDurationMs } from '../../domain/feed/dose';
import type { Pump } from '../../domain/parameters/parameter';
import type { Timestamp } from '../../domain/time';
import { formatExactDuration } from '../../domain/timeFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { useSessionStores } from './storeContexts';
import { StopDoseSheet } from './writes/StopDoseSheet';
import { useWriteRestriction } from './writes/useWriteRestriction';

/** The running dose of `pump`, with a way to stop it; renders nothing without one. */
export const DoseProgress = observer(function DoseProgress({ pump }: { pump: Pump }) {
  const { controllerClock } = useSessionStores();
  const restriction = useWriteRestriction('changeFeed');
  // Identifies the dose, so that a sheet left open at its end does not return with the next dose.
  const [stoppingDoseStartedAt, setStoppingDoseStartedAt] = useState<Timestamp | null>(null);
  const dose = findRunningDose(pump, controllerClock.timeMs);
  if (!dose) {
    return null;
  }
  const remainingMs = Date.parse(dose.endsAt) - controllerClock.timeMs;
  return (
    <Card>
      <Text variant="heading">Pump running, {formatExactDuration(remainingMs)} left</Text>
      <ProgressBar percent={100 * (1 - remainingMs / getDoseDurationMs(dose))} color="accent" />
      <Text variant="caption" color="secondaryText">
        The controller stops it on time, even without this phone.
      </Text>
      <Button
        variant="destructive"
        label="Stop the pump"
        isUrgent
        isDisabled={restriction !== null}
        onPress={() => setStoppingDoseStartedAt(dose.startedAt)}
      />
      <RestrictionNote restriction={restriction} />
      {stoppingDoseStartedAt === dose.startedAt && (
        <StopDoseSheet pump={pump} onClose={() => setStoppingDoseStartedAt(null)} />
      )}
    </Card>
  );
});
