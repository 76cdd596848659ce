import { calculateSteadyDurationMs } from './stability';

const MAX_DRIFT = 1;

/** Samples every 2 s from 0 to 30 s. */
function createSamples(getValue: (second: number) => number) {
  return Array.from({ length: 16 }, (_, index) => ({
    timeMs: 2000 * index,
    value: getValue(2 * index),
  }));
}

test('counts 30 s of readings within the drift limit', () => {
  expect(
    calculateSteadyDurationMs(
      createSamples((second) => second / 31),
      MAX_DRIFT,
      30_000,
    ),
  ).toBe(30_000);
});

test('does not count a drift that equals the limit', () => {
  expect(
    calculateSteadyDurationMs(
      createSamples((second) => second / 30),
      MAX_DRIFT,
      30_000,
    ),
  ).toBe(28_000);
});

test('does not count an oscillation whose first and last values are equal', () => {
  expect(
    calculateSteadyDurationMs(
      createSamples((second) => (second % 10 === 0 ? 0 : 2)),
      MAX_DRIFT,
      30_000,
    ),
  ).toBe(0);
});

test('counts only from the end of a gap', () => {
  const samples = createSamples(() => 0).filter(
    ({ timeMs }) => timeMs <= 10_000 || timeMs >= 18_000,
  );

  expect(calculateSteadyDurationMs(samples, MAX_DRIFT, 30_000)).toBe(12_000);
});

test('counts nothing once the newest reading is old', () => {
  expect(
    calculateSteadyDurationMs(
      createSamples(() => 0),
      MAX_DRIFT,
      36_000,
    ),
  ).toBe(0);
});
