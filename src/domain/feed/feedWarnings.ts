import { pairs } from 'd3-array';

import { getFactorWarning } from '../input/plausibility';
import type { Pump } from '../parameters/parameter';
import { getCapacityMl, type Vessel } from '../settings/vessel';
import {
  calculateFeedVolumeMl,
  type FeedStep,
  findStep,
  getProfileMinute,
  getRatePercentAt,
} from './feedProfile';

const MAX_ROUTINE_STEP_FACTOR = 5;

export function getBottleWarning(volumeMl: number, vessel: Vessel | undefined): string | null {
  return vessel && volumeMl > getCapacityMl(vessel)
    ? 'This is more than the vessel holds. Check for a typing mistake.'
    : null;
}

export function getDoseWarning(volumeMl: number, vessel: Vessel | undefined): string | null {
  return vessel && volumeMl > getCapacityMl(vessel) / 10
    ? 'This is more than a tenth of the vessel. Check for a typing mistake.'
    : null;
}

/** Warns of a jump in the running rate, and of the first new step that jumps from its predecessor. */
export function listProfileWarnings(
  pump: Pump,
  oldSteps: readonly FeedStep[],
  newSteps: readonly FeedStep[],
): (string | null)[] {
  const jumpWarnings = pairs(newSteps, (earlier, later) =>
    [earlier, later].every(
      ({ atMinute, ratePercent }) => findStep(oldSteps, atMinute)?.ratePercent === ratePercent,
    )
      ? null
      : getFactorWarning(
          `step’s rate, at minute ${later.atMinute}`,
          earlier.ratePercent,
          later.ratePercent,
          MAX_ROUTINE_STEP_FACTOR,
        ),
  );
  return [
    pump.mode === 'profile' ? getRunningProfileWarning(pump, oldSteps, newSteps) : null,
    jumpWarnings.find((warning) => warning !== null) ?? null,
  ];
}

function getRunningProfileWarning(
  pump: Pump,
  oldSteps: readonly FeedStep[],
  newSteps: readonly FeedStep[],
): string | null {
  const minute = getProfileMinute(pump);
  const oldRate = getRatePercentAt(oldSteps, minute);
  const newRate = getRatePercentAt(newSteps, minute);
  if ((oldRate === 0) !== (newRate === 0)) {
    return `The feed ${newRate === 0 ? 'stops' : 'starts'} now.`;
  }
  const endMinute = Math.max(minute, oldSteps.at(-1)?.atMinute ?? 0) + 60;
  const calculateVolumeMl = (steps: readonly FeedStep[]): number =>
    calculateFeedVolumeMl(steps, pump.maxFlowMlPerHour, minute, endMinute);
  return (
    getFactorWarning('rate', oldRate, newRate, 2) ??
    getFactorWarning(
      'remaining volume',
      calculateVolumeMl(oldSteps),
      calculateVolumeMl(newSteps),
      2,
    )
  );
}
