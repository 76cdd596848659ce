// The stand-in shares no code with the app, so that one defect cannot be on both sides of a test.
import type { Timestamp } from '../../src/domain/time';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function formatTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

export function formatOptionalTimestamp(timeMs: number | null): Timestamp | null {
  return timeMs === null ? null : formatTimestamp(timeMs);
}
