import { StandInController } from '../StandInController';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

test.each([
  ['temp', 20, 'Heat'],
  ['temp', 55, 'Cool'],
  ['pH', 4, 'Base'],
  ['pH', 10, 'Acid'],
  ['DO', 5, 'Oxygen'],
  ['foam', 1, 'Antifoam pump'],
] as const)('%s at %d drives "%s" at the full output', (key, value, outputLabel) => {
  const controller = new StandInController();

  controller.holdValue(key, value);

  expect(controller.getParameter(key)).toMatchObject({ output: 100, outputLabel });
});

test('the output is 0 far above the setpoint if no actuator lowers the value', () => {
  const controller = new StandInController();

  controller.holdValue('DO', 115);

  expect(controller.getParameter('DO').output).toBe(0);
});

test('the output is 0 with the control loop off', () => {
  const controller = new StandInController();

  controller.changeParameter('stirrer', { mode: 'off' });

  expect(controller.getParameter('stirrer').output).toBe(0);
});

test.each(['auto', 'manual'] as const)('the output is 0 for a sensor fault in %s mode', (mode) => {
  const controller = new StandInController();
  controller.changeParameter('DO', { mode });

  controller.holdValue('DO', null);

  expect(controller.getParameter('DO').output).toBe(0);
});

test('manual mode starts from the output of auto mode', () => {
  const controller = new StandInController();

  controller.changeParameter('gasFlow', { mode: 'manual' });

  expect(controller.getParameter('gasFlow').output).toBe(50);
});
