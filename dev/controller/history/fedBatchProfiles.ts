import type { ParameterKey } from '../../../src/domain/parameters/parameter';

/** Maps the run's progress, from 0 to 1, to a value without noise. */
type Profile = (progress: number) => number;

const DO_CONTROL_START_PROGRESS = 0.3;
const GAS_FLOW_STEP_PROGRESS = 0.35;
const BATCH_END_PROGRESS = 0.4;
export const FEED_START_PROGRESS = 0.42;
const SECOND_STIRRER_STEP_PROGRESS = 0.75;
const PH_CYCLE_COUNT = 10;

/** Each profile ends at the initial value of its control loop. */
export const FED_BATCH_PROFILES: Record<ParameterKey, Profile> = {
  temp: () => 37,
  stirrer: calculateStirrerSpeed,
  pH: (progress) => 7 + 0.02 * Math.sin(2 * Math.PI * PH_CYCLE_COUNT * progress),
  DO: calculateDissolvedOxygen,
  gasFlow: (progress) => (progress < GAS_FLOW_STEP_PROGRESS ? 1.2 : 2),
  foam: () => 0,
  substrateA: calculateFeedRate,
  substrateB: () => 0,
  level: () => 0,
};

function calculateStirrerSpeed(progress: number): number {
  if (progress < DO_CONTROL_START_PROGRESS) {
    return 400;
  }
  return progress < SECOND_STIRRER_STEP_PROGRESS ? 650 : 800;
}

/** Falls from 100 to 30 % as the culture grows, and spikes when the batch substrate is used up. */
function calculateDissolvedOxygen(progress: number): number {
  if (progress < DO_CONTROL_START_PROGRESS) {
    return 100 - 70 * (progress / DO_CONTROL_START_PROGRESS) ** 2;
  }
  return progress >= BATCH_END_PROGRESS && progress < FEED_START_PROGRESS ? 85 : 30;
}

/** Rises exponentially from 5 to 20 %. */
function calculateFeedRate(progress: number): number {
  const feedProgress = (progress - FEED_START_PROGRESS) / (1 - FEED_START_PROGRESS);
  return feedProgress < 0 ? 0 : 5 * 4 ** feedProgress;
}
