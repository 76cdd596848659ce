import type { Hono } from 'hono';
import * as v from 'valibot';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Vessel } from '../../../src/domain/settings/vessel';
import { isControlLoopOff } from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody } from '../http/validation';
import { recordChange } from '../records/recordEvent';
import type { ControlLoop } from '../simulation/controlLoop';
import { getLabel, PARAMETER_KEYS } from '../simulation/parameterModels';
import { stopControlLoops } from '../simulation/run';
import { getVessel, VESSEL_IDS } from '../simulation/vessels';
import type { ControllerState } from '../state';

/** The parameters whose values differ by orders of magnitude between vessels. */
const VESSEL_SCALED_KEYS: readonly ParameterKey[] = ['stirrer', 'gasFlow'];

const vesselChangeSchema = v.strictObject({
  currentVesselId: v.picklist(VESSEL_IDS),
  stopLoops: v.optional(v.boolean()),
});

export function addVesselRoutes(router: Hono, state: ControllerState): void {
  router.get('/vessel', requireRole(state, 'viewer'), (context) => {
    return context.json({ currentVesselId: state.currentVesselId });
  });

  router.put('/vessel', requireRole(state, 'admin'), async (context) => {
    const { currentVesselId, stopLoops } = await parseBody(context.req, vesselChangeSchema);
    if (stopLoops) {
      stopControlLoops(state);
    } else {
      assertAllControlLoopsOff(state);
    }
    const vessel = getVessel(currentVesselId);
    const text = describeVesselChange(getVessel(state.currentVesselId), vessel);
    changeVessel(state, vessel);
    recordChange(state, context.var.user.name, text);
    return context.json({ currentVesselId });
  });
}

function assertAllControlLoopsOff(state: ControllerState): void {
  const runningKeys = PARAMETER_KEYS.filter((key) => !isControlLoopOff(state, key));
  if (runningKeys.length > 0) {
    const labels = runningKeys.map(getLabel).join(', ');
    throw new RefusalError('LOOPS_RUNNING', `Control loops are still running: ${labels}.`);
  }
}

/** Applies the vessel's ranges and default setpoints. Every control loop must be off. */
function changeVessel(state: ControllerState, vessel: Vessel): void {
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

/** Selecting the current vessel again is a change too, because it resets the setpoints. */
function describeVesselChange(oldVessel: Vessel, newVessel: Vessel): string {
  return oldVessel.id === newVessel.id
    ? `Vessel ${newVessel.label} reset to its default setpoints`
    : `Vessel changed from ${oldVessel.label} to ${newVessel.label}`;
}
