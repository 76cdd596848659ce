import { formatRow } from './csvFormat';

test.each([
  [0, '0.0000'],
  [1e-9, '0.0000'],
  [36.98765, '36.988'],
  [1200, '1200.0'],
  [-0.5, '-0.500'],
  [9.99999, '10.000'],
  [12345, '12345.0'],
  [null, ''],
])('formats the value %p as %p', (value, expectedText) => {
  const row = formatRow('2027-01-07T12:00:00.000Z', 'DO', value);

  expect(row).toBe(`2027-01-07T12:00:00.000Z,DO,${expectedText}\n`);
});
