import type { EventRecord, NewEvent } from './eventRecord';

const PAGE_SIZE = 100;

export interface EventQuery {
  /** `fromMs` and `toMs` are inclusive bounds of `createdAtMs`. */
  fromMs?: number;
  toMs?: number;
  beforeId?: number;
}

interface EventPage {
  events: EventRecord[];
  hasMore: boolean;
}

/** Every event so far, in ascending order of time, so that a binary search finds a page. */
export class EventLog {
  /** The event with the id n is at index n - 1. */
  private readonly events: EventRecord[] = [];

  appendEvent(newEvent: NewEvent): EventRecord {
    // The system clock can be set back; reusing the previous event's time keeps the order.
    const previousTimeMs = this.events.at(-1)?.createdAtMs ?? -Infinity;
    const createdAtMs = Math.max(newEvent.createdAtMs, previousTimeMs);
    const event: EventRecord = { ...newEvent, id: this.events.length + 1, createdAtMs };
    this.events.push(event);
    return event;
  }

  /** Returns the newest events that match the query, newest first. */
  getPage({ fromMs = -Infinity, toMs = Infinity, beforeId = Infinity }: EventQuery): EventPage {
    const startIndex = this.findFirstIndex(({ createdAtMs }) => createdAtMs >= fromMs);
    const endIndex = this.findFirstIndex(
      ({ id, createdAtMs }) => id >= beforeId || createdAtMs > toMs,
    );
    const pageStartIndex = Math.max(startIndex, endIndex - PAGE_SIZE);
    return {
      events: this.events.slice(pageStartIndex, endIndex).reverse(),
      hasMore: pageStartIndex > startIndex,
    };
  }

  /** `isMatch` must hold for all events after its first match. Without one, returns their count. */
  private findFirstIndex(isMatch: (event: EventRecord) => boolean): number {
    let lowIndex = 0;
    let highIndex = this.events.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (isMatch(this.events[middleIndex] as EventRecord)) {
        highIndex = middleIndex;
      } else {
        lowIndex = middleIndex + 1;
      }
    }
    return lowIndex;
  }
}
