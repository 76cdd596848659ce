import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop } from './controlLoop';
import { calculateNoise } from './noise';
import { PARAMETER_MODELS } from './parameterModels';

/** Returns the reading at `state.currentTimeMs`; null is a sensor fault. */
export function readSensor(state: ControllerState, controlLoop: ControlLoop): number | null {
  const { key, processValue, readingOverride } = controlLoop;
  if (readingOverride) {
    return readingOverride.value;
  }
  const model = PARAMETER_MODELS[key];
  if (model.kind === 'contact') {
    return processValue;
  }
  const runElapsedSec = Math.floor((state.currentTimeMs - state.run.startedAtMs) / SECOND_MS);
  const noise = calculateNoise(`${runElapsedSec}:${key}`);
  return processValue * (1 + model.noiseFraction * noise);
}

export function readSensorWithoutNoise(controlLoop: ControlLoop): number | null {
  const { processValue, readingOverride } = controlLoop;
  return readingOverride ? readingOverride.value : processValue;
}
