import {
  type FeedCurve,
  findPumpLimitMinute,
  generateSteps,
  listElapsedSteps,
} from './feedGenerator';
import { calculateFeedVolumeMl } from './feedProfile';

const EXPONENTIAL: FeedCurve = {
  shape: 'exponential',
  startMlPerHour: 5.1,
  growthRatePerHour: 0.15,
  durationHours: 10,
  maxMlPerHour: Infinity,
};
const LINEAR: FeedCurve = {
  shape: 'linear',
  startMlPerHour: 10,
  slopeMlPerHourSquared: 2,
  durationHours: 10,
  maxMlPerHour: Infinity,
};

test.each([
  ['an exponential', EXPONENTIAL, 118.4],
  ['a linear', LINEAR, 200],
  ['a limited linear', { ...LINEAR, maxMlPerHour: 20 }, 175],
])('feeds the volume of %s curve', (_, curve, expectedMl) => {
  expect(calculateFeedVolumeMl(generateSteps(curve, 120, 0), 120, 0, 600)).toBeCloseTo(
    expectedMl,
    1,
  );
});

test('ends on the rate that the curve has at its end', () => {
  expect(generateSteps(EXPONENTIAL, 100, 0).at(-1)).toEqual({ atMinute: 600, ratePercent: 22.86 });
});

test('starts at the profile’s current minute', () => {
  expect(generateSteps(LINEAR, 100, 95)[0].atMinute).toBe(95);
});

test.each([0.1, 0.82, 24, 49, 720])('fits %d h into 50 steps', (durationHours) => {
  expect(generateSteps({ ...LINEAR, durationHours }, 100, 0).length).toBeLessThanOrEqual(50);
});

test('limits the rate to 100 %', () => {
  expect(generateSteps(LINEAR, 20, 0).at(-1)?.ratePercent).toBe(100);
});

test('finds the minute at which the pump reaches its limit', () => {
  expect(findPumpLimitMinute(LINEAR, 20)).toBe(300);
});

test('reports no pump limit when the user’s maximum is lower', () => {
  expect(findPumpLimitMinute({ ...LINEAR, maxMlPerHour: 15 }, 20)).toBeNull();
});

test('preserves the volume of the elapsed steps, within 50 steps', () => {
  const elapsedSteps = listElapsedSteps(generateSteps(EXPONENTIAL, 120, 0), 600);

  const steps = generateSteps(LINEAR, 120, 600, elapsedSteps);

  expect(calculateFeedVolumeMl(steps, 120, 0, 600)).toBeCloseTo(118.4, 0);
  expect(steps.length).toBeLessThanOrEqual(50);
});
