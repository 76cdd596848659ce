import { StandInController } from '../../../dev/controller/StandInController';
import { type ChangeContext, listChangeWarnings } from './changeWarnings';
import type { ParameterKey } from './parameter';
import type { ParameterChange } from './parameterChange';

const ALARM_LIMIT = {
  parameterKey: 'temp',
  low: 36,
  high: 38,
  lowEnabled: true,
  highEnabled: true,
  overshootBand: 0.5,
} as const;
const SWITCH_OFF = { field: 'mode', value: 'off' } as const;

/** Starts from the stand-in's initial parameters, without a run and with DO control off. */
function getWarnings(
  key: ParameterKey,
  change: ParameterChange,
  context: Partial<ChangeContext> = {},
) {
  const warnings = listChangeWarnings({
    parameter: new StandInController().getParameter(key),
    change,
    isRunInProgress: false,
    oxygenMode: 'off',
    alarmLimit: undefined,
    ...context,
  });
  return warnings.map((warning) => warning.replaceAll('\u00A0', ' '));
}

describe.each([
  { key: 'temp', routineValue: 47, largeValue: 47.1 },
  { key: 'stirrer', routineValue: 400, largeValue: 399 },
  { key: 'pH', routineValue: 6.5, largeValue: 6.49 },
  { key: 'DO', routineValue: 50, largeValue: 50.1 },
  { key: 'gasFlow', routineValue: 3, largeValue: 3.01 },
  { key: 'substrateA', routineValue: 40, largeValue: 40.1 },
] as const)('a step of the $key setpoint', ({ key, routineValue, largeValue }) => {
  test(`warns for ${largeValue}`, () => {
    expect(getWarnings(key, { field: 'setpoint', value: largeValue })).toEqual([
      expect.stringMatching(/^This is a large step/),
    ]);
  });

  test(`does not warn for ${routineValue}`, () => {
    expect(getWarnings(key, { field: 'setpoint', value: routineValue })).toEqual([]);
  });
});

describe('a setpoint and the alarm limits', () => {
  test.each([
    [30, /^30\.0 °C is below the low alarm limit of 36\.0 °C/],
    [39, /^39\.0 °C is above the high alarm limit of 38\.0 °C/],
  ])('warns for %d', (value, expectedWarning) => {
    expect(getWarnings('temp', { field: 'setpoint', value }, { alarmLimit: ALARM_LIMIT })).toEqual([
      expect.stringMatching(expectedWarning),
    ]);
  });

  test('warns when Auto is selected with a setpoint outside the limits', () => {
    const alarmLimit = { ...ALARM_LIMIT, low: 29, high: 31 };

    expect(getWarnings('temp', { field: 'mode', value: 'auto' }, { alarmLimit })).toEqual([
      expect.stringMatching(/^37\.0 °C is above/),
    ]);
  });

  test('does not warn inside the limits', () => {
    expect(
      getWarnings('temp', { field: 'setpoint', value: 36.5 }, { alarmLimit: ALARM_LIMIT }),
    ).toEqual([]);
  });

  test('does not warn beyond a disabled limit', () => {
    expect(
      getWarnings(
        'temp',
        { field: 'setpoint', value: 30 },
        { alarmLimit: { ...ALARM_LIMIT, lowEnabled: false } },
      ),
    ).toEqual([]);
  });
});

describe('leaving auto', () => {
  test('does not warn when a pump goes on with its profile', () => {
    expect(
      getWarnings('substrateA', { field: 'mode', value: 'profile' }, { isRunInProgress: true }),
    ).toEqual([]);
  });
  test('warns during a run', () => {
    expect(getWarnings('pH', SWITCH_OFF, { isRunInProgress: true })).toEqual([
      'A run is in progress. The controller will no longer hold the pH setpoint.',
    ]);
  });

  test('does not warn without a run', () => {
    expect(getWarnings('pH', SWITCH_OFF)).toEqual([]);
  });
});

describe('stopping the oxygen supply', () => {
  test.each([
    ['stirrer', SWITCH_OFF],
    ['gasFlow', SWITCH_OFF],
    ['gasFlow', { field: 'setpoint', value: 0 }],
  ] as const)('warns for %s %j while DO is in auto', (key, change) => {
    expect(getWarnings(key, change, { oxygenMode: 'auto' })).toContainEqual(
      expect.stringMatching(/^DO control depends on/),
    );
  });

  test('does not warn while DO control is off', () => {
    expect(getWarnings('stirrer', SWITCH_OFF)).toEqual([]);
  });
});

test.each([
  [20, 2],
  [2, 22],
  [20, 0],
])('warns for a feed step from %d to %d percent in a run', (setpoint, value) => {
  const parameter = { ...new StandInController().getParameter('substrateA'), setpoint };

  expect(
    getWarnings('substrateA', { field: 'setpoint', value }, { parameter, isRunInProgress: true }),
  ).toEqual([expect.stringMatching(/^This is a large step/)]);
});

test('warns for a stirrer output step from 67 to 5 %', () => {
  expect(getWarnings('stirrer', { field: 'output', value: 5 })).toEqual([
    'This is a large step of 62 %. Check for a typing mistake.',
  ]);
});

test('warns for Auto during a sensor fault', () => {
  const parameter = { ...new StandInController().getParameter('pH'), value: null };

  expect(getWarnings('pH', { field: 'mode', value: 'auto' }, { parameter })).toEqual([
    expect.stringMatching(/will not act/),
  ]);
});
