import * as v from 'valibot';

import { integerTextSchema, timestampSchema } from './validation';

const DEFAULT_PAGE_SIZE = 100;

export const pageQuerySchema = v.strictObject({
  from: v.optional(timestampSchema),
  to: v.optional(timestampSchema),
  beforeId: v.optional(integerTextSchema),
});

type PageQuery = v.InferOutput<typeof pageQuerySchema>;

export function matchesPageQuery(id: string, timestamp: string, query: PageQuery): boolean {
  const { from = timestamp, to = timestamp, beforeId = Infinity } = query;
  const timeMs = Date.parse(timestamp);
  return timeMs >= Date.parse(from) && timeMs <= Date.parse(to) && Number(id) < beforeId;
}

/** Returns the newest of `records`, which must be sorted oldest first. */
export function selectPage<Item>(
  records: Item[],
  size = DEFAULT_PAGE_SIZE,
): { items: Item[]; hasMore: boolean } {
  return { items: records.slice(-size).reverse(), hasMore: records.length > size };
}
