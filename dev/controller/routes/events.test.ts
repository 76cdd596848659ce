import type { ControllerEvent } from '../../../src/domain/run/event';
import type { Role } from '../../../src/domain/users/role';
import { StandInController } from '../StandInController';
import { sendRequestAs } from '../testClient';
import { SECOND_MS } from '../time';

const PID_SETTINGS = { parameterKey: 'pH', p: 25, i: 300, d: 0, deadband: 0 };
const FEED_STEPS = [
  { atMinute: 0, ratePercent: 5 },
  { atMinute: 60, ratePercent: 10 },
];

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController({ pastEventCount: 0 });
});

/** Also advances the clock by 1 s, which applies a parameter write. */
async function writeAsAdmin(path: string, body: object) {
  await sendRequestAs(controller, 'admin', 'PUT', path, body);
  jest.advanceTimersByTime(SECOND_MS);
}

async function fetchEvents(role: Role = 'admin') {
  const response = await sendRequestAs(controller, role, 'GET', '/events');
  return (response.body as { events: ControllerEvent[] }).events;
}

test.each([
  ['/run', { state: 'idle' }, 'Run ended'],
  ['/parameters/temp', { setpoint: 30 }, 'Temperature setpoint changed from 37.0 to 30.0 °C'],
  ['/parameters/pH', { setpoint: 7.004 }, 'pH setpoint changed from 7.00 to 7.004'],
  ['/parameters/stirrer', { mode: 'off' }, 'Stirrer mode changed from Auto to Off'],
  [
    '/pid/pH',
    { ...PID_SETTINGS, d: 0.5 },
    'pH PID: I changed from 600 to 300 s; D changed from 0 to 0.5 s',
  ],
  [
    '/feed-profiles/substrateB',
    { pumpKey: 'substrateB', steps: FEED_STEPS },
    'Substrate B feed profile step 1 changed from none to 5.0 % at 0 min; 2 steps changed in total',
  ],
  ['/calibration/level', { status: 'inProgress', ref: 0 }, 'Level calibration started'],
  ['/users/viewer', { password: 'secret' }, 'User viewer: password changed'],
  ['/logger', { intervalSec: 60 }, 'Data logger interval changed from 10 to 60 s'],
])('PUT %s %j has one event', async (path, body, text) => {
  await writeAsAdmin(path, body);

  expect(await fetchEvents()).toMatchObject([{ type: 'change', userName: 'admin', text }]);
});

test.each([
  ['changes nothing', '/parameters/temp', { setpoint: 37 }],
  ['is refused', '/users/admin', { role: 'viewer' }],
])('a write that %s has no event', async (_description, path, body) => {
  await writeAsAdmin(path, body);

  expect(await fetchEvents()).toEqual([]);
});

test('a parameter write is recorded when it is applied', async () => {
  await writeAsAdmin('/parameters/temp', { setpoint: 30 });

  expect(await fetchEvents()).toMatchObject([
    { parameterKey: 'temp', createdAt: '2027-01-07T12:00:00.800Z' },
  ]);
});

test('a reboot has a system event', async () => {
  controller.reboot();

  expect(await fetchEvents()).toMatchObject([{ type: 'system', userName: null }]);
});

test.each([
  ['viewer', 0],
  ['operator', 1],
  ['admin', 2],
] as const)('of a PID event and a user event, the %s gets %d', async (role, expectedCount) => {
  await writeAsAdmin('/pid/pH', PID_SETTINGS);
  await writeAsAdmin('/users/viewer', { password: 'viewer123' });

  expect(await fetchEvents(role)).toHaveLength(expectedCount);
});

test('a note is recorded with its user', async () => {
  await sendRequestAs(controller, 'admin', 'POST', '/events', { text: 'Induced' });

  expect(await fetchEvents()).toMatchObject([{ type: 'note', userName: 'admin', text: 'Induced' }]);
});

test.each([
  ['500 code points', 201, '🧪'.repeat(500)],
  ['501 code points', 400, 'a'.repeat(501)],
  ['only whitespace', 400, ' '],
])('a note of %s gets %d', async (_description, expectedStatus, text) => {
  const response = await sendRequestAs(controller, 'operator', 'POST', '/events', { text });

  expect(response.status).toBe(expectedStatus);
});

test('types selects the events of those types', async () => {
  await sendRequestAs(controller, 'admin', 'POST', '/events', { text: 'Induced' });
  controller.endRun();
  controller.reboot();

  const { body } = await sendRequestAs(controller, 'viewer', 'GET', '/events?types=note,system');

  expect(body).toMatchObject({ events: [{ type: 'system' }, { type: 'note' }] });
});

test('an acknowledgement has its own type', async () => {
  controller.holdValue('DO', 10);

  await sendRequestAs(controller, 'admin', 'POST', '/alarms/4/ack');

  expect(await fetchEvents()).toMatchObject([{ type: 'acknowledgement', parameterKey: 'DO' }]);
});

describe("during a pump's calibration", () => {
  beforeEach(() => writeAsAdmin('/calibration/substrateB', { status: 'inProgress', ref: 0 }));

  test('a dose is described as a calibration run', async () => {
    const path = '/parameters/substrateB/dose';

    await sendRequestAs(controller, 'admin', 'POST', path, { durationSec: 60 });
    await sendRequestAs(controller, 'admin', 'DELETE', path);

    expect(await fetchEvents()).toMatchObject([
      { text: 'Substrate B calibration run stopped after 0.0 s' },
      { text: 'Substrate B calibration run of 60.0 s started' },
      { text: 'Substrate B calibration started' },
    ]);
  });

  test.each([
    ['no activity for 10 min', () => jest.advanceTimersByTime(600 * SECOND_MS)],
    ['admin was signed out', () => sendRequestAs(controller, 'admin', 'POST', '/logout')],
    ['the controller restarted', () => controller.reboot()],
  ])('a system event records the cancellation: %s', async (reason, causeCancellation) => {
    await causeCancellation();

    expect(await fetchEvents()).toContainEqual(
      expect.objectContaining({
        type: 'system',
        parameterKey: 'substrateB',
        text: `Substrate B calibration cancelled: ${reason}`,
      }),
    );
  });
});
