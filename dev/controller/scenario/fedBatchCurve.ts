import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import type { AlarmLog, AlarmRecord } from '../records/AlarmLog';
import type { ValueFunction } from '../records/SampleHistory';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { MINUTE_MS } from '../time';

/** Maps the run's progress, from 0 to 1, to a value without noise. */
type Profile = (progress: number) => number;

const DO_CONTROL_START_PROGRESS = 0.3;
const GAS_FLOW_STEP_PROGRESS = 0.35;
const BATCH_END_PROGRESS = 0.4;
export const FEED_START_PROGRESS = 0.42;
const SECOND_STIRRER_STEP_PROGRESS = 0.75;
const PH_CYCLE_COUNT = 10;
/** Equal to the alarm delay of a contact sensor, whose contact starts with the ramp. */
const EXCURSION_RAMP_MS = MINUTE_MS;

/** Each profile ends at the initial value of its control loop. */
const FED_BATCH_PROFILES: Record<ParameterKey, Profile> = {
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

/**
 * Scales the parameter's profile to `runRange` and adds the excursion of its newest alarm. Before
 * the run, the value is the profile's first.
 */
export function createFedBatchCurve(
  key: ParameterKey,
  runRange: TimeRange,
  alarmLog: AlarmLog,
): ValueFunction {
  const calculateProfileValue = FED_BATCH_PROFILES[key];
  const [newestAlarm] = alarmLog.getHistoryPage({ parameterKey: key }).records;
  return (timeMs) => {
    const progress = (timeMs - runRange.fromMs) / (runRange.toMs - runRange.fromMs);
    const value = calculateProfileValue(progress < 0 ? 0 : progress);
    return newestAlarm ? addExcursion(value, newestAlarm, timeMs) : value;
  };
}

/** The result reaches the alarm's value at `raisedAtMs`, and `baseValue` again at `clearedAtMs`. */
function addExcursion(baseValue: number, alarm: AlarmRecord, timeMs: number): number {
  const { cause, raisedAtMs, clearedAtMs: endMs } = alarm;
  const startMs = raisedAtMs - EXCURSION_RAMP_MS;
  if (cause.value === null || endMs === null || timeMs < startMs || timeMs >= endMs) {
    return baseValue;
  }
  if (PARAMETER_MODELS[cause.parameterKey].isContactSensor) {
    return cause.value;
  }
  const weight = Math.min(timeMs - startMs, endMs - timeMs, EXCURSION_RAMP_MS) / EXCURSION_RAMP_MS;
  return baseValue + weight * (cause.value - baseValue);
}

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
