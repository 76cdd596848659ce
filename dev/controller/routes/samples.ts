import * as v from 'valibot';

import type { ControllerEvent } from '../../../src/domain/run/event';
import { RefusalError } from '../http/RefusalError';
import { createRangeSchema, parseInput, timestampSchema } from '../http/validation';
import { listEventsInForce, recordSample } from '../records/sampleEvents';
import type { ControllerState, StoredRun } from '../state';
import { MINUTE_MS } from '../time';

/** A client can only estimate the controller's time. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const ADVICE = 'Check when the sample was drawn.';

const measurementSchema = v.nullable(createRangeSchema(0));
const sampleSchema = v.strictObject({
  drawnAt: timestampSchema,
  od600: measurementSchema,
  dilutionFactor: createRangeSchema(1),
  cellDensity: measurementSchema,
  glucose: measurementSchema,
  volumeMl: measurementSchema,
});
const additionSchema = v.strictObject({ sample: sampleSchema });
const replacementSchema = v.strictObject({
  sample: v.nullable(sampleSchema),
  replacesId: v.string(),
});

/** Adds, corrects or withdraws a sample, or throws the refusal. */
export function writeSample(
  state: ControllerState,
  userName: string,
  body: Record<string, unknown>,
): ControllerEvent {
  if (body.sample !== null && body.replacesId === undefined) {
    const { sample } = parseInput(body, additionSchema);
    assertNotInFuture(state, sample.drawnAt);
    const run = state.runs.findLast((candidate) => isInRun(sample.drawnAt, candidate));
    if (!run) {
      throw new RefusalError('INVALID_REQUEST', `No run was in progress at that time. ${ADVICE}`);
    }
    return recordSample(state, userName, run, sample);
  }
  const { sample, replacesId } = parseInput(body, replacementSchema);
  const isOriginal = (event: ControllerEvent): boolean => event.id === replacesId && !!event.sample;
  const run = state.runs.find(({ sampleEvents }) => sampleEvents.some(isOriginal));
  if (!run) {
    throw new RefusalError('INVALID_REQUEST', 'This controller has no such sample.');
  }
  const replacedEvent = listEventsInForce(run).find(isOriginal);
  if (!replacedEvent) {
    throw new RefusalError('ALREADY_REPLACED', 'This sample was already corrected or withdrawn.');
  }
  assertNotInFuture(state, sample?.drawnAt);
  if (sample && !isInRun(sample.drawnAt, run)) {
    const message = `That time is outside the run of this sample. ${ADVICE}`;
    throw new RefusalError('INVALID_REQUEST', message);
  }
  return recordSample(state, userName, run, sample, replacedEvent);
}

function assertNotInFuture({ currentTimeMs }: ControllerState, drawnAt?: string): void {
  if (drawnAt && Date.parse(drawnAt) > currentTimeMs + CLOCK_TOLERANCE_MS) {
    throw new RefusalError('INVALID_REQUEST', 'The time of a sample cannot be in the future.');
  }
}

function isInRun(time: string, { record }: StoredRun): boolean {
  return time >= record.startedAt && time <= (record.endedAt ?? time);
}
