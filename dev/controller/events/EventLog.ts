import type { Role } from '../../../src/domain/users/role';
import { matchesPageQuery, type Page, type PageQuery, selectPage } from '../paging';
import { hasMinimumRole } from '../users/roles';
import type { EventRecord, NewEvent } from './eventRecord';

/** Every event so far, in ascending order of time. */
export class EventLog {
  private readonly events: EventRecord[] = [];

  appendEvent(newEvent: NewEvent): EventRecord {
    // The system clock can be set back; reusing the previous event's time keeps the order.
    const previousTimeMs = this.events.at(-1)?.createdAtMs ?? -Infinity;
    const createdAtMs = Math.max(newEvent.createdAtMs, previousTimeMs);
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
