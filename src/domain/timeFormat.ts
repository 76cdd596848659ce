import { appendUnit, roundNumber } from './quantity';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Formats as "42 s", "9 min" or "18 h 42 min". Cultures are timed in hours, never in days. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return appendUnit(Math.max(0, Math.floor(durationMs / SECOND_MS)), 's');
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return appendUnit(minutes, 'min');
  }
  return `${appendUnit(hours, 'h')} ${appendUnit(padToTwoDigits(minutes), 'min')}`;
}

/** Formats as "45 s", "3 min" or "2 min 30 s". */
export function formatExactDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / SECOND_MS);
  const minutesText = appendUnit(Math.floor(totalSeconds / 60), 'min');
  const secondsText = appendUnit(totalSeconds % 60, 's');
  if (totalSeconds < 60) {
    return appendUnit(roundNumber(durationMs / SECOND_MS, 1), 's');
  }
  return totalSeconds % 60 === 0 ? minutesText : `${minutesText} ${secondsText}`;
}

/** Formats as "03:02" in the phone's time zone. */
export function formatClockTime(timeMs: number): string {
  const date = new Date(timeMs);
  return `${padToTwoDigits(date.getHours())}:${padToTwoDigits(date.getMinutes())}`;
}

/** Formats as "7 Jan" in the phone's time zone. */
export function formatDay(timeMs: number): string {
  const date = new Date(timeMs);
  return [date.getDate(), MONTH_NAMES[date.getMonth()]].join(' ');
}

/** Formats as "03:02", "Yesterday 22:38", "5 Jan 08:31" or "5 Jan 2026 08:31". */
export function formatDateTime(timeMs: number, currentTimeMs: number): string {
  const date = new Date(timeMs);
  const today = new Date(currentTimeMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  const clockTime = formatClockTime(timeMs);
  if (date.toDateString() === today.toDateString()) {
    return clockTime;
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return `Yesterday ${clockTime}`;
  }
  return date.getFullYear() === today.getFullYear()
    ? `${formatDay(timeMs)} ${clockTime}`
    : formatFullDateTime(timeMs);
}

export function formatSince(timeMs: number, currentTimeMs: number): string {
  return `Since ${formatDateTime(timeMs, currentTimeMs).replace('Yesterday', 'yesterday')}`;
}

/** Formats as "2027-01-07" in the phone's time zone. */
export function formatIsoDate(timeMs: number): string {
  const date = new Date(timeMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padToTwoDigits).join('-');
}

/** Formats the phone's time zone at `timeMs` as "+01:00". */
export function formatUtcOffset(timeMs: number): string {
  const offsetMinutes = -new Date(timeMs).getTimezoneOffset();
  const minutes = Math.abs(offsetMinutes);
  return `${offsetMinutes < 0 ? '-' : '+'}${padToTwoDigits(Math.floor(minutes / 60))}:${padToTwoDigits(minutes % 60)}`;
}

/** Formats as "2027-01-07 18:00:05+01:00". */
export function formatLocalTimestamp(timeMs: number): string {
  return `${formatIsoDate(timeMs)} ${formatPreciseClockTime(timeMs)}${formatUtcOffset(timeMs)}`;
}

/** Formats as "03:02:45" in the phone's time zone. */
function formatPreciseClockTime(timeMs: number): string {
  return `${formatClockTime(timeMs)}:${formatSeconds(timeMs)}`;
}

export function formatSeconds(timeMs: number): string {
  return padToTwoDigits(new Date(timeMs).getSeconds());
}

/** Formats as "7 Jan 2027 18:00" in the phone's time zone. */
export function formatFullDateTime(timeMs: number): string {
  return `${formatDay(timeMs)} ${new Date(timeMs).getFullYear()} ${formatClockTime(timeMs)}`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
