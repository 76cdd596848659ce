/** ISO 8601 with a time zone, such as `2027-01-07T03:00:00.000Z`. */
export type Timestamp = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const SECONDS_PER_HOUR = 3600;

export function toTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}
