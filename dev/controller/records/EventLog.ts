import type { ControllerEvent } from '../../../src/domain/run/event';
import type { Role } from '../../../src/domain/users/role';
import { formatTimestamp } from '../time';
import { hasMinimumRole } from '../users';
import { matchesPageQuery, type Page, type PageQuery, selectPage } from './paging';

export interface NewEvent extends Omit<ControllerEvent, 'id' | 'createdAt'> {
  /** The lowest role that may read the event; every role if absent. */
  minimumRole?: Role;
}

export interface EventRecord extends NewEvent {
  /** Sequential, starting at 1. */
  id: number;
  createdAtMs: number;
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

  /** Returns the newest events that match `query` and that `role` may read. */
  getPage(query: PageQuery, role: Role): Page<EventRecord> {
    return selectPage(
      this.events,
      ({ id, createdAtMs, minimumRole = 'viewer' }) =>
        matchesPageQuery(id, createdAtMs, query) && hasMinimumRole(role, minimumRole),
    );
  }
}

export function serializeEvent(event: EventRecord): ControllerEvent {
  const { id, createdAtMs, userName, type, parameterKey, text } = event;
  const createdAt = formatTimestamp(createdAtMs);
  return { id: String(id), createdAt, userName, type, parameterKey, text };
}
