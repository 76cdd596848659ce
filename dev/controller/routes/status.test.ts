import { StandInController } from '../StandInController';
import { sendRequestAs, sendWrongPasswords } from '../testClient';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

test('reports a run that started 18 h ago', async () => {
  const controller = new StandInController();

  const response = await sendRequestAs(controller, 'viewer', 'GET', '/status');

  expect(response.body).toEqual({
    currentTime: '2027-01-07T12:00:00.000Z',
    bootedAt: '2027-01-06T16:00:00.000Z',
    run: { state: 'running', startedAt: '2027-01-06T18:00:00.000Z', endedAt: null },
    settingsRevision: 1,
  });
});

test('adds clockOffsetMs to the system time', async () => {
  const controller = new StandInController({ clockOffsetMs: -3_600_000 });
  jest.advanceTimersByTime(5000);

  const response = await sendRequestAs(controller, 'viewer', 'GET', '/status');

  expect(response.body).toMatchObject({ currentTime: '2027-01-07T11:00:05.000Z' });
});

test('reports the time of the last reboot', async () => {
  const controller = new StandInController();
  jest.advanceTimersByTime(5000);
  controller.reboot();

  const response = await sendRequestAs(controller, 'viewer', 'GET', '/status');

  expect(response.body).toMatchObject({ bootedAt: '2027-01-07T12:00:05.000Z' });
});

test.each<[string, number, (controller: StandInController) => unknown]>([
  ['an idle hour', 1, () => jest.advanceTimersByTime(3_600_000)],
  ['a lockout', 2, (controller) => sendWrongPasswords(controller, 'operator', 5)],
  ['the end of the run', 2, (controller) => controller.endRun()],
])('settingsRevision after %s is %d', async (_description, settingsRevision, act) => {
  const controller = new StandInController();
  await sendRequestAs(controller, 'viewer', 'GET', '/status');

  await act(controller);

  const response = await sendRequestAs(controller, 'viewer', 'GET', '/status');
  expect(response.body).toMatchObject({ settingsRevision });
});
