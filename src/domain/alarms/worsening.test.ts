import { hasWorsened } from './worsening';

test.each([
  ['temp', 'high', 38.5, 39.4, false],
  ['temp', 'high', 38.5, 39.5, true],
  ['temp', 'high', 40, 38.5, false],
  ['pH', 'low', 5.6, 5.4, true],
  ['DO', 'low', 14, 7.1, false],
  ['DO', 'low', 14, 7, true],
  ['DO', 'low', 2, 1, true],
  ['DO', 'low', 1.9, 0, false],
] as const)('%s %s from %d to %d has worsened: %s', (key, direction, baseline, value, expected) => {
  expect(hasWorsened({ key, max: 100 }, direction, baseline, value)).toBe(expected);
});
