import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Vessel } from '../../../src/domain/settings/vessel';
import type { ControllerState } from '../state';
import type { ControlLoop } from './controlLoop';

/** The parameters whose values differ by orders of magnitude between vessels. */
const VESSEL_SCALED_KEYS: readonly ParameterKey[] = ['stirrer', 'gasFlow'];

/** Applies the vessel's ranges and default setpoints. Every control loop must be off. */
export function changeVessel(state: ControllerState, vessel: Vessel): void {
  state.currentVesselId = vessel.id;
  // A pending write could restart a control loop, or set a setpoint outside the new range.
  state.pendingWrites = [];
  for (const controlLoop of Object.values(state.controlLoops)) {
    Object.assign(controlLoop, vessel.defaults[controlLoop.key]);
  }
  for (const key of VESSEL_SCALED_KEYS) {
    adaptAlarmLimit(state.controlLoops[key]);
  }
}

/** Resets `low` and `high`, unless they enclose the setpoint and `high` is within the range. */
function adaptAlarmLimit({ alarmLimit, setpoint, max }: ControlLoop): void {
  const { low, high } = alarmLimit;
  const isPlausible = low < setpoint && setpoint < high && high <= max;
  if (!isPlausible) {
    alarmLimit.low = setpoint / 2;
    alarmLimit.high = max;
  }
}
