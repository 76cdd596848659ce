/** One page of a list that the controller serves newest first. */
export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}
