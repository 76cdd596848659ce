import { formatReading } from './parameterFormat';

test.each([
  [4, '0.01'],
  [0.1, '0.014'],
])('formats a gas flow of 0.014 L/min in a range up to %d as %s', (max, expectedText) => {
  expect(formatReading({ key: 'gasFlow', unit: 'L/min', max, value: 0.014 }).text).toBe(
    expectedText,
  );
});
