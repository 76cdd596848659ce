import { compareStructural, makeAutoObservable, reaction, runInAction } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import { fetchEvents } from '../../../api/eventsApi';
import { type ControllerEvent, prependEvents } from '../../../domain/run/event';
import { toTimestamp } from '../../../domain/time';
import { getQueryRange } from '../../../domain/trend/trendView';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ChartRequest } from './ChartRequest';

export const MAX_MARKED_EVENT_COUNT = 100;

/** The newest events in one chart's visible range. */
export class EventMarkerStore {
  events: readonly ControllerEvent[] = [];
  private loadedRequest: ChartRequest | null = null;

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
  ) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads the events. Unless `view` is fixed, adds new ones until `signal` aborts. */
  async startUpdates(request: ChartRequest, signal: AbortSignal): Promise<void> {
    const { view } = request;
    const { client, controllerClock } = this;
    const { fromMs, toMs } = getQueryRange(view, controllerClock.timeMs);
    const to = view.type === 'fixed' ? toTimestamp(toMs) : undefined;
    let events = compareStructural(request, this.loadedRequest) ? this.events : [];
    const loadNewEvents = async (): Promise<void> => {
      const { items } = await fetchEvents(
        client,
        { from: events[0]?.createdAt ?? toTimestamp(fromMs), to },
        signal,
      );
      events = prependEvents(items, events).slice(0, MAX_MARKED_EVENT_COUNT);
      runInAction(() => {
        this.events = events;
        this.loadedRequest = request;
      });
    };
    await loadNewEvents();
    if (view.type !== 'fixed') {
      // The next refresh fetches what a failed one missed.
      reaction(
        () => controllerClock.refreshIndex,
        () => void loadNewEvents().catch(() => undefined),
        { signal },
      );
    }
  }
}
