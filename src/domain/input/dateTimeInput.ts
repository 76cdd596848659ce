import { normalizeDigits } from './normalizeDigits';
import { acceptInput, type ParseResult, rejectInput } from './parseResult';

/** The year comes first, because 01/02 is ambiguous. */
const DATE_PATTERN = /^(\d{4})[-./ ](\d\d?)[-./ ](\d\d?)$/;
const TIME_PATTERN = /^([01]?\d|2[0-3])[:., ]?([0-5]\d)$/;

/** Returns the start of the typed day in the phone's time zone. */
export function parseDate(input: string): ParseResult<Date> {
  const [, year = NaN, month = NaN, day = NaN] =
    DATE_PATTERN.exec(normalizeDigits(input).trim())?.map(Number) ?? [];
  const date = new Date(year, month - 1, day);
  return date.getMonth() === month - 1
    ? acceptInput(date)
    : rejectInput('Enter the year, the month and the day, such as 2027-01-31.');
}

export function parseClockTime(input: string): ParseResult<{ hours: number; minutes: number }> {
  const match = TIME_PATTERN.exec(normalizeDigits(input).trim());
  return match
    ? acceptInput({ hours: Number(match[1]), minutes: Number(match[2]) })
    : rejectInput('Enter a 24-hour time, such as 14:30.');
}
