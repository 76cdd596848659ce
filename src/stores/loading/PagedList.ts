import type { Page } from '../../domain/page';
import { Resource } from './Resource';

/** What a list screen needs to load more as the user scrolls. */
export type PageLoader = Pick<
  PagedList<{ id: string }>,
  'hasMore' | 'error' | 'loadNextPage' | 'resumeLoading'
>;

/** The pages loaded so far of a list that is too long to fetch whole. */
export class PagedList<Item extends { id: string }> {
  private readonly resource: Resource<Page<Item>>;

  constructor(fetchPage: (beforeId: string | undefined) => Promise<Page<Item>>) {
    this.resource = new Resource(async () => {
      const { items } = this;
      const page = await fetchPage(items.at(-1)?.id);
      return { items: [...items, ...page.items], hasMore: page.hasMore };
    });
  }

  get items(): Item[] {
    return this.resource.value?.items ?? [];
  }

  get hasMore(): boolean {
    return this.resource.value?.hasMore ?? true;
  }

  /** The failure of the last load, or null. */
  get error(): unknown {
    return this.resource.error;
  }

  async loadNextPage(): Promise<void> {
    if (this.hasMore && !this.resource.isLoading) {
      await this.resource.loadValue();
    }
  }

  /** Loads the first page if it is missing, or repeats a load that failed. */
  async resumeLoading(): Promise<void> {
    if (this.items.length === 0 || this.error !== null) {
      await this.loadNextPage();
    }
  }
}
