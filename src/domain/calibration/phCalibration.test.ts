import {
  evaluatePhCalibration,
  evaluatePhCorrection,
  getMaxPhDriftMv,
  parseBufferPh,
} from './phCalibration';

const SLOPE_PROBLEM = 'Slope is outside 85.0 to 105.0\u00A0%';

describe.each([
  { first: [7, 0], second: [4, 177.48], celsius: 25, slope: 100, zero: 0, problem: undefined },
  { first: [7, -12], second: [4, 160], celsius: 25, slope: 96.9, zero: -12, problem: undefined },
  {
    first: [4, 172],
    second: [10.01, -176],
    celsius: 25,
    slope: 97.9,
    zero: -1.7,
    problem: undefined,
  },
  { first: [7, 0], second: [4, 153], celsius: 25, slope: 86.2, zero: 0, problem: undefined },
  { first: [7, 0], second: [4, 150.8], celsius: 25, slope: 84.97, zero: 0, problem: undefined },
  { first: [7, 0], second: [4, 153], celsius: 37, slope: 82.9, zero: 0, problem: SLOPE_PROBLEM },
  { first: [7, 0], second: [4, 141.98], celsius: 25, slope: 80, zero: 0, problem: SLOPE_PROBLEM },
  { first: [7, 0], second: [4, 186.6], celsius: 25, slope: 105.1, zero: 0, problem: SLOPE_PROBLEM },
  {
    first: [7, 45],
    second: [4, 222.48],
    celsius: 25,
    slope: 100,
    zero: 45,
    problem: 'Zero is outside -30.0 to 30.0\u00A0mV',
  },
  {
    first: [4, 0],
    second: [7, 177.48],
    celsius: 25,
    slope: -100,
    zero: 177.5,
    problem: 'The buffers seem to be swapped',
  },
  {
    first: [7, 0],
    second: [4, 0],
    celsius: 25,
    slope: 0,
    zero: 0,
    problem: 'The probe read the same in both buffers',
  },
])(
  'the points $first and $second at $celsius °C',
  ({ first, second, celsius, slope, zero, problem }) => {
    const evaluation = evaluatePhCalibration(
      { ref: first[0], raw: first[1] },
      { ref: second[0], raw: second[1] },
      celsius,
    );

    test('give the expected slope and zero', () => {
      expect(evaluation.result).toMatchObject({
        slope: expect.closeTo(slope, 1),
        zero: expect.closeTo(zero, 1),
      });
    });

    test('give the expected result', () => {
      expect(evaluation.problem?.title).toBe(problem);
    });
  },
);

test('converts the stability limit to 1.18 mV at 25 °C', () => {
  expect(getMaxPhDriftMv(25)).toBeCloseTo(1.18, 2);
});

test('accepts buffers exactly 2 pH apart', () => {
  expect(parseBufferPh('4,01', 6.01).isValid).toBe(true);
});

test('corrects the zero at the process temperature and keeps the slope', () => {
  const { result } = evaluatePhCorrection({ ref: 6.8, raw: 0 }, { slope: 95, zero: 0 }, 37);

  expect(result).toMatchObject({ slope: 95, zero: expect.closeTo(-11.69, 2) });
});

test.each([
  [60, undefined],
  [60.1, 'Zero is outside -60.0 to 60.0\u00A0mV'],
])('limits a correction to a zero of %d mV as expected', (raw, expectedProblem) => {
  expect(evaluatePhCorrection({ ref: 7, raw }, { slope: 100, zero: 0 }, 37).problem?.title).toBe(
    expectedProblem,
  );
});
