import { sum } from 'd3-array';

import type { CultureSample } from '../../../src/domain/samples/cultureSample';
import { HOUR_MS } from '../time';
import type { EventRecord, NewEvent } from './EventLog';
import type { RunRecord } from './runRecord';

/** A new sample, a correction of the event `replacesId`, or its withdrawal if `sample` is null. */
export interface SampleWrite {
  sample: CultureSample | null;
  replacesId?: string;
}

export function createSampleEvent(run: RunRecord, userName: string, write: SampleWrite): NewEvent {
  const { sample, replacesId = null } = write;
  const text = describeSampleWrite(run, write);
  return { type: 'sample', userName, parameterKey: null, text, sample, replacesId };
}

export function findSampleEvent(run: RunRecord, eventId?: string): EventRecord | undefined {
  return run.sampleEvents.find(({ id }) => String(id) === eventId);
}

export function isEventReplaced(run: RunRecord, eventId: string): boolean {
  return run.sampleEvents.some(({ replacesId }) => replacesId === eventId);
}

export function calculateSampledVolumeMl(run: RunRecord): number {
  const eventsInForce = run.sampleEvents.filter(({ id }) => !isEventReplaced(run, String(id)));
  return sum(eventsInForce, ({ sample }) => sample?.volumeMl);
}

function describeSampleWrite(run: RunRecord, { sample, replacesId }: SampleWrite): string {
  const replacedSample = findSampleEvent(run, replacesId)?.sample;
  const { drawnAt } = (sample ?? replacedSample) as CultureSample;
  const runHours = (Date.parse(drawnAt) - run.startedAtMs) / HOUR_MS;
  const subject = `Sample at ${runHours.toFixed(1)} h`;
  if (!sample) {
    return `${subject} withdrawn`;
  }
  return `${subject}${replacedSample ? ' corrected' : ''}: ${describeValues(sample)}`;
}

function describeValues(sample: CultureSample): string {
  const { od600, dilutionFactor, cellDensity, glucose, volumeMl } = sample;
  const clauses = [
    od600 !== null && `OD600 ${od600}${dilutionFactor === 1 ? '' : ` × ${dilutionFactor}`}`,
    cellDensity !== null && `${cellDensity} million cells/mL`,
    glucose !== null && `glucose ${glucose} g/L`,
    volumeMl !== null && `${volumeMl} mL removed`,
  ];
  return clauses.filter(Boolean).join(', ') || 'no values';
}
