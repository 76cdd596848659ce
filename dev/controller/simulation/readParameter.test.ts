import { StandInController } from '../StandInController';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

test('noise moves the last displayed digit of the temperature by at most one', () => {
  const controller = new StandInController();

  const displayedValues = Array.from({ length: 30 }, () => {
    jest.advanceTimersByTime(2000);
    return controller.getParameter('temp').value?.toFixed(1);
  });

  expect(new Set(displayedValues)).toEqual(new Set(['36.9', '37.0', '37.1']));
});

test('a reading does not depend on earlier readings', () => {
  const polledController = new StandInController();
  const idleController = new StandInController();

  jest.advanceTimersByTime(2000);
  polledController.getParameter('pH');
  jest.advanceTimersByTime(2000);

  expect(polledController.getParameter('pH')).toEqual(idleController.getParameter('pH'));
});

test('a held value has no noise, is not clamped and stays up to date', () => {
  const controller = new StandInController();

  controller.holdValue('DO', 115);
  jest.advanceTimersByTime(60_000);

  expect(controller.getParameter('DO')).toMatchObject({
    value: 115,
    updatedAt: '2027-01-07T12:01:00.000Z',
  });
});

test('a held null is a sensor fault', () => {
  const controller = new StandInController();

  controller.holdValue('pH', null);

  expect(controller.getParameter('pH')).toMatchObject({ value: null, alarmState: 'sensorFault' });
});

test('a frozen parameter keeps its value and updatedAt', () => {
  const controller = new StandInController();
  controller.changeParameter('substrateA', { setpoint: 50 });

  controller.freezeParameter('substrateA');
  jest.advanceTimersByTime(60_000);

  expect(controller.getParameter('substrateA')).toMatchObject({
    value: 20,
    updatedAt: '2027-01-07T12:00:00.000Z',
  });
});

test('releasing a frozen parameter resumes its updates', () => {
  const controller = new StandInController();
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
  const controller = new StandInController();
  controller.holdValue('pH', 7.5);
  jest.advanceTimersByTime(60_000);

  controller.holdValue('pH', value);

  expect(controller.getParameter('pH').alarmState).toBe(expectedAlarmState);
});

test('alarmState reports a sensor fault without a run', () => {
  const controller = new StandInController();
  controller.endRun();

  controller.holdValue('pH', null);

  expect(controller.getParameter('pH').alarmState).toBe('sensorFault');
});
