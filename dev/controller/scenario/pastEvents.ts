import type { TimeRange } from '../../../src/domain/trend/trend';
import type { EventLog } from '../records/EventLog';
import { createSampleEvent } from '../records/sampleEvents';
import { formatTimestamp } from '../time';
import { convertProgressToTimeMs, OPERATOR_NOTE, type PastEvent, type PastRun } from './pastRun';

const SAMPLE_VOLUME_ML = 5;

export function addRunEvents(eventLog: EventLog, run: PastRun): void {
  // In a short run, an event with a fixed age can lie before the start.
  const events = [...run.events, ...listSampleEvents(run)]
    .filter(({ timeMs }) => timeMs >= run.range.fromMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ timeMs, ...event }) => eventLog.appendEvent(timeMs, event));
  run.record.sampleEvents = events.filter(({ type }) => type === 'sample');
}

/** Adds `noteCount` evenly spaced notes. */
export function addNotes(eventLog: EventLog, range: TimeRange, noteCount: number): void {
  for (let noteNumber = 1; noteNumber <= noteCount; noteNumber += 1) {
    const timeMs = convertProgressToTimeMs(range, noteNumber / (noteCount + 1));
    eventLog.appendEvent(timeMs, { ...OPERATOR_NOTE, text: `Sample ${noteNumber}` });
  }
}

function listSampleEvents({ record, range, cultureSamples }: PastRun): PastEvent[] {
  return cultureSamples.map(({ progress, ...values }) => {
    const timeMs = convertProgressToTimeMs(range, progress);
    const drawnAt = formatTimestamp(timeMs);
    const sample = { drawnAt, ...values, cellDensity: null, volumeMl: SAMPLE_VOLUME_ML };
    return { timeMs, ...createSampleEvent(record, 'operator', { sample }) };
  });
}
