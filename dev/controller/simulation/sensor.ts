import type { Segment } from '../records/SampleHistory';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop } from './controlLoop';
import { addNoise } from './noise';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;

/** Returns the reading at `state.currentTimeMs`; null is a sensor fault. */
export function readSensor(state: ControllerState, controlLoop: ControlLoop): number | null {
  const { key, processValue, readingOverride } = controlLoop;
  if (readingOverride) {
    return readingOverride.value;
  }
  return addNoise(key, processValue, state.currentTimeMs - state.createdAtMs);
}

export function readSensorWithoutNoise(controlLoop: ControlLoop): number | null {
  const { processValue, readingOverride } = controlLoop;
  return readingOverride ? readingOverride.value : processValue;
}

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
    return [{ kind: 'sensorFault', startMs, value }];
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
