import {
  calculateOxygenPercent,
  evaluateOxygenCalibration,
  getMaxOxygenDriftNa,
  TYPICAL_OXYGEN_PROBE,
} from './oxygenCalibration';

function evaluateCurrents(zeroNa: number, airNa: number) {
  return evaluateOxygenCalibration({ ref: 0, raw: zeroNa }, { ref: 100, raw: airNa });
}

test('reads 18.5 nA as 30 % after a zero of 0.5 nA and air at 60.5 nA', () => {
  expect(calculateOxygenPercent(18.5, evaluateCurrents(0.5, 60.5).result!)).toBe(30);
});

test.each([
  [-1.1, 60, /^Zero/],
  [10.1, 70, /^Zero/],
  [0, 19.9, /^Slope/],
  [0, 200.1, /^Slope/],
])('blocks a zero of %d nA with air at %d nA', (zeroNa, airNa, expectedTitle) => {
  expect(evaluateCurrents(zeroNa, airNa).problem?.title).toMatch(expectedTitle);
});

test('allows a drift of 0.3 nA without a saved calibration', () => {
  expect(getMaxOxygenDriftNa(TYPICAL_OXYGEN_PROBE)).toBeCloseTo(0.3);
});
