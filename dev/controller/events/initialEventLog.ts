import type { TimeRange } from '../../../src/domain/trend/trend';
import { FEED_START_PROGRESS } from '../history/fedBatchProfiles';
import { HOUR_MS } from '../time';
import { EventLog } from './EventLog';
import type { NewEvent } from './eventRecord';

const SAMPLE_NOTE_AGE_MS = 2 * HOUR_MS;

/** Returns the events of a fed-batch run, or `eventCount` evenly spaced notes if that is given. */
export function createInitialEventLog(runRange: TimeRange, eventCount?: number): EventLog {
  const events =
    eventCount === undefined
      ? createFedBatchEvents(runRange)
      : createNumberedNotes(runRange, eventCount);
  const eventLog = new EventLog();
  events.forEach((event) => eventLog.appendEvent(event));
  return eventLog;
}

function createFedBatchEvents({ fromMs, toMs }: TimeRange): NewEvent[] {
  const changeFields = { userName: 'operator', type: 'change' } as const;
  const events: NewEvent[] = [
    { ...changeFields, createdAtMs: fromMs, parameterKey: null, text: 'Run started' },
    {
      ...changeFields,
      createdAtMs: fromMs + Math.round(FEED_START_PROGRESS * (toMs - fromMs)),
      parameterKey: 'substrateA',
      text: 'Substrate A mode changed from Off to Auto',
    },
    createNote(toMs - SAMPLE_NOTE_AGE_MS, 'Sample 3, OD600 4.2'),
  ];
  // In a short run, the note's time is before the feed start, or even before `fromMs`.
  return events
    .filter(({ createdAtMs }) => createdAtMs >= fromMs)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
}

function createNumberedNotes({ fromMs, toMs }: TimeRange, noteCount: number): NewEvent[] {
  const intervalMs = (toMs - fromMs) / (noteCount + 1);
  return Array.from({ length: noteCount }, (_, index) =>
    createNote(fromMs + Math.round((index + 1) * intervalMs), `Sample ${index + 1}`),
  );
}

function createNote(createdAtMs: number, text: string): NewEvent {
  return { createdAtMs, userName: 'operator', type: 'note', parameterKey: null, text };
}
