import { pairs } from 'd3-array';

import { getFactorWarning } from '../input/plausibility';
import type { Pump } from '../parameters/parameter';
import type { Vessel } from '../settings/vessel';
import { type FeedStep, findStep, getProfileMinute, getRatePercentAt } from './feedProfile';

const MAX_ROUTINE_STEP_FACTOR = 5;

export function getBottleWarning(volumeMl: number, vessel: Vessel | undefined): string | null {
  return vessel && volumeMl > 1000 * vessel.volumeL
    ? 'This is more than the vessel holds. Check for a typing mistake.'
    : null;
}

export function getDoseWarning(volumeMl: number, vessel: Vessel | undefined): string | null {
  return vessel && volumeMl > (1000 * vessel.volumeL) / 10
    ? 'This is more than a tenth of the vessel. Check for a typing mistake.'
    : null;
}

/** Warns of a jump in the running rate, and of the first new step that jumps from its predecessor. */
export function listProfileWarnings(
  pump: Pump,
  oldSteps: readonly FeedStep[],
  newSteps: readonly FeedStep[],
): (string | null)[] {
  const minute = getProfileMinute(pump);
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
    pump.mode === 'profile'
      ? getFactorWarning(
          'rate',
          getRatePercentAt(oldSteps, minute),
          getRatePercentAt(newSteps, minute),
          2,
        )
      : null,
    jumpWarnings.find((warning) => warning !== null) ?? null,
  ];
}
