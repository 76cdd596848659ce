import { StandInController } from '../../../dev/controller/StandInController';
import type { Pump } from '../parameters/parameter';
import { listProfileWarnings } from './feedWarnings';

function getWarnings(oldRates: number[], newRates: number[]) {
  const pump = {
    ...new StandInController({ runHours: 0 }).getParameter('substrateA'),
    mode: 'profile',
  } as Pump;
  const createSteps = (rates: number[]) =>
    rates.map((ratePercent, index) => ({ atMinute: 600 * index, ratePercent }));
  return listProfileWarnings(pump, createSteps(oldRates), createSteps(newRates)).filter(Boolean);
}

test.each([
  [[20, 30], [0, 30], /^The feed stops now/],
  [[20, 20], [2, 2], /^This is 1\/10 of the previous rate/],
  [[0, 10], [0, 0.8], /^This is 1\/13 of the previous remaining volume/],
  [
    [4, 4, 5, 5, 5, 5, 5, 5, 6],
    [4, 4, 5, 5, 5, 5, 5, 5, 60],
    /^This is 12 times the previous step’s rate/,
  ],
])('warns when running rates of %j become %j', (oldRates, newRates, expectedWarning) => {
  expect(getWarnings(oldRates, newRates)).toEqual([expect.stringMatching(expectedWarning)]);
});

test('does not warn for a cut by a fifth', () => {
  expect(getWarnings([20, 30], [16, 24])).toEqual([]);
});
