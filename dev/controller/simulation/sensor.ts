import type { ControllerState } from '../state';
import type { ControlLoop } from './controlLoop';
import { addNoise } from './noise';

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
