import { MINUTE_MS } from '../time';
import { formatClockTime, formatDateTime } from '../timeFormat';
import type { UserMessage } from '../userMessage';

const MAX_TOLERATED_OFFSET_MS = 5 * MINUTE_MS;

export function isClockWrong(offsetMs: number): boolean {
  return Math.abs(offsetMs) > MAX_TOLERATED_OFFSET_MS;
}

export function describeClockOffset(offsetMs: number, phoneTimeMs: number): UserMessage {
  return {
    title: 'The controller’s clock seems wrong',
    detail: `It shows ${formatDateTime(phoneTimeMs + offsetMs, phoneTimeMs)}, and this phone ${formatClockTime(phoneTimeMs)}. Alarms, events and charts have the controller’s times.`,
  };
}
