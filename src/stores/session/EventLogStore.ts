import { makeAutoObservable, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { fetchEvents, postNote } from '../../api/eventsApi';
import { type ControllerEvent, prependEvents } from '../../domain/run/event';
import { PagedList } from '../loading/PagedList';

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
    const { pages } = this;
    if (pages.items.length === 0 && pages.hasMore) {
      return;
    }
    const page = await fetchEvents(this.client, { from: this.events[0]?.createdAt }).catch(
      () => null,
    );
    if (page === null || pages !== this.pages) {
      return;
    }
    runInAction(() => {
      // More than a page of new events would leave a gap, so the log starts over.
      this.pages = page.hasMore ? this.createPages() : pages;
      this.newEvents = page.hasMore ? [] : prependEvents(page.items, this.newEvents);
    });
  }

  async addNote(text: string): Promise<void> {
    await postNote(this.client, text);
    await this.loadNewEvents();
  }

  private createPages(): PagedList<ControllerEvent> {
    return new PagedList((beforeId) => fetchEvents(this.client, { beforeId }));
  }
}
