import type { ControllerState } from '../state';
import { HOUR_MS, SECOND_MS } from '../time';
import { applyChange } from './applyChange';
import type { ControlLoop } from './controlLoop';
import { calculateOutput } from './output';
import { PARAMETER_MODELS } from './parameterModels';
import { readSensor } from './sensor';

const PUMP_MAX_FLOW_ML_PER_HOUR = 100;

/** Advances the state to `timeMs`, applying each pending write at the time it is due. */
export function advanceSimulation(state: ControllerState, timeMs: number): void {
  const dueWrites = state.pendingWrites
    .filter((write) => write.dueAtMs <= timeMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
  state.pendingWrites = state.pendingWrites.filter((write) => write.dueAtMs > timeMs);

  for (const { key, change, dueAtMs } of dueWrites) {
    advanceProcess(state, dueAtMs);
    applyChange(state, key, change);
  }
  advanceProcess(state, timeMs);
}

function advanceProcess(state: ControllerState, timeMs: number): void {
  // The system clock can be set back; a negative interval would make the response diverge.
  const elapsedMs = Math.max(timeMs - state.currentTimeMs, 0);
  for (const controlLoop of Object.values(state.controlLoops)) {
    advanceControlLoop(controlLoop, readSensor(state, controlLoop), elapsedMs);
  }
  state.currentTimeMs = timeMs;
}

/** Uses the closed form of the first-order response, so the cost is independent of `elapsedMs`. */
function advanceControlLoop(
  controlLoop: ControlLoop,
  reading: number | null,
  elapsedMs: number,
): void {
  const model = PARAMETER_MODELS[controlLoop.key];
  if (model.kind === 'contact') {
    return;
  }

  const outputFraction = calculateOutput(controlLoop, reading).percent / 100;
  const isClosedLoop = controlLoop.mode === 'auto' && reading !== null;
  const targetValue = isClosedLoop
    ? controlLoop.setpoint
    : model.idleValue + outputFraction * (controlLoop.max - model.idleValue);
  const decayFactor = Math.exp(-elapsedMs / (model.timeConstantSec * SECOND_MS));
  controlLoop.processValue = targetValue + (controlLoop.processValue - targetValue) * decayFactor;

  if (controlLoop.totalVolumeMl !== undefined) {
    controlLoop.totalVolumeMl += outputFraction * PUMP_MAX_FLOW_ML_PER_HOUR * (elapsedMs / HOUR_MS);
  }
}
