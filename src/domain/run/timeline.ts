import type { Alarm } from '../alarms/alarm';
import {
  formatAcknowledgement,
  formatAlarmDuration,
  formatAlarmTitle,
} from '../alarms/alarmFormat';
import type { Page } from '../page';
import type { ParameterDescriptor } from '../parameters/parameter';
import { listSamples, SAMPLE_STATUS_LABELS } from '../samples/cultureSample';
import { type ControllerEvent, getEventTimeMs } from './event';

export const TIMELINE_KINDS = ['alarm', 'change', 'sample', 'note'] as const;

export type TimelineKind = (typeof TIMELINE_KINDS)[number];

/** An acknowledgement belongs to no kind, because its alarm displays it. */
export const EVENT_TYPES_BY_KIND: Record<TimelineKind, string[]> = {
  alarm: [],
  change: ['change', 'system'],
  sample: ['sample'],
  note: ['note'],
};

export interface TimelineEntry {
  id: string;
  kind: TimelineKind;
  timeMs: number;
  title: string;
  detail: string;
  /** Set for a sample that is no longer in force. */
  statusLabel?: string;
  alarm?: Alarm;
}

function getEventKind({ type }: ControllerEvent): TimelineKind | null {
  if (type === 'acknowledgement') {
    return null;
  }
  return type === 'note' || type === 'sample' ? type : 'change';
}

export function listEventEntries(events: readonly ControllerEvent[]): TimelineEntry[] {
  const statusesById = new Map(listSamples(events).map(({ eventId, status }) => [eventId, status]));
  return events.flatMap((event) => {
    const kind = getEventKind(event);
    if (kind === null) {
      return [];
    }
    return {
      id: `event/${event.id}`,
      kind,
      timeMs: getEventTimeMs(event),
      title: event.text,
      detail: `${kind === 'note' ? 'Note by' : 'By'} ${event.userName ?? 'the controller'}`,
      statusLabel: SAMPLE_STATUS_LABELS[statusesById.get(event.id) ?? 'current'],
    };
  });
}

export function listAlarmEntries(
  alarms: readonly Alarm[],
  parameters: readonly ParameterDescriptor[],
): TimelineEntry[] {
  return alarms.map((alarm) => {
    const timeMs = Date.parse(alarm.raisedAt);
    const parameter = parameters.find(({ key }) => key === alarm.parameterKey);
    return {
      id: `alarm/${alarm.id}`,
      kind: 'alarm',
      timeMs,
      title: `Alarm: ${formatAlarmTitle(alarm, parameter)}`,
      detail: `${formatAlarmDuration(alarm)} · ${formatAcknowledgement(alarm, timeMs)}`,
      alarm,
    };
  });
}

/** Formats as "2 alarms, 1 change". A full page gives a lower bound, such as "100+ alarms". */
export function summarizeActivity(alarms: Page<Alarm>, events: Page<ControllerEvent>): string {
  return TIMELINE_KINDS.flatMap((kind) => {
    const count =
      kind === 'alarm'
        ? alarms.items.length
        : events.items.filter((event) => getEventKind(event) === kind && !event.replacesId).length;
    const { hasMore } = kind === 'alarm' ? alarms : events;
    if (count === 0) {
      return [];
    }
    return count === 1 && !hasMore ? `1 ${kind}` : `${count}${hasMore ? '+' : ''} ${kind}s`;
  }).join(', ');
}
