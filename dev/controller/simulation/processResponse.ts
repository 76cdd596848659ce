import { isRunInProgress } from '../records/runRecord';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop } from './controlLoop';
import { calculateOutput } from './output';
import { PARAMETER_MODELS } from './parameterModels';
import { advancePump } from './pumps';
import { readSensorWithoutNoise } from './sensor';

/** In the parameter's unit; a tenth of the finest displayed digit. */
const STEADY_STATE_TOLERANCE = 0.001;

/** Uses the closed form of the first-order response, so the cost is independent of `elapsedMs`. */
export function advanceControlLoop(
  state: ControllerState,
  controlLoop: ControlLoop,
  elapsedMs: number,
): void {
  const { key, mode, pump } = controlLoop;
  const targetValue = calculateTargetValue(state, controlLoop);
  const decayFactor = Math.exp(-elapsedMs / (PARAMETER_MODELS[key].timeConstantSec * SECOND_MS));
  const deviation = (controlLoop.processValue - targetValue) * decayFactor;
  controlLoop.processValue =
    Math.abs(deviation) < STEADY_STATE_TOLERANCE ? targetValue : targetValue + deviation;
  if (pump) {
    advancePump(pump, mode, calculateOutputPercent(controlLoop), elapsedMs);
  }
}

export function isInSteadyState(state: ControllerState): boolean {
  return Object.values(state.controlLoops).every(
    (controlLoop) => controlLoop.processValue === calculateTargetValue(state, controlLoop),
  );
}

function calculateTargetValue(state: ControllerState, controlLoop: ControlLoop): number {
  const { key, mode, setpoint, max, calibrationOffset } = controlLoop;
  const { idleValue, valueWithoutCulture } = PARAMETER_MODELS[key];
  if (!isRunInProgress(state) && mode === 'off' && valueWithoutCulture !== undefined) {
    return valueWithoutCulture;
  }
  if (mode === 'auto' && readSensorWithoutNoise(controlLoop) !== null) {
    return setpoint;
  }
  const outputFraction = calculateOutputPercent(controlLoop) / 100;
  return idleValue + outputFraction * (max - idleValue) + calibrationOffset;
}

function calculateOutputPercent(controlLoop: ControlLoop): number {
  return calculateOutput(controlLoop, readSensorWithoutNoise(controlLoop)).percent;
}
