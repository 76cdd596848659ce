import { getFactorWarning } from './plausibility';

test.each([
  [1800, 'This is 120 times the previous flow. Check for a typing mistake.'],
  [1.5, 'This is 1/10 of the previous flow. Check for a typing mistake.'],
  [18, null],
])('for a flow of %d after 15, returns %s', (newFlow, expectedWarning) => {
  expect(getFactorWarning('flow', 15, newFlow, 2)).toBe(expectedWarning);
});
