import type { AlarmRecord } from '../records/AlarmLog';
import { addNoise } from '../simulation/noise';
import {
  getValueWithoutRun,
  PARAMETER_KEYS,
  PARAMETER_MODELS,
} from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { LoggerRow } from './parseLoggerCsv';
import type { PastRun } from './pastRun';

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
/** A longer run has a multiple of the sample interval, which bounds the cost of its trend. */
const MAX_FULL_RESOLUTION_MS = 14 * 24 * HOUR_MS;
/** Equal to the alarm delay of a contact sensor, whose contact starts with the ramp. */
const EXCURSION_RAMP_MS = MINUTE_MS;

/** Fills the history since the boot with the values of a vessel without a run. */
export function addIdleSamples({ history, bootedAtMs, createdAtMs }: ControllerState): void {
  for (const key of PARAMETER_KEYS) {
    history.appendSegment(key, {
      kind: 'periodic',
      startMs: bootedAtMs,
      intervalMs: SAMPLE_INTERVAL_MS,
      calculateValue: (timeMs) => addNoise(key, getValueWithoutRun(key), timeMs - createdAtMs),
    });
  }
}

/**
 * Fills the history from `startMs` with each curve of the run and the excursion of its newest alarm.
 * Before the run, the value is the curve's first.
 */
export function addRunSamples(
  { history, alarmLog, createdAtMs }: ControllerState,
  { range, curves }: PastRun,
  startMs: number,
): void {
  const durationMs = range.toMs - range.fromMs;
  const intervalMs =
    SAMPLE_INTERVAL_MS * Math.max(Math.ceil(durationMs / MAX_FULL_RESOLUTION_MS), 1);
  const alarms = alarmLog.listAlarmsRaisedIn(range);
  for (const key of PARAMETER_KEYS) {
    const alarm = alarms.findLast(({ cause }) => cause.parameterKey === key);
    const calculateValue = (timeMs: number): number => {
      const value = curves[key](timeMs < range.fromMs ? 0 : (timeMs - range.fromMs) / durationMs);
      return addNoise(
        key,
        alarm ? addExcursion(value, alarm, timeMs) : value,
        timeMs - createdAtMs,
      );
    };
    history.appendSegment(key, { kind: 'periodic', startMs, intervalMs, calculateValue });
  }
}

/** Shifts `rows` so that the last is at the current time. */
export function addReplayedSamples(state: ControllerState, rows: readonly LoggerRow[]): void {
  const offsetMs = state.currentTimeMs - getRowTimeMs(rows.at(-1));
  for (const { timeMs, key, value } of rows) {
    const startMs = timeMs + offsetMs;
    state.history.appendSegment(
      key,
      value === null
        ? { kind: 'sensorFault', startMs, value }
        : { kind: 'singleSample', startMs, value },
    );
  }
}

export function getReplayDurationMs(rows: readonly LoggerRow[]): number {
  return getRowTimeMs(rows.at(-1)) - getRowTimeMs(rows.at(0));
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

function getRowTimeMs(row: LoggerRow | undefined): number {
  if (!row) {
    throw new Error('replayRows must not be empty');
  }
  return row.timeMs;
}
