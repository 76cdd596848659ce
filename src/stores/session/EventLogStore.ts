import { makeAutoObservable, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { fetchEvents, postNote } from '../../api/eventsApi';
import { type ControllerEvent, prependEvents } from '../../domain/run/event';
import { PagedList } from '../loading/PagedList';
import type { WriteOperation } from '../writes/WriteOperation';

/** The event log: pages from the controller, and the events recorded since the first page. */
export class EventLogStore {
  pages = this.createPages();
  private newEvents: readonly ControllerEvent[] = [];

  constructor(private readonly client: ApiClient) {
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

  createNoteOperation(text: string, userName: string): WriteOperation {
    const knownIds = new Set(this.events.map(({ id }) => id));
    return {
      action: 'addEvent',
      setting: 'Note',
      valueText: `“${text}”`,
      value: text,
      isAddition: true,
      sendRequests: (client) => postNote(client, text),
      refreshState: () => this.fetchNewEvents(),
      isApplied: () =>
        this.newEvents.some(
          (event) => event.text === text && event.userName === userName && !knownIds.has(event.id),
        ),
    };
  }

  private async fetchNewEvents(): Promise<void> {
    const { pages } = this;
    const page = await fetchEvents(this.client, { from: this.events[0]?.createdAt });
    runInAction(() => {
      // More than a page of new events would leave a gap, so the log is reloaded.
      if (page.hasMore && pages === this.pages) {
        this.pages = this.createPages();
        this.newEvents = [];
      }
      this.newEvents = prependEvents(page.items, this.newEvents);
    });
  }

  private createPages(): PagedList<ControllerEvent> {
    return new PagedList((beforeId) => fetchEvents(this.client, { beforeId }));
  }
}
