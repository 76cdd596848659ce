import { createRunningControlLoops } from '../simulation/initialControlLoops';
import { FED_BATCH_PROFILES } from './fedBatchProfiles';

test.each(Object.values(createRunningControlLoops()))(
  '$key ends at the initial value of its control loop',
  ({ key, processValue }) => {
    expect(FED_BATCH_PROFILES[key](1)).toBeCloseTo(processValue);
  },
);

test('DO falls to its setpoint and spikes at the end of the batch phase', () => {
  expect([0, 0.15, 0.3, 0.41, 0.5].map(FED_BATCH_PROFILES.DO)).toEqual([100, 82.5, 30, 85, 30]);
});

test('the feed starts after the batch phase and rises', () => {
  expect([0.41, 0.42, 1].map(FED_BATCH_PROFILES.substrateA)).toEqual([0, 5, 20]);
});
