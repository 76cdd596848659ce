import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequestAs, sendWrongPasswords } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeRunState(state: string) {
  return sendRequestAs(controller, 'operator', 'PUT', '/run', { state });
}

test("GET /status reports the controller's times and its run", async () => {
  expect(await fetchBody(controller, '/status')).toMatchObject({
    currentTime: '2027-01-07T12:00:00.000Z',
    bootedAt: '2027-01-06T16:00:00.000Z',
    run: { state: 'running', startedAt: '2027-01-06T18:00:00.000Z', endedAt: null },
  });
});

test('writing the current state does not restart the run', async () => {
  const response = await writeRunState('running');

  expect(response.body).toMatchObject({ startedAt: '2027-01-06T18:00:00.000Z' });
});

test('ending a run switches every control loop off', async () => {
  await writeRunState('idle');

  expect(await fetchBody(controller, '/parameters')).toMatchObject(Array(9).fill({ mode: 'off' }));
});

test('ending a run discards a pending write', async () => {
  await sendRequestAs(controller, 'operator', 'PUT', '/parameters/level', { mode: 'auto' });

  await writeRunState('idle');
  jest.advanceTimersByTime(SECOND_MS);

  expect(await fetchParameter(controller, 'level')).toMatchObject({ mode: 'off' });
});

test('ending a run stops the logger', async () => {
  await writeRunState('idle');

  expect(await fetchBody(controller, '/logger')).toMatchObject({ running: false });
});

test('starting a run starts the logger', async () => {
  controller.endRun();

  await writeRunState('running');

  expect(await fetchBody(controller, '/logger')).toMatchObject({ running: true });
});

test('starting a run resets the dosed volume', async () => {
  controller.endRun();

  await writeRunState('running');

  expect(await fetchParameter(controller, 'substrateA')).toMatchObject({ totalVolumeMl: 0 });
});

describe('settingsRevision', () => {
  async function fetchRevision() {
    return (await fetchBody<{ settingsRevision: number }>(controller, '/status')).settingsRevision;
  }

  test('is constant on an idle controller', async () => {
    const initialRevision = await fetchRevision();

    jest.advanceTimersByTime(HOUR_MS);

    expect(await fetchRevision()).toBe(initialRevision);
  });

  test.each([
    ['/pid/pH', { p: 30 }],
    ['/feed-profiles/substrateB', { steps: [{ atMinute: 0, ratePercent: 5 }] }],
    ['/network', { remoteEnabled: true }],
  ])('changes with a write to %s', async (path, change) => {
    const settings = await fetchBody<object>(controller, path);
    const initialRevision = await fetchRevision();

    await sendRequestAs(controller, 'admin', 'PUT', path, { ...settings, ...change });

    expect(await fetchRevision()).not.toBe(initialRevision);
  });

  test.each([
    ['a lock', () => sendWrongPasswords(controller, 'viewer', 5)],
    ['the end of the run', () => controller.endRun()],
    ["a calibration's timeout", () => jest.advanceTimersByTime(HOUR_MS)],
  ])('changes with %s', async (_description, causeSideEffect) => {
    const step = { status: 'inProgress', ref: 0 };
    await sendRequestAs(controller, 'operator', 'PUT', '/calibration/level', step);
    const initialRevision = await fetchRevision();

    await causeSideEffect();

    expect(await fetchRevision()).not.toBe(initialRevision);
  });
});
