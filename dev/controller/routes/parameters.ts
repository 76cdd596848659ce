import type { Hono } from 'hono';
import * as v from 'valibot';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import { assertNotCalibrating, assertNotDosing } from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import {
  createIntegerSchema,
  createRangeSchema,
  numberSchema,
  parseBody,
  parsePathKey,
} from '../http/validation';
import { getLabel, isContactSensor, PARAMETER_KEYS, PARAMETERS, PID_KEYS } from '../parameters';
import { describeChanges } from '../records/describeChanges';
import { recordChange } from '../records/events';
import type { ControlLoop, ParameterChange } from '../simulation/controlLoop';
import { readParameter } from '../simulation/readParameter';
import type { ControllerState } from '../state';

export function addParameterRoutes(router: Hono, state: ControllerState): void {
  router.get('/parameters', requireRole(state, 'viewer'), (context) => {
    return context.json(PARAMETER_KEYS.map((key) => readParameter(state, key)));
  });

  router.put('/parameters/:key', requireRole(state, 'operator'), async (context) => {
    const key = parsePathKey(context.req, PARAMETER_KEYS);
    const change = await parseBody(context.req, createChangeSchema(state.controlLoops[key]));
    assertChangeAllowed(state, key, change);
    // After the delay was shortened, a write must still not be applied before an earlier one.
    const pendingTimesMs = state.pendingWrites
      .map((write) => write.dueAtMs)
      .filter(Number.isFinite);
    const dueAtMs = Math.max(state.currentTimeMs + state.writeDelayMs, ...pendingTimesMs);
    state.pendingWrites.push({ key, change, userName: context.var.user.name, dueAtMs });
    return context.body(null, 202);
  });

  router.get('/pid/:key', requireRole(state, 'operator'), (context) => {
    return context.json(state.controlLoops[parsePathKey(context.req, PID_KEYS)].pidSettings);
  });

  router.put('/pid/:key', requireRole(state, 'admin'), async (context) => {
    const parameterKey = parsePathKey(context.req, PID_KEYS);
    const pidSettings = await parseBody(context.req, createPidSchema(parameterKey));
    const controlLoop = state.controlLoops[parameterKey];
    const { label, unit } = PARAMETERS[parameterKey];
    const text = describeChanges(`${label} PID:`, controlLoop.pidSettings, pidSettings, {
      p: { label: 'P', unit: `% per ${unit || label}` },
      i: { label: 'I', unit: 's' },
      d: { label: 'D', unit: 's' },
      deadband: { unit },
    });
    controlLoop.pidSettings = pidSettings;
    recordChange(state, context.var.user.name, text, { parameterKey, minimumRole: 'operator' });
    return context.json(pidSettings);
  });
}

/** `feedSteps` are those that the pump will have when `change` is applied. */
export function assertChangeAllowed(
  state: ControllerState,
  key: ParameterKey,
  change: ParameterChange,
  feedSteps = state.controlLoops[key].pump?.feedSteps,
): void {
  assertFieldWritable(state.controlLoops[key], change);
  if (!('mode' in change)) {
    return;
  }
  if (change.mode !== 'off') {
    assertNotCalibrating(state, key);
  }
  assertNotDosing(state, key);
  if (change.mode === 'profile' && feedSteps?.length === 0) {
    throw new RefusalError('INVALID_REQUEST', `${getLabel(key)} has no feed profile.`);
  }
}

export function createChangeSchema(controlLoop: ControlLoop): v.GenericSchema<ParameterChange> {
  const { key, min, max } = controlLoop;
  return v.union(
    [
      v.strictObject({ setpoint: createRangeSchema(min, max) }),
      v.strictObject({ mode: v.picklist(PARAMETERS[key].modes) }),
      v.strictObject({ output: createRangeSchema(0, 100) }),
      v.strictObject({ doseTimeSec: createIntegerSchema(1, 60) }),
    ],
    `body must have exactly one of setpoint, output, doseTimeSec and a mode of ${key}`,
  );
}

function createPidSchema(key: ParameterKey): v.GenericSchema<PidSettings> {
  return v.strictObject({
    parameterKey: v.literal(key),
    p: v.pipe(numberSchema, v.gtValue(0)),
    i: createRangeSchema(0),
    d: createRangeSchema(0),
    deadband: createRangeSchema(0),
  });
}

function assertFieldWritable({ key, mode }: ControlLoop, change: ParameterChange): void {
  const label = getLabel(key);
  if ('setpoint' in change && isContactSensor(key)) {
    throw new RefusalError('INVALID_REQUEST', `${label} has no setpoint.`);
  }
  if ('doseTimeSec' in change && !isContactSensor(key)) {
    throw new RefusalError('INVALID_REQUEST', `${label} has no dose time.`);
  }
  if ('output' in change && mode !== 'manual') {
    throw new RefusalError('INVALID_REQUEST', `${label} is not in manual mode.`);
  }
}
