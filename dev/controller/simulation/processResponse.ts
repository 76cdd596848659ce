import { addDosedVolume } from '../pumps/pump';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop } from './controlLoop';
import { calculateOutput } from './output';
import { type ContinuousModel, PARAMETER_MODELS } from './parameterModels';
import { readSensorWithoutNoise } from './sensor';

/** In the parameter's unit; a tenth of the finest displayed digit. */
const STEADY_STATE_TOLERANCE = 0.001;

/** Uses the closed form of the first-order response, so the cost is independent of `elapsedMs`. */
export function advanceControlLoop(
  state: ControllerState,
  controlLoop: ControlLoop,
  elapsedMs: number,
): void {
  const model = PARAMETER_MODELS[controlLoop.key];
  if (model.kind === 'contact') {
    return;
  }

  const targetValue = calculateTargetValue(state, controlLoop, model);
  const decayFactor = Math.exp(-elapsedMs / (model.timeConstantSec * SECOND_MS));
  const deviation = (controlLoop.processValue - targetValue) * decayFactor;
  controlLoop.processValue =
    Math.abs(deviation) < STEADY_STATE_TOLERANCE ? targetValue : targetValue + deviation;

  const { pump, mode } = controlLoop;
  if (pump) {
    // The volume comes first, because advancing the profile time can change the output.
    addDosedVolume(pump, calculateOutputFraction(controlLoop), elapsedMs);
    if (mode === 'profile') {
      pump.profileElapsedMs += elapsedMs;
    }
  }
}

export function isInSteadyState(state: ControllerState, controlLoop: ControlLoop): boolean {
  const model = PARAMETER_MODELS[controlLoop.key];
  return (
    model.kind === 'contact' ||
    controlLoop.processValue === calculateTargetValue(state, controlLoop, model)
  );
}

function calculateTargetValue(
  state: ControllerState,
  controlLoop: ControlLoop,
  { idleValue, valueWithoutCulture }: ContinuousModel,
): number {
  if (
    state.run.state === 'idle' &&
    controlLoop.mode === 'off' &&
    valueWithoutCulture !== undefined
  ) {
    return valueWithoutCulture;
  }
  const isClosedLoop = controlLoop.mode === 'auto' && readSensorWithoutNoise(controlLoop) !== null;
  return isClosedLoop
    ? controlLoop.setpoint
    : idleValue + calculateOutputFraction(controlLoop) * (controlLoop.max - idleValue);
}

function calculateOutputFraction(controlLoop: ControlLoop): number {
  return calculateOutput(controlLoop, readSensorWithoutNoise(controlLoop)).percent / 100;
}
