import { stopDose } from '../pumps/dose';
import type { ControllerState } from '../state';
import { applyChange } from './applyChange';
import { PARAMETER_KEYS, PUMP_KEYS } from './parameterModels';

/** Also stops the doses, and discards the pending writes, which could restart a control loop. */
export function stopControlLoops(state: ControllerState): void {
  state.pendingWrites = [];
  PUMP_KEYS.forEach((key) => stopDose(state, key));
  PARAMETER_KEYS.forEach((key) => applyChange(state, key, { mode: 'off' }));
}
