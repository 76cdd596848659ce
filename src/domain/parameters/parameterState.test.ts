import type { ControlMode, Parameter } from './parameter';
import { isParameterRunning, isPumpFeeding } from './parameterState';

function createPump(mode: ControlMode, output: number) {
  return { key: 'substrateA', mode, output, lastDose: null } as Parameter;
}

test.each([
  ['off', 0, false],
  ['auto', 0, true],
] as const)('a pump in %s mode with output %i is running: %s', (mode, output, expected) => {
  expect(isParameterRunning(createPump(mode, output))).toBe(expected);
});

test.each([
  ['2027-01-07T17:00:59Z', true],
  ['2027-01-07T17:01:00Z', false],
])(
  'at %s, a pump with no output whose dose ends at 17:01 is running: %s',
  (updatedAt, expected) => {
    const lastDose = {
      startedAt: '2027-01-07T17:00:00Z',
      endsAt: '2027-01-07T17:01:00Z',
      volumeMl: 2,
    };

    expect(isParameterRunning({ ...createPump('off', 0), lastDose, updatedAt })).toBe(expected);
  },
);

test.each([
  ['off', 100, true],
  ['auto', 0, false],
  ['auto', 20, true],
  ['profile', 0, true],
] as const)('a pump in %s mode with output %i is feeding: %s', (mode, output, expected) => {
  expect(isPumpFeeding(createPump(mode, output))).toBe(expected);
});
