import * as v from 'valibot';

import type { CultureSample } from '../../../src/domain/samples/cultureSample';
import { RefusalError } from '../http/RefusalError';
import { createRangeSchema, timestampSchema } from '../http/validation';
import type { EventRecord } from '../records/EventLog';
import type { RunRecord } from '../records/runRecord';
import {
  createSampleEvent,
  findSampleEvent,
  isEventReplaced,
  type SampleWrite,
} from '../records/sampleEvents';
import type { ControllerState } from '../state';
import { formatTimestamp, MINUTE_MS } from '../time';

/** A client can only estimate the controller's time. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const measurementSchema = v.nullable(createRangeSchema(0));
const sampleSchema = v.strictObject({
  drawnAt: v.pipe(timestampSchema, v.transform(formatTimestamp)),
  od600: measurementSchema,
  dilutionFactor: createRangeSchema(1),
  cellDensity: measurementSchema,
  glucose: measurementSchema,
  volumeMl: measurementSchema,
});

export const sampleWriteSchema = v.pipe(
  v.strictObject({ sample: v.nullable(sampleSchema), replacesId: v.optional(v.string()) }),
  v.check(
    ({ sample, replacesId }) => sample !== null || replacesId !== undefined,
    'replacesId is required if sample is null',
  ),
);

/** Adds the event to the log and to its run, or throws the refusal. */
export function recordSample(
  state: ControllerState,
  userName: string,
  write: SampleWrite,
): EventRecord {
  const { sample, replacesId } = write;
  const candidateRuns = replacesId === undefined ? state.runs : [getOriginalRun(state, replacesId)];
  if (sample && Date.parse(sample.drawnAt) > state.currentTimeMs + CLOCK_TOLERANCE_MS) {
    throw new RefusalError('INVALID_REQUEST', 'The time of a sample cannot be in the future.');
  }
  const run = candidateRuns.findLast((candidate) => !sample || isDrawnInRun(sample, candidate));
  if (!run) {
    const message =
      replacesId === undefined
        ? 'No run was in progress at that time. Check when the sample was drawn.'
        : 'That time is outside the run of this sample. Check when the sample was drawn.';
    throw new RefusalError('INVALID_REQUEST', message);
  }
  const event = state.eventLog.appendEvent(
    state.currentTimeMs,
    createSampleEvent(run, userName, write),
  );
  run.sampleEvents.push(event);
  return event;
}

/** Returns the run of the sample event `eventId`, which must be in force. */
function getOriginalRun({ runs }: ControllerState, eventId: string): RunRecord {
  const run = runs.find((candidate) => findSampleEvent(candidate, eventId)?.sample);
  if (!run) {
    throw new RefusalError('INVALID_REQUEST', 'This controller has no such sample.');
  }
  if (isEventReplaced(run, eventId)) {
    throw new RefusalError('ALREADY_REPLACED', 'This sample was already corrected or withdrawn.');
  }
  return run;
}

function isDrawnInRun({ drawnAt }: CultureSample, { startedAtMs, endedAtMs }: RunRecord): boolean {
  const drawnAtMs = Date.parse(drawnAt);
  return drawnAtMs >= startedAtMs && drawnAtMs <= (endedAtMs ?? Infinity);
}
