import { StandInController } from '../../../dev/controller/StandInController';
import type { AlarmLimit } from './alarmLimit';
import { getDisabledAlarmsWarning, listLimitWarnings } from './alarmLimitWarnings';

const ALARM_LIMIT = {
  parameterKey: 'temp',
  low: 36,
  high: 38,
  lowEnabled: true,
  highEnabled: true,
  overshootBand: 0.5,
} as const;

describe('switching an alarm off', () => {
  test.each([
    [{ lowEnabled: false }, /get low alarms/],
    [{ highEnabled: false }, /get high alarms/],
    [{ overshootBand: 0 }, /get overshoot alarms/],
  ])('warns for %j during a run', (edit, expectedWarning) => {
    expect(getDisabledAlarmsWarning(ALARM_LIMIT, { ...ALARM_LIMIT, ...edit }, true)).toMatch(
      expectedWarning,
    );
  });

  test('does not warn without a run', () => {
    expect(
      getDisabledAlarmsWarning(ALARM_LIMIT, { ...ALARM_LIMIT, lowEnabled: false }, false),
    ).toBeNull();
  });

  test('does not warn for a limit that only moves', () => {
    expect(getDisabledAlarmsWarning(ALARM_LIMIT, { ...ALARM_LIMIT, low: 35 }, true)).toBeNull();
  });
});

describe('at a temperature setpoint of 37 °C', () => {
  function getWarnings(edit: Partial<AlarmLimit>) {
    return listLimitWarnings(new StandInController().getParameter('temp'), ALARM_LIMIT, {
      ...ALARM_LIMIT,
      ...edit,
    });
  }

  test.each([
    [{ low: 3.6, high: 3.8 }, /^A high limit of 3.8.°C excludes the setpoint/],
    [{ low: 37.5 }, /^A low limit of 37.5.°C excludes the setpoint/],
    [{ high: 138 }, /^A high limit of 138.0.°C may never be reached/],
    [{ overshootBand: 5 }, /10 times the previous band/],
    [{ overshootBand: 50 }, /may never raise an alarm/],
  ])('warns for %j', (edit, expectedWarning) => {
    expect(getWarnings(edit)).toContainEqual(expect.stringMatching(expectedWarning));
  });

  test('does not warn for limits of 35 and 39', () => {
    expect(getWarnings({ low: 35, high: 39 })).toEqual([]);
  });
});
