import type { Hono } from 'hono';

import type {
  CalibrationPoint,
  CalibrationResult,
  CalibrationWrite,
  ProbeKey,
  ProbeState,
} from '../../../src/domain/calibration/calibration';
import {
  assertNoOtherUserCalibrating,
  assertNotCalibrating,
  assertNotDosing,
  isControlLoopOff,
} from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody, parseInput, parsePathKey } from '../http/validation';
import { describeChanges, type FieldFormat } from '../records/describeChanges';
import { recordChange } from '../records/recordEvent';
import {
  endCalibration,
  getCalibratingUserName,
  restartCalibrationTimeout,
  saveCalibration,
  startCalibrationStep,
} from '../simulation/calibration';
import { getLabel, PROBE_KEYS } from '../simulation/parameterModels';
import { convertPotentialToPh, readRawSignal } from '../simulation/rawSignal';
import type { ControllerState } from '../state';
import { createCalibrationWriteSchema, createLimitsSchema } from './calibrationSchemas';

const ONE_DECIMAL: FieldFormat = { decimalCount: 1, isRounded: true };
const COEFFICIENT_FORMATS = {
  pH2pt: { slope: { ...ONE_DECIMAL, unit: '%' }, zero: { ...ONE_DECIMAL, unit: 'mV' } },
  DO2pt: { slope: { ...ONE_DECIMAL, unit: 'nA' }, zero: { ...ONE_DECIMAL, unit: 'nA' } },
  level: {},
  pump: { slope: { ...ONE_DECIMAL, label: 'maximum flow', unit: 'mL/h' } },
};

export function addCalibrationRoutes(router: Hono, state: ControllerState): void {
  router.get('/calibration/:key', requireRole(state, 'viewer'), (context) => {
    return context.json(readProbe(state, parsePathKey(context.req, PROBE_KEYS)));
  });

  router.put('/calibration/:key', requireRole(state, 'operator'), async (context) => {
    const key = parsePathKey(context.req, PROBE_KEYS);
    const { user } = context.var;
    restartCalibrationTimeout(state, key, user.name);
    const write = await parseBody(context.req, createCalibrationWriteSchema(key));
    if (write.status !== 'cancelled' || user.role !== 'admin') {
      assertNoOtherUserCalibrating(state, key, user.name);
    }
    const text = applyWrite(state, key, user.name, write);
    recordChange(state, user.name, text, { parameterKey: key });
    return context.json(readProbe(state, key));
  });
}

function readProbe(state: ControllerState, key: ProbeKey): ProbeState {
  const { saved, calibratedAt } = state.probes[key];
  const calibratingUserName = getCalibratingUserName(state, key);
  return { saved, calibratedAt, calibratingUserName, reading: readRawSignal(state, key) };
}

/** Returns the event's text; null for a step after the first, and if nothing is cancelled. */
function applyWrite(
  state: ControllerState,
  key: ProbeKey,
  userName: string,
  write: CalibrationWrite,
): string | null {
  const wasInProgress = state.probes[key].inProgress !== null;
  switch (write.status) {
    case 'inProgress':
      if (!wasInProgress) {
        assertStartAllowed(state, key);
      }
      startCalibrationStep(state, key, userName, write.ref);
      return wasInProgress ? null : `${getLabel(key)} calibration started`;
    case 'saved': {
      assertResultAllowed(state, key, write);
      const text = describeResult(state, key, write);
      saveCalibration(state, key, userName, write);
      return text;
    }
    case 'cancelled':
      endCalibration(state, key);
      return wasInProgress ? `${getLabel(key)} calibration cancelled` : null;
  }
}

function assertStartAllowed(state: ControllerState, key: ProbeKey): void {
  assertNotDosing(state, key);
  if (!isControlLoopOff(state, key)) {
    const message = `Switch ${getLabel(key)} control off before calibrating.`;
    throw new RefusalError('LOOPS_RUNNING', message);
  }
}

function assertResultAllowed(
  state: ControllerState,
  key: ProbeKey,
  result: CalibrationResult,
): void {
  const { saved, inProgress } = state.probes[key];
  if (result.type === 'pH1pt') {
    assertNotCalibrating(state, key);
  } else if (!inProgress) {
    const message = `No ${getLabel(key)} calibration is in progress. Start it again.`;
    throw new RefusalError('INVALID_REQUEST', message);
  }
  parseInput(result, createLimitsSchema(result, saved));
}

/** Takes the state before `result` is saved. */
function describeResult(state: ControllerState, key: ProbeKey, result: CalibrationResult): string {
  if (result.type === 'pH1pt') {
    const [{ ref, raw }] = result.points as [CalibrationPoint];
    const probePh = convertPotentialToPh(state, raw).toFixed(2);
    return `pH correction saved: the probe read ${probePh}, and the sample was ${ref.toFixed(2)}`;
  }
  const subject = `${getLabel(key)} calibration saved`;
  const formats = COEFFICIENT_FORMATS[result.type];
  return describeChanges(`${subject}:`, state.probes[key].saved ?? {}, result, formats) ?? subject;
}
