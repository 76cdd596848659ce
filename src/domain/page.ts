/** One page of a list that the controller serves newest first. */
export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Fetches pages until the list ends or holds at least `maxCount` items. */
export async function fetchPages<Item extends { id: string }>(
  fetchPage: (beforeId: string | undefined) => Promise<Page<Item>>,
  maxCount = Infinity,
): Promise<Page<Item>> {
  const list: Page<Item> = { items: [], hasMore: true };
  while (list.hasMore && list.items.length < maxCount) {
    const { items, hasMore } = await fetchPage(list.items.at(-1)?.id);
    list.items.push(...items);
    list.hasMore = hasMore && items.length > 0;
  }
  return list;
}
