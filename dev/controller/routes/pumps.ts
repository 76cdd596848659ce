import type { Hono } from 'hono';
import * as v from 'valibot';

import type { FeedProfile, FeedStep } from '../../../src/domain/feed/feedProfile';
import type { ControlMode, PumpKey } from '../../../src/domain/parameters/parameter';
import {
  assertNotCalibrating,
  assertNotDosing,
  isControlLoopOff,
  listAcceptedModes,
} from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import {
  createIntegerSchema,
  createRangeSchema,
  parseBody,
  parsePathKey,
} from '../http/validation';
import { getLabel, PUMP_KEYS } from '../parameters';
import { formatFieldValue } from '../records/describeChanges';
import { recordChange, recordEvent } from '../records/events';
import { startDose, stopDose } from '../simulation/pumps';
import { readParameter } from '../simulation/readParameter';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';

const doseSchema = v.strictObject({ durationSec: createRangeSchema(1, 3600) });

const feedStepsSchema = v.pipe(
  v.array(
    v.strictObject({ atMinute: createIntegerSchema(0), ratePercent: createRangeSchema(0, 100) }),
  ),
  v.maxLength(50),
  v.check(isStrictlyAscending, 'Each step must start later than the one before it.'),
);

export function addPumpRoutes(router: Hono, state: ControllerState): void {
  router.post('/parameters/:key/dose', requireRole(state, 'operator'), async (context) => {
    const key = parsePathKey(context.req, PUMP_KEYS);
    const { durationSec } = await parseBody(context.req, doseSchema);
    assertNotCalibrating(state, key, { exceptBy: context.var.user.name });
    assertNotDosing(state, key);
    if (!isControlLoopOff(state, key)) {
      throw new RefusalError('PUMP_RUNNING', `Switch ${getLabel(key)} off before dosing.`);
    }
    startDose(state, key, Math.round(durationSec * SECOND_MS));
    const pump = readParameter(state, key);
    const volumeText = pump.lastDose?.volumeMl ? ` (${pump.lastDose.volumeMl.toFixed(2)} mL)` : '';
    const text = `${describeDose(state, key)} of ${durationSec.toFixed(1)} s${volumeText} started`;
    recordChange(state, context.var.user.name, text, { parameterKey: key });
    return context.json(pump);
  });

  router.delete('/parameters/:key/dose', requireRole(state, 'operator'), (context) => {
    const key = parsePathKey(context.req, PUMP_KEYS);
    const { lastDose } = state.controlLoops[key].pump;
    if (lastDose?.isRunning) {
      stopDose(state, key);
      const elapsedSec = (state.currentTimeMs - lastDose.startedAtMs) / SECOND_MS;
      const text = `${describeDose(state, key)} stopped after ${elapsedSec.toFixed(1)} s`;
      recordChange(state, context.var.user.name, text, { parameterKey: key });
    }
    return context.json(readParameter(state, key));
  });

  router.get('/feed-profiles/:key', requireRole(state, 'viewer'), (context) => {
    const key = parsePathKey(context.req, PUMP_KEYS);
    return context.json({ pumpKey: key, steps: state.controlLoops[key].pump.feedSteps });
  });

  router.put('/feed-profiles/:key', requireRole(state, 'operator'), async (context) => {
    const key = parsePathKey(context.req, PUMP_KEYS);
    const profile = await parseBody(context.req, createFeedProfileSchema([key]));
    assertProfileAllowed(profile, listAcceptedModes(state, key));
    writeFeedProfile(state, context.var.user.name, profile);
    return context.json(profile);
  });
}

export function createFeedProfileSchema(keys: readonly PumpKey[]): v.GenericSchema<FeedProfile> {
  return v.strictObject({ pumpKey: v.picklist(keys), steps: feedStepsSchema });
}

/** `modes` are those that the pump has or will have with this profile. */
export function assertProfileAllowed({ pumpKey, steps }: FeedProfile, modes: ControlMode[]): void {
  if (steps.length === 0 && modes.includes('profile')) {
    const message = `${getLabel(pumpKey)} is in profile mode and needs at least one step.`;
    throw new RefusalError('INVALID_REQUEST', message);
  }
}

export function writeFeedProfile(
  state: ControllerState,
  userName: string,
  { pumpKey, steps }: FeedProfile,
): void {
  const { pump } = state.controlLoops[pumpKey];
  const clauses = describeStepChanges(pump.feedSteps, steps);
  pump.feedSteps = steps;
  // The text has the first changed step only, because a profile can have 50.
  if (clauses[0] !== undefined) {
    const suffix = clauses.length === 1 ? '' : `; ${clauses.length} steps changed in total`;
    const text = `${getLabel(pumpKey)} feed profile ${clauses[0]}${suffix}`;
    recordEvent(state, userName, text, { parameterKey: pumpKey });
  }
}

function describeDose({ probes }: ControllerState, key: PumpKey): string {
  return `${getLabel(key)} ${probes[key].inProgress ? 'calibration run' : 'dose'}`;
}

function isStrictlyAscending(steps: FeedStep[]): boolean {
  return steps.every(({ atMinute }, index) => atMinute > (steps[index - 1]?.atMinute ?? -Infinity));
}

function describeStepChanges(oldSteps: FeedStep[], newSteps: FeedStep[]): string[] {
  const clauses: string[] = [];
  for (let index = 0; index < Math.max(oldSteps.length, newSteps.length); index += 1) {
    const oldStep = formatStep(oldSteps[index]);
    const newStep = formatStep(newSteps[index]);
    if (oldStep !== newStep) {
      clauses.push(`step ${index + 1} changed from ${oldStep} to ${newStep}`);
    }
  }
  return clauses;
}

function formatStep(step: FeedStep | undefined): string {
  return step
    ? `${formatFieldValue(step.ratePercent, { decimalCount: 1 })} % at ${step.atMinute} min`
    : 'none';
}
