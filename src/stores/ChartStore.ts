import { makeAutoObservable, observableRef, reaction, runInAction, untracked } from 'mobx';

import { fetchAlarmsInRange } from '../api/alarmsApi';
import type { ApiClient } from '../api/ApiClient';
import { fetchTrend } from '../api/trendApi';
import type { Alarm } from '../domain/alarm';
import { addMarkedAlarms } from '../domain/alarmList';
import type { ParameterKey } from '../domain/parameter';
import { appendPoll, type PollSnapshot, type TrendData } from '../domain/trendData';
import { createTrendQuery, getVisibleRange, type TrendView } from '../domain/trendView';
import type { AlarmStore } from './AlarmStore';
import type { ConnectionStore } from './ConnectionStore';
import type { ParameterStore } from './ParameterStore';

interface ChartDependencies {
  client: ApiClient;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  parameterStore: ParameterStore;
}

/** The data of one chart. It changes only between `startUpdates` and the call that stops them. */
export class ChartStore {
  /** The previous data stays while other data loads. */
  data: TrendData | null = null;
  /** The newest alarms in the visible range. */
  alarms: readonly Alarm[] = [];
  currentTimeMs: number;
  isLoading = true;
  error: unknown = null;

  constructor(private readonly dependencies: ChartDependencies) {
    this.currentTimeMs = untracked(() => dependencies.connectionStore.controllerTimeMs);
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      data: observableRef,
      alarms: observableRef,
      error: observableRef,
    });
  }

  /** Loads `view` and appends each poll, until a failure or a call of the returned function. */
  startUpdates(keys: readonly ParameterKey[], view: TrendView): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.currentTimeMs = this.dependencies.connectionStore.controllerTimeMs;
    this.isLoading = true;
    this.error = null;
    Promise.all([
      this.followSeries(keys, view, signal),
      this.followAlarms(keys, view, signal),
    ]).catch((error: unknown) => {
      if (!signal.aborted) {
        abortController.abort();
        this.setError(error);
      }
    });
    return () => abortController.abort();
  }

  private async followSeries(
    keys: readonly ParameterKey[],
    view: TrendView,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, connectionStore, parameterStore } = this.dependencies;
    // Appending these to the previous data would draw a line across time that is not loaded yet.
    const queuedPolls: PollSnapshot[] = [];
    reaction(
      () => parameterStore.parameters,
      (parameters) => {
        queuedPolls.push({ timeMs: connectionStore.controllerTimeMs, parameters });
        if (!this.isLoading) {
          this.appendPolls(queuedPolls.splice(0), view);
        }
      },
      { signal, fireImmediately: true },
    );

    const query = createTrendQuery(getVisibleRange(view, this.currentTimeMs), this.currentTimeMs);
    const seriesByKey = await fetchTrend(client, keys, query, signal);
    if (signal.aborted) {
      return;
    }
    runInAction(() => {
      this.data = { seriesByKey, bucketMs: query.bucketMs, endMs: query.toMs };
      this.isLoading = false;
      this.appendPolls(queuedPolls.splice(0), view);
    });
  }

  private appendPolls(polls: readonly PollSnapshot[], view: TrendView): void {
    for (const poll of polls) {
      this.currentTimeMs = poll.timeMs;
      if (this.data && view.type !== 'fixed') {
        this.data = appendPoll(this.data, poll, getVisibleRange(view, poll.timeMs).fromMs);
      }
    }
  }

  private async followAlarms(
    keys: readonly ParameterKey[],
    view: TrendView,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, alarmStore } = this.dependencies;
    const parameterKey = keys.length === 1 ? keys[0] : undefined;
    let alarms: readonly Alarm[] = await fetchAlarmsInRange(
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

  private setError(error: unknown): void {
    this.error = error;
    this.isLoading = false;
  }
}
