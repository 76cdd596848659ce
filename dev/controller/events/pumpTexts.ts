// Each function takes the control loop before the write, and returns null if nothing changes.
import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import type { PumpControlLoop } from '../simulation/controlLoop';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { SECOND_MS } from '../time';
import { formatNumber } from './valueFormat';

export function describeDoseStart({ key }: PumpControlLoop, durationSec: number): string {
  return `${PARAMETER_MODELS[key].label} dose of ${formatSeconds(durationSec)} started`;
}

export function describeDoseStop({ key, pump }: PumpControlLoop, timeMs: number): string | null {
  if (!pump.lastDose?.isRunning) {
    return null;
  }
  const elapsedSec = (timeMs - pump.lastDose.startedAtMs) / SECOND_MS;
  return `${PARAMETER_MODELS[key].label} dose stopped after ${formatSeconds(elapsedSec)}`;
}

/** Gives the values of the first changed step only, because a profile can have 50 steps. */
export function describeFeedProfileChange(
  { key, pump }: PumpControlLoop,
  newSteps: readonly FeedStep[],
): string | null {
  const clauses = describeChangedSteps(pump.feedSteps, newSteps);
  const [firstClause] = clauses;
  if (firstClause === undefined) {
    return null;
  }
  const text = `${PARAMETER_MODELS[key].label} feed profile ${firstClause}`;
  return clauses.length === 1 ? text : `${text}; ${clauses.length} steps changed in total`;
}

function describeChangedSteps(
  oldSteps: readonly FeedStep[],
  newSteps: readonly FeedStep[],
): string[] {
  const clauses: string[] = [];
  for (let index = 0; index < Math.max(oldSteps.length, newSteps.length); index += 1) {
    const oldStep = formatStep(oldSteps[index]);
    const newStep = formatStep(newSteps[index]);
    if (oldStep !== newStep) {
      clauses.push(`step ${index + 1} changed from ${oldStep} to ${newStep}`);
    }
  }
  return clauses;
}

function formatStep(step: FeedStep | undefined): string {
  return step ? `${formatNumber(step.ratePercent, 1)} % at ${step.atMinute} min` : 'none';
}

function formatSeconds(durationSec: number): string {
  return `${durationSec.toFixed(1)} s`;
}
