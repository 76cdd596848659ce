import type { ControlLoop } from '../simulation/controlLoop';
import { addNoise } from '../simulation/noise';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { Segment } from './segment';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Records the sensor's reading from `state.currentTimeMs` until the next call. Must follow every
 * change of the reading other than noise.
 */
export function recordReading(state: ControllerState, controlLoop: ControlLoop): void {
  for (const segment of createSegments(state, controlLoop)) {
    state.history.appendSegment(controlLoop.key, segment);
  }
}

function createSegments(
  { currentTimeMs: startMs, createdAtMs }: ControllerState,
  { key, processValue, readingOverride }: ControlLoop,
): Segment[] {
  const periodicFields = { kind: 'periodic', startMs, intervalMs: SAMPLE_INTERVAL_MS } as const;
  if (!readingOverride) {
    return [
      {
        ...periodicFields,
        calculateValue: (timeMs) => addNoise(key, processValue, timeMs - createdAtMs),
      },
    ];
  }

  const { value, frozenAtMs } = readingOverride;
  if (value === null) {
    return [{ kind: 'sensorFault', startMs }];
  }
  if (frozenAtMs !== undefined) {
    return [{ kind: 'frozen', startMs, value }];
  }
  // The single sample remains if the value is released in the same millisecond.
  return [
    { kind: 'singleSample', startMs, value },
    { ...periodicFields, calculateValue: () => value },
  ];
}
