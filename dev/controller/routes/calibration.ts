import type { Hono } from 'hono';

import type {
  Calibration,
  CalibrationPoint,
  CalibrationWrite,
  ProbeKey,
  ProbeState,
} from '../../../src/domain/calibration/calibration';
import { assertNotCalibrating, assertNotDosing, isControlLoopOff } from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody, parseInput, parsePathKey } from '../http/validation';
import { getLabel, PROBE_KEYS } from '../parameters';
import { describeChanges, type FieldFormat } from '../records/describeChanges';
import { recordChange } from '../records/events';
import {
  CALIBRATION_TIMEOUT_MS,
  endCalibration,
  getCalibratingUserName,
  saveCalibration,
} from '../simulation/calibration';
import { convertPotentialToPh, readRawSignal } from '../simulation/rawSignal';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';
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
    const { inProgress } = state.probes[key];
    if (inProgress?.userName === user.name) {
      inProgress.expiresAtMs = state.currentTimeMs + CALIBRATION_TIMEOUT_MS;
    }
    const write = await parseBody(context.req, createCalibrationWriteSchema(key));
    if (write.status !== 'cancelled' || user.role !== 'admin') {
      assertNotCalibrating(state, key, { exceptBy: user.name });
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
  const { inProgress } = state.probes[key];
  switch (write.status) {
    case 'inProgress':
      if (inProgress?.ref !== write.ref) {
        startStep(state, key, userName, write.ref);
      }
      return inProgress ? null : `${getLabel(key)} calibration started`;
    case 'saved': {
      const performedAt = formatTimestamp(state.currentTimeMs);
      const calibration = { ...write, probeKey: key, performedBy: userName, performedAt };
      assertResultAllowed(state, calibration);
      const text = describeResult(state, calibration);
      saveCalibration(state, calibration);
      return text;
    }
    case 'cancelled':
      endCalibration(state, key);
      return inProgress ? `${getLabel(key)} calibration cancelled` : null;
  }
}

function startStep(state: ControllerState, key: ProbeKey, userName: string, ref: number): void {
  assertNotDosing(state, key);
  if (!isControlLoopOff(state, key)) {
    const message = `Switch ${getLabel(key)} control off before calibrating.`;
    throw new RefusalError('LOOPS_RUNNING', message);
  }
  state.probes[key].inProgress = {
    userName,
    expiresAtMs: state.currentTimeMs + CALIBRATION_TIMEOUT_MS,
    ref,
    stepStartedAtMs: state.currentTimeMs,
    stepStartRaw: readRawSignal(state, key)?.raw,
  };
}

function assertResultAllowed(state: ControllerState, result: Calibration): void {
  const key = result.probeKey;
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
function describeResult(state: ControllerState, result: Calibration): string {
  const key = result.probeKey;
  if (result.type === 'pH1pt') {
    const [{ ref, raw }] = result.points as [CalibrationPoint];
    const probePh = convertPotentialToPh(state, raw).toFixed(2);
    return `pH correction saved: the probe read ${probePh}, and the sample was ${ref.toFixed(2)}`;
  }
  const subject = `${getLabel(key)} calibration saved`;
  const formats = COEFFICIENT_FORMATS[result.type];
  return describeChanges(`${subject}:`, state.probes[key].saved ?? {}, result, formats) ?? subject;
}
