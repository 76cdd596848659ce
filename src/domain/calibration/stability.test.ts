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
    ),
  ).toBe(30_000);
});

test('does not count a drift that equals the limit', () => {
  expect(
    calculateSteadyDurationMs(
      createSamples((second) => second / 30),
      MAX_DRIFT,
    ),
  ).toBe(28_000);
});

test('does not count an oscillation whose first and last values are equal', () => {
  expect(
    calculateSteadyDurationMs(
      createSamples((second) => (second % 10 === 0 ? 0 : 2)),
      MAX_DRIFT,
    ),
  ).toBe(0);
});

test.each([
  { gapMs: 10_000, expectedMs: 30_000 },
  { gapMs: 12_000, expectedMs: 8000 },
])('counts $expectedMs ms with a gap of $gapMs ms', ({ gapMs, expectedMs }) => {
  const samples = createSamples(() => 0).filter(
    ({ timeMs }) => timeMs <= 10_000 || timeMs >= 10_000 + gapMs,
  );

  expect(calculateSteadyDurationMs(samples, MAX_DRIFT)).toBe(expectedMs);
});
