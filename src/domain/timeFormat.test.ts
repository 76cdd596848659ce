import { formatDateTime, formatDuration } from './timeFormat';

test.each([
  [-5000, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_600_000, '1 h 00 min'],
  [1_209_540_000, '335 h 59 min'],
])('formats a duration of %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs).replaceAll('\u00A0', ' ')).toBe(expectedText);
});

test.each([
  ['2027-01-07T00:00:00+01:00', '00:00'],
  ['2027-01-06T23:59:00+01:00', 'Yesterday 23:59'],
  ['2027-01-05T08:31:00+01:00', '5 Jan 08:31'],
  ['2026-12-31T08:31:00+01:00', '31 Dec 2026 08:31'],
])('formats %s as "%s" on 7 January 2027', (timestamp, expectedText) => {
  expect(formatDateTime(Date.parse(timestamp), Date.parse('2027-01-07T03:00:00+01:00'))).toBe(
    expectedText,
  );
});
