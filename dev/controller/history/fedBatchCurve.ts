import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import type { AlarmLog } from '../alarms/AlarmLog';
import type { AlarmRecord } from '../alarms/alarmRecord';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { MINUTE_MS } from '../time';
import { FED_BATCH_PROFILES } from './fedBatchProfiles';
import type { ValueFunction } from './segment';

/** Equal to the alarm delay of a contact sensor, whose contact starts with the ramp. */
const EXCURSION_RAMP_MS = MINUTE_MS;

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
  if (PARAMETER_MODELS[cause.parameterKey].kind === 'contact') {
    return cause.value;
  }
  const weight = Math.min(timeMs - startMs, endMs - timeMs, EXCURSION_RAMP_MS) / EXCURSION_RAMP_MS;
  return baseValue + weight * (cause.value - baseValue);
}
