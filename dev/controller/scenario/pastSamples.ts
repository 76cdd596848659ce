import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import { isContactSensor } from '../parameters';
import type { StoredAlarm } from '../records/AlarmLog';
import { addNoise } from '../simulation/sensor';
import type { ControllerState } from '../state';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
/** A longer run has a multiple of the sample interval, which bounds the cost of its trend. */
const MAX_FULL_RESOLUTION_MS = 14 * 24 * HOUR_MS;
/** Equal to the alarm delay of a contact sensor, whose contact starts with the ramp. */
const EXCURSION_RAMP_MS = MINUTE_MS;

/** Each maps the progress of a run, from 0 to 1, to a value without noise. */
export type Curves = Partial<Record<ParameterKey, (progress: number) => number>>;

/**
 * Fills the history since the boot. During the run, a parameter follows its curve or else its
 * setpoint, with the excursion of its newest alarm. Before the run, it has its first value.
 */
export function addRunSamples(state: ControllerState, range: TimeRange, curves: Curves): void {
  const durationMs = Math.max(range.toMs - range.fromMs, 1);
  const intervalMs = SAMPLE_INTERVAL_MS * Math.ceil(durationMs / MAX_FULL_RESOLUTION_MS);
  const alarms = state.alarmLog.listAlarmsRaisedIn(range);
  for (const { key, setpoint } of Object.values(state.controlLoops)) {
    const addExcursion = createExcursion(alarms.findLast((alarm) => alarm.parameterKey === key));
    const calculateValue = (timeMs: number): number => {
      const baseValue = curves[key]?.(Math.max(timeMs - range.fromMs, 0) / durationMs) ?? setpoint;
      return addNoise(state, key, addExcursion(baseValue, timeMs), timeMs);
    };
    state.history.appendSegment(key, {
      startMs: state.bootedAtMs,
      intervalMs,
      value: calculateValue,
    });
  }
}

/**
 * The result reaches the alarm's value at `raisedAt`, and `baseValue` again at `clearedAt`.
 * A past sensor fault leaves no trace.
 */
function createExcursion(alarm?: StoredAlarm): (baseValue: number, timeMs: number) => number {
  if (!alarm?.clearedAt || alarm.value === null) {
    return (baseValue) => baseValue;
  }
  const { parameterKey, value } = alarm;
  const startMs = Date.parse(alarm.raisedAt) - EXCURSION_RAMP_MS;
  const endMs = Date.parse(alarm.clearedAt);
  return (baseValue, timeMs) => {
    if (timeMs < startMs || timeMs >= endMs) {
      return baseValue;
    }
    const rampMs = Math.min(timeMs - startMs, endMs - timeMs, EXCURSION_RAMP_MS);
    const weight = isContactSensor(parameterKey) ? 1 : rampMs / EXCURSION_RAMP_MS;
    return baseValue + weight * (value - baseValue);
  };
}
