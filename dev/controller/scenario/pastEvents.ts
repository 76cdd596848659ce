import type { TimeRange } from '../../../src/domain/trend/trend';
import type { EventLog, NewEvent } from '../records/EventLog';
import { HOUR_MS } from '../time';
import { FEED_START_PROGRESS } from './fedBatchCurve';

const SAMPLE_NOTE_AGE_MS = 2 * HOUR_MS;
const NOTE = { type: 'note', userName: 'operator', parameterKey: null } as const;
const CHANGE = { ...NOTE, type: 'change' } as const;

interface PastEvent extends NewEvent {
  timeMs: number;
}

/** Adds the events of a fed-batch run, or `noteCount` evenly spaced notes if that is given. */
export function addPastEvents(eventLog: EventLog, runRange: TimeRange, noteCount?: number): void {
  const events =
    noteCount === undefined ? listFedBatchEvents(runRange) : listNotes(runRange, noteCount);
  for (const { timeMs, ...event } of events) {
    eventLog.appendEvent(timeMs, event);
  }
}

function listFedBatchEvents({ fromMs, toMs }: TimeRange): PastEvent[] {
  const events: PastEvent[] = [
    { ...CHANGE, timeMs: fromMs, text: 'Run started' },
    {
      ...CHANGE,
      timeMs: fromMs + Math.round(FEED_START_PROGRESS * (toMs - fromMs)),
      parameterKey: 'substrateA',
      text: 'Substrate A mode changed from Off to Auto',
    },
    { ...NOTE, timeMs: toMs - SAMPLE_NOTE_AGE_MS, text: 'Sample 3, OD600 4.2' },
  ];
  // In a short run, the note's time is before the feed start, or even before `fromMs`.
  return events
    .filter(({ timeMs }) => timeMs >= fromMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

function listNotes({ fromMs, toMs }: TimeRange, noteCount: number): PastEvent[] {
  const intervalMs = (toMs - fromMs) / (noteCount + 1);
  return Array.from({ length: noteCount }, (_, index) => ({
    ...NOTE,
    timeMs: fromMs + Math.round((index + 1) * intervalMs),
    text: `Sample ${index + 1}`,
  }));
}
