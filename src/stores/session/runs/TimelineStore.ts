import type { ApiClient } from '../../../api/ApiClient';
import type { ControllerEvent } from '../../../domain/run/event';
import {
  EVENT_TYPES_BY_KIND,
  listAlarmEntries,
  listEventEntries,
  type TimelineEntry,
  type TimelineKind,
} from '../../../domain/run/timeline';
import type { Timestamp } from '../../../domain/time';
import type { PageLoader } from '../../loading/PagedList';
import type { AlarmStore } from '../../monitoring/AlarmStore';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import { AlarmHistoryStore } from '../AlarmHistoryStore';
import { EventLogStore } from '../EventLogStore';

export interface TimelineQuery {
  from?: Timestamp;
  to?: Timestamp;
  /** Undefined includes every kind. */
  kind?: TimelineKind;
}

interface TimelineDependencies {
  client: ApiClient;
  alarmStore: AlarmStore;
  parameterStore: ParameterStore;
}

/** Alarms and events in one list. Each comes in its own pages. */
export class TimelineStore implements PageLoader {
  private readonly alarmLog: AlarmHistoryStore | null;
  private readonly eventLog: EventLogStore | null;

  constructor(
    private readonly dependencies: TimelineDependencies,
    private readonly query: TimelineQuery,
  ) {
    const { client, alarmStore } = dependencies;
    const { from, to, kind } = query;
    this.alarmLog = this.includesKind('alarm')
      ? new AlarmHistoryStore(client, alarmStore, { from, to })
      : null;
    this.eventLog =
      kind === 'alarm'
        ? null
        : new EventLogStore(client, { from, to, types: kind && EVENT_TYPES_BY_KIND[kind].join() });
  }

  get hasMore(): boolean {
    return this.sources.some(({ pages }) => pages.hasMore);
  }

  get error(): unknown {
    return this.sources.find(({ pages }) => pages.error !== null)?.pages.error ?? null;
  }

  /** Before this time, one of the sources has entries that are not loaded yet. */
  private get completeSinceMs(): number {
    return Math.max(...this.sources.map(({ loadedSinceMs }) => loadedSinceMs));
  }

  private get sources(): { pages: PageLoader; loadedSinceMs: number }[] {
    const { alarmLog, eventLog } = this;
    const sources = [
      alarmLog && { pages: alarmLog.pages, oldestAt: alarmLog.pages.items.at(-1)?.raisedAt },
      eventLog && { pages: eventLog.pages, oldestAt: eventLog.pages.items.at(-1)?.createdAt },
    ].filter((source) => source !== null);
    return sources.map(({ pages, oldestAt }) => {
      const oldestMs = oldestAt === undefined ? Infinity : Date.parse(oldestAt);
      return { pages, loadedSinceMs: pages.hasMore ? oldestMs : -Infinity };
    });
  }

  /** Newest first. A run's `sampleEvents` replace the loaded ones, since some postdate the run. */
  listEntries(sampleEvents: readonly ControllerEvent[] | undefined): TimelineEntry[] {
    const loadedEvents = this.eventLog?.events ?? [];
    const events = sampleEvents
      ? [...sampleEvents, ...loadedEvents.filter(({ type }) => type !== 'sample')]
      : loadedEvents;
    const entries = [
      ...listAlarmEntries(
        this.alarmLog?.alarms ?? [],
        this.dependencies.parameterStore.descriptors,
      ),
      ...listEventEntries(events),
    ];
    const { completeSinceMs } = this;
    return entries
      .filter(({ kind, timeMs }) => this.includesKind(kind) && timeMs >= completeSinceMs)
      .sort((first, second) => second.timeMs - first.timeMs);
  }

  /** Applies each poll's alarms until the returned function is called. */
  startUpdates(): () => void {
    const abortController = new AbortController();
    this.alarmLog?.startUpdates(abortController.signal);
    return () => abortController.abort();
  }

  async loadNewEvents(): Promise<void> {
    await this.eventLog?.loadNewEvents();
  }

  async loadNextPage(): Promise<void> {
    const { completeSinceMs } = this;
    await Promise.all(
      this.sources
        .filter(({ loadedSinceMs }) => loadedSinceMs === completeSinceMs)
        .map(({ pages }) => pages.loadNextPage()),
    );
  }

  async resumeLoading(): Promise<void> {
    await Promise.all(this.sources.map(({ pages }) => pages.resumeLoading()));
  }

  private includesKind(kind: TimelineKind): boolean {
    return this.query.kind === undefined || this.query.kind === kind;
  }
}
