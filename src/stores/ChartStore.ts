import { makeAutoObservable, reaction, runInAction, untracked } from 'mobx';

import { fetchAlarmsInRange } from '../api/alarmsApi';
import type { ApiClient } from '../api/ApiClient';
import { fetchEvents } from '../api/eventsApi';
import { fetchTrend } from '../api/trendApi';
import type { Alarm } from '../domain/alarm';
import { addMarkedAlarms } from '../domain/alarmList';
import { type ControllerEvent, prependEvents } from '../domain/event';
import type { ParameterKey } from '../domain/parameter';
import { toTimestamp } from '../domain/time';
import { appendPoll, type PollSnapshot, type TrendData } from '../domain/trendData';
import { createTrendQuery, getVisibleRange, type TrendView } from '../domain/trendView';
import type { AlarmStore } from './AlarmStore';
import type { ConnectionStore } from './ConnectionStore';
import type { ParameterStore } from './ParameterStore';

export const MAX_MARKED_EVENT_COUNT = 100;

interface ChartDependencies {
  client: ApiClient;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  parameterStore: ParameterStore;
}

export interface ChartRequest {
  keys: readonly ParameterKey[];
  view: TrendView;
  includesEvents: boolean;
}

/** The data of one chart. It changes only between `startUpdates` and the call that stops them. */
export class ChartStore {
  /** The previous data stays while other data loads. */
  data: TrendData | null = null;
  /** The request that `data` answers; null while loading and after a failure. */
  loadedRequest: ChartRequest | null = null;
  /** The newest alarms in the visible range. */
  alarms: readonly Alarm[] = [];
  /** The newest events in the visible range. */
  events: readonly ControllerEvent[] = [];
  staleKeys: readonly ParameterKey[] = [];
  currentTimeMs: number;
  /** The failure of the series or of the markers; the other continues. */
  error: unknown = null;

  constructor(private readonly dependencies: ChartDependencies) {
    this.currentTimeMs = untracked(() => dependencies.connectionStore.controllerTimeMs);
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false }, { deep: false });
  }

  /** Loads `request` and appends each poll, until the returned function is called. */
  startUpdates(request: ChartRequest): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.currentTimeMs = this.dependencies.connectionStore.controllerTimeMs;
    this.loadedRequest = null;
    this.error = null;
    Promise.all([
      this.subscribeToSeries(request, signal),
      this.subscribeToAlarms(request, signal),
      request.includesEvents && this.subscribeToEvents(request.view, signal),
    ]).catch((error: unknown) => {
      if (!signal.aborted) {
        runInAction(() => (this.error = error));
      }
    });
    return () => abortController.abort();
  }

  private async subscribeToSeries(request: ChartRequest, signal: AbortSignal): Promise<void> {
    const { client, connectionStore, parameterStore } = this.dependencies;
    // Appending these to the previous data would draw a line across time that is not loaded yet.
    const queuedPolls: PollSnapshot[] = [];
    const unsubscribe = reaction(
      () => parameterStore.parameters,
      (parameters) => {
        this.staleKeys = parameters
          .filter((parameter) => parameterStore.isStale(parameter))
          .map(({ key }) => key);
        queuedPolls.push({ timeMs: connectionStore.controllerTimeMs, parameters });
        if (this.loadedRequest) {
          this.appendPolls(queuedPolls.splice(0), request.view);
        }
      },
      { signal, fireImmediately: true },
    );

    const query = createTrendQuery(
      getVisibleRange(request.view, this.currentTimeMs),
      this.currentTimeMs,
    );
    const seriesByKey = await fetchTrend(client, request.keys, query, signal).catch(
      (error: unknown) => {
        unsubscribe();
        throw error;
      },
    );
    if (!signal.aborted) {
      runInAction(() => {
        this.data = { seriesByKey, bucketMs: query.bucketMs, endMs: query.toMs };
        this.loadedRequest = request;
        this.appendPolls(queuedPolls.splice(0), request.view);
      });
    }
  }

  private appendPolls(polls: readonly PollSnapshot[], view: TrendView): void {
    for (const poll of polls) {
      this.currentTimeMs = poll.timeMs;
      if (this.data && view.type !== 'fixed') {
        this.data = appendPoll(this.data, poll, getVisibleRange(view, poll.timeMs).fromMs);
      }
    }
  }

  private async subscribeToEvents(view: TrendView, signal: AbortSignal): Promise<void> {
    const { client, connectionStore } = this.dependencies;
    const { fromMs, toMs } = getVisibleRange(view, this.currentTimeMs);
    const to = view.type === 'fixed' ? toTimestamp(toMs) : undefined;
    let events: ControllerEvent[] = [];
    const loadNewEvents = async (): Promise<void> => {
      const { items } = await fetchEvents(
        client,
        { from: events[0]?.createdAt ?? toTimestamp(fromMs), to },
        signal,
      );
      events = prependEvents(items, events).slice(0, MAX_MARKED_EVENT_COUNT);
      runInAction(() => (this.events = events));
    };
    await loadNewEvents();
    if (view.type !== 'fixed') {
      // The next refresh fetches what a failed one missed.
      reaction(
        () => connectionStore.eventRefreshIndex,
        () => void loadNewEvents().catch(() => undefined),
        { signal },
      );
    }
  }

  private async subscribeToAlarms(
    { keys, view }: ChartRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, alarmStore } = this.dependencies;
    const parameterKey = keys.length === 1 ? keys[0] : undefined;
    let alarms = await fetchAlarmsInRange(
      client,
      parameterKey,
      getVisibleRange(view, this.currentTimeMs),
      signal,
    );
    reaction(
      () => alarmStore.openAlarms,
      (openAlarms) => {
        alarms = view.type === 'fixed' ? alarms : addMarkedAlarms(alarms, openAlarms, keys);
        this.alarms = alarms;
      },
      { signal, fireImmediately: true },
    );
  }
}
