// The stand-in shares no code with the app, so that one defect cannot be on both sides of a test.
import type { Timestamp } from '../../src/domain/time';

export const SECOND_MS = 1000;
export const HOUR_MS = 3600 * SECOND_MS;

export function formatTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}
