import { StandInController } from '../StandInController';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test.each([
  ['temp', 20, 'Heat'],
  ['temp', 55, 'Cool'],
  ['pH', 4, 'Base'],
  ['pH', 10, 'Acid'],
  ['DO', 5, 'Oxygen'],
  ['foam', 1, 'Antifoam pump'],
] as const)('%s at %d drives "%s" at the full output', (key, value, outputLabel) => {
  controller.holdValue(key, value);

  expect(controller.getParameter(key)).toMatchObject({ output: 100, outputLabel });
});

test('the output is 0 far above the setpoint if no actuator lowers the value', () => {
  controller.holdValue('DO', 115);

  expect(controller.getParameter('DO').output).toBe(0);
});

test('the output is 0 with the control loop off', () => {
  controller.changeParameter('stirrer', { mode: 'off' });

  expect(controller.getParameter('stirrer').output).toBe(0);
});

test.each(['auto', 'manual'] as const)('the output is 0 for a sensor fault in %s mode', (mode) => {
  controller.changeParameter('DO', { mode });

  controller.holdValue('DO', null);

  expect(controller.getParameter('DO').output).toBe(0);
});

test('manual mode starts from the output of auto mode', () => {
  controller.changeParameter('gasFlow', { mode: 'manual' });

  expect(controller.getParameter('gasFlow').output).toBe(50);
});
