import { isRunInProgress } from '../records/runs';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop } from './controlLoop';
import { DO_WITHOUT_CULTURE, DYNAMICS } from './dynamics';
import { calculateOutput } from './output';
import { advancePump } from './pumps';
import { readSensorWithoutNoise, setProcessValue } from './sensor';

/** In the parameter's unit; a tenth of the finest displayed digit. */
const STEADY_STATE_TOLERANCE = 0.001;

/** Uses the closed form of the first-order response, so the cost is independent of `elapsedMs`. */
export function advanceControlLoops(state: ControllerState, elapsedMs: number): void {
  for (const controlLoop of Object.values(state.controlLoops)) {
    const { key, mode, processValue, pump } = controlLoop;
    const targetValue = calculateTargetValue(state, controlLoop);
    if (processValue !== targetValue) {
      const decayFactor = Math.exp(-elapsedMs / (DYNAMICS[key].timeConstantSec * SECOND_MS));
      const deviation = (processValue - targetValue) * decayFactor;
      const isSettled = Math.abs(deviation) < STEADY_STATE_TOLERANCE;
      setProcessValue(state, controlLoop, isSettled ? targetValue : targetValue + deviation);
    }
    if (pump) {
      const fullFlowMs = calculateOutputFraction(controlLoop) * elapsedMs;
      advancePump(pump, fullFlowMs);
      pump.profileElapsedMs += mode === 'profile' ? elapsedMs : 0;
    }
  }
}

export function isInSteadyState(state: ControllerState): boolean {
  const controlLoops = Object.values(state.controlLoops);
  return controlLoops.every((loop) => loop.processValue === calculateTargetValue(state, loop));
}

function calculateTargetValue(state: ControllerState, controlLoop: ControlLoop): number {
  const { key, mode, setpoint, max, calibrationOffset } = controlLoop;
  if (key === 'DO' && mode === 'off' && !isRunInProgress(state)) {
    return DO_WITHOUT_CULTURE;
  }
  if (mode === 'auto' && readSensorWithoutNoise(controlLoop) !== null) {
    return setpoint;
  }
  const { idleValue } = DYNAMICS[key];
  return idleValue + calculateOutputFraction(controlLoop) * (max - idleValue) + calibrationOffset;
}

function calculateOutputFraction(controlLoop: ControlLoop): number {
  return calculateOutput(controlLoop, readSensorWithoutNoise(controlLoop)).output / 100;
}
