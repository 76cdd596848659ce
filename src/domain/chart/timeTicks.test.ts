import { calculateTimeTicks } from './timeTicks';

function getLabels(from: string, to: string, width = 360) {
  return calculateTimeTicks({ fromMs: Date.parse(from), toMs: Date.parse(to) }, width).map(
    ({ label }) => label,
  );
}

test('labels midnight with the date', () => {
  expect(getLabels('2027-01-06T22:30+01:00', '2027-01-07T02:30+01:00')).toEqual([
    '23:00',
    '7 Jan',
    '01:00',
    '02:00',
  ]);
});

test('skips the hour that the start of daylight saving omits', () => {
  expect(getLabels('2027-03-28T00:30+01:00', '2027-03-28T05:30+02:00')).toEqual([
    '01:00',
    '03:00',
    '04:00',
    '05:00',
  ]);
});

test('repeats the hour that the end of daylight saving repeats', () => {
  expect(getLabels('2027-10-31T00:30+02:00', '2027-10-31T03:30+01:00')).toEqual([
    '01:00',
    '02:00',
    '02:00',
    '03:00',
  ]);
});

test('repeats no label on a wide chart of 5 min', () => {
  expect(getLabels('2027-01-07T12:00:10+01:00', '2027-01-07T12:05:10+01:00', 1200)).toEqual([
    '12:01',
    '12:02',
    '12:03',
    '12:04',
    '12:05',
  ]);
});
