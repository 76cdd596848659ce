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
  return timestamp >= from && timestamp <= to && Number(id) < beforeId;
}

/** Returns a body with the newest of `records` in the field `name`. `records` are oldest first. */
export function createPage(name: string, records: object[], size = DEFAULT_PAGE_SIZE): object {
  return { [name]: records.slice(-size).reverse(), hasMore: records.length > size };
}
