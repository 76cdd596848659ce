import { StandInController } from '../StandInController';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test('noise moves the last displayed digit of the temperature by at most one', () => {
  const displayedValues = Array.from({ length: 30 }, () => {
    jest.advanceTimersByTime(2000);
    return controller.getParameter('temp').value?.toFixed(1);
  });

  expect(new Set(displayedValues)).toEqual(new Set(['36.9', '37.0', '37.1']));
});

test('a reading does not depend on earlier readings', () => {
  const polledController = new StandInController();
  const unpolledController = new StandInController();

  jest.advanceTimersByTime(2000);
  polledController.getParameter('pH');
  jest.advanceTimersByTime(2000);

  expect(polledController.getParameter('pH')).toEqual(unpolledController.getParameter('pH'));
});

test('a held value is reported exactly, even above max', () => {
  controller.holdValue('DO', 115);

  expect(controller.getParameter('DO').value).toBe(115);
});

test('updatedAt advances while a value is held', () => {
  controller.holdValue('DO', 115);
  jest.advanceTimersByTime(60_000);

  expect(controller.getParameter('DO').updatedAt).toBe('2027-01-07T12:01:00.000Z');
});

test('a held null is a sensor fault', () => {
  controller.holdValue('pH', null);

  expect(controller.getParameter('pH')).toMatchObject({ value: null, alarmState: 'sensorFault' });
});

test('a frozen parameter keeps its value and updatedAt', () => {
  controller.changeParameter('substrateA', { setpoint: 50 });

  controller.freezeParameter('substrateA');
  jest.advanceTimersByTime(60_000);

  expect(controller.getParameter('substrateA')).toMatchObject({
    value: 20,
    updatedAt: '2027-01-07T12:00:00.000Z',
  });
});

test('releasing a frozen parameter resumes its updates', () => {
  controller.freezeParameter('temp');
  jest.advanceTimersByTime(60_000);

  controller.releaseValue('temp');

  expect(controller.getParameter('temp').updatedAt).toBe('2027-01-07T12:01:00.000Z');
});

test.each([
  [7.5, 'overshoot'],
  [5, 'low'],
  [9, 'high'],
  [null, 'sensorFault'],
])('with an active overshoot alarm, pH %p has the alarmState %s', (value, expectedAlarmState) => {
  controller.holdValue('pH', 7.5);
  jest.advanceTimersByTime(60_000);

  controller.holdValue('pH', value);

  expect(controller.getParameter('pH').alarmState).toBe(expectedAlarmState);
});

test('alarmState reports a sensor fault without a run', () => {
  controller.endRun();

  controller.holdValue('pH', null);

  expect(controller.getParameter('pH').alarmState).toBe('sensorFault');
});
