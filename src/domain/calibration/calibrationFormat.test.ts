import { summarizeCalibration } from './calibrationFormat';

test('summarises a pH correction with the zero and the slope in force', () => {
  const points = [{ ref: 6.8, raw: 0 }];

  expect(summarizeCalibration({ type: 'pH1pt', points, slope: 98.5, zero: 12.14 })).toBe(
    'Corrected against a sample of pH 6.80 · Zero 12.1\u00A0mV · Slope 98.5\u00A0%, unchanged',
  );
});
