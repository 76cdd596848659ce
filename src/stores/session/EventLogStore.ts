import { makeAutoObservable, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { type EventQuery, fetchEvents } from '../../api/eventsApi';
import { type ControllerEvent, prependEvents } from '../../domain/run/event';
import { PagedList } from '../loading/PagedList';

/** With more new events than this, the log is reloaded, so that its size stays bounded. */
const MAX_NEW_EVENT_COUNT = 500;

/** The events that match a query: pages from the controller, and those recorded since the first page. */
export class EventLogStore {
  pages = this.createPages();
  private newEvents: readonly ControllerEvent[] = [];

  constructor(
    private readonly client: ApiClient,
    private readonly query: EventQuery,
  ) {
    makeAutoObservable(this, {}, { deep: false });
  }

  get events(): ControllerEvent[] {
    return prependEvents(this.newEvents, this.pages.items);
  }

  /** Never rejects; the next call fetches what a failed one missed. */
  async loadNewEvents(): Promise<void> {
    if (this.pages.items.length > 0 || !this.pages.hasMore) {
      await this.fetchNewEvents().catch(() => undefined);
    }
  }

  private async fetchNewEvents(): Promise<void> {
    const { pages } = this;
    const page = await fetchEvents(this.client, {
      ...this.query,
      from: this.events[0]?.createdAt ?? this.query.from,
    });
    runInAction(() => {
      // More than a page of new events would leave a gap.
      const needsReload = page.hasMore || this.newEvents.length > MAX_NEW_EVENT_COUNT;
      if (needsReload && pages === this.pages) {
        this.pages = this.createPages();
        this.newEvents = [];
      }
      this.newEvents = prependEvents(page.items, this.newEvents);
    });
  }

  private createPages(): PagedList<ControllerEvent> {
    return new PagedList((beforeId) => fetchEvents(this.client, { ...this.query, beforeId }));
  }
}
