const DEFAULT_PAGE_SIZE = 100;

export interface PageQuery {
  /** `from` and `to` are inclusive bounds of a record's time, in epoch milliseconds. */
  from?: number;
  to?: number;
  beforeId?: number;
}

export interface Page<LogRecord> {
  /** Newest first. */
  records: LogRecord[];
  hasMore: boolean;
}

/** Returns the newest matches among `records`, which must be sorted oldest first. */
export function selectPage<LogRecord>(
  records: readonly LogRecord[],
  isMatch: (record: LogRecord) => boolean,
  pageSize = DEFAULT_PAGE_SIZE,
): Page<LogRecord> {
  const matches: LogRecord[] = [];
  for (let index = records.length - 1; index >= 0 && matches.length <= pageSize; index -= 1) {
    const record = records[index] as LogRecord;
    if (isMatch(record)) {
      matches.push(record);
    }
  }
  return { records: matches.slice(0, pageSize), hasMore: matches.length > pageSize };
}

export function matchesPageQuery(id: number, timeMs: number, query: PageQuery): boolean {
  const { from = -Infinity, to = Infinity, beforeId = Infinity } = query;
  return timeMs >= from && timeMs <= to && id < beforeId;
}
