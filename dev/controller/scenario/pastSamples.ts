import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { ValueFunction } from '../records/SampleHistory';
import { addNoise } from '../simulation/noise';
import { PARAMETER_KEYS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { LoggerRow } from './parseLoggerCsv';

const GENERATED_SAMPLE_INTERVAL_MS = 5 * SECOND_MS;

/** Fills the history from the boot until the current time. */
export function addGeneratedSamples(
  { history, bootedAtMs, createdAtMs }: ControllerState,
  createCurve: (key: ParameterKey) => ValueFunction,
): void {
  for (const key of PARAMETER_KEYS) {
    const calculateCurveValue = createCurve(key);
    history.appendSegment(key, {
      kind: 'periodic',
      startMs: bootedAtMs,
      intervalMs: GENERATED_SAMPLE_INTERVAL_MS,
      calculateValue: (timeMs) => addNoise(key, calculateCurveValue(timeMs), timeMs - createdAtMs),
    });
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

function getRowTimeMs(row: LoggerRow | undefined): number {
  if (!row) {
    throw new Error('replayRows must not be empty');
  }
  return row.timeMs;
}
