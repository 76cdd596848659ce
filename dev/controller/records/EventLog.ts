import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { CultureSample } from '../../../src/domain/samples/cultureSample';
import type { Role } from '../../../src/domain/users/role';
import { formatTimestamp } from '../time';
import { hasMinimumRole } from '../users';
import { matchesPageQuery, type Page, type PageQuery, selectPage } from './paging';

export const EVENT_TYPES = ['change', 'acknowledgement', 'note', 'sample', 'system'] as const;

type EventType = (typeof EVENT_TYPES)[number];

/** What was measured in a sample that was drawn from the vessel. */

export interface NewEvent {
  type: EventType;
  userName: string | null;
  parameterKey: ParameterKey | null;
  text: string;
  /** Only a sample event has `sample` and `replacesId`. A null `sample` is a withdrawal. */
  sample?: CultureSample | null;
  replacesId?: string | null;
  /** The lowest role that may read the event; every role if absent. */
  minimumRole?: Role;
}

export interface EventRecord extends NewEvent {
  /** Sequential, starting at 1. */
  id: number;
  createdAtMs: number;
}

interface EventQuery extends PageQuery {
  types?: readonly EventType[];
}

/** Every event so far, in ascending order of time. */
export class EventLog {
  private readonly events: EventRecord[] = [];

  appendEvent(timeMs: number, newEvent: NewEvent): EventRecord {
    // The system clock can be set back; reusing the previous event's time keeps the order.
    const previousTimeMs = this.events.at(-1)?.createdAtMs ?? -Infinity;
    const createdAtMs = Math.max(timeMs, previousTimeMs);
    const event: EventRecord = { ...newEvent, id: this.events.length + 1, createdAtMs };
    this.events.push(event);
    return event;
  }

  /** Returns the newest events that match the query and that `role` may read. */
  getPage({ types = EVENT_TYPES, ...query }: EventQuery, role: Role): Page<EventRecord> {
    return selectPage(
      this.events,
      ({ id, createdAtMs, type, minimumRole = 'viewer' }) =>
        matchesPageQuery(id, createdAtMs, query) &&
        types.includes(type) &&
        hasMinimumRole(role, minimumRole),
    );
  }
}

export function serializeEvent(event: EventRecord): object {
  const { id, createdAtMs, userName, type, parameterKey, text, sample, replacesId } = event;
  const createdAt = formatTimestamp(createdAtMs);
  return { id: String(id), createdAt, userName, type, parameterKey, text, sample, replacesId };
}
