import { INITIAL_ALARM_LIMITS } from '../alarms/initialAlarmLimits';
import { StandInController } from '../StandInController';
import { NETWORK_CONFIG, ONE_POINT_RESULT, PID_SETTINGS, PUMP_RESULT } from '../testBodies';
import { fetchEvents, sendRequestAs, sendWrongPasswords } from '../testClient';

type Write = [method: string, path: string, body?: object];

const ALARM_LIMIT = { parameterKey: 'temp', ...INITIAL_ALARM_LIMITS.temp };
const FIRST_STEP = { atMinute: 0, ratePercent: 5 };
const SECOND_STEP = { atMinute: 60, ratePercent: 10 };

const CHANGES: [expectedText: string, expectedKey: string | null, write: Write][] = [
  ['Run ended', null, ['PUT', '/run', { state: 'idle' }]],
  [
    'Temperature setpoint changed from 37.0 to 30.0 °C',
    'temp',
    ['PUT', '/parameters/temp', { setpoint: 30 }],
  ],
  ['pH setpoint changed from 7.00 to 7.004', 'pH', ['PUT', '/parameters/pH', { setpoint: 7.004 }]],
  [
    'Stirrer mode changed from Auto to Off',
    'stirrer',
    ['PUT', '/parameters/stirrer', { mode: 'off' }],
  ],
  ['Foam dose time changed from 5 to 8 s', 'foam', ['PUT', '/parameters/foam', { doseTimeSec: 8 }]],
  [
    'Substrate B dose of 30.0 s started',
    'substrateB',
    ['POST', '/parameters/substrateB/dose', { durationSec: 30 }],
  ],
  [
    'Substrate B feed profile step 1 changed from none to 5.0 % at 0 min; 2 steps changed in total',
    'substrateB',
    [
      'PUT',
      '/feed-profiles/substrateB',
      { pumpKey: 'substrateB', steps: [FIRST_STEP, SECOND_STEP] },
    ],
  ],
  ['pH PID: I changed from 600 to 300 s', 'pH', ['PUT', '/pid/pH', PID_SETTINGS]],
  [
    'Temperature low alarm limit changed from 36.0 to 35.0 °C; high alarm changed from On to Off',
    'temp',
    ['PUT', '/alarm-limits/temp', { ...ALARM_LIMIT, low: 35, highEnabled: false }],
  ],
  ['Temperature overshoot alarm acknowledged', 'temp', ['POST', '/alarms/3/ack']],
  [
    'Level calibration started',
    'level',
    ['PUT', '/calibration/level', { status: 'inProgress', ref: 0 }],
  ],
  [
    'pH correction saved: the probe read 6.92, and the sample was 7.00',
    'pH',
    ['PUT', '/calibration/pH', ONE_POINT_RESULT],
  ],
  [
    'User maria added as viewer',
    null,
    ['POST', '/users', { name: 'maria', role: 'viewer', password: 'secret' }],
  ],
  [
    'User viewer: role changed from viewer to admin',
    null,
    ['PUT', '/users/viewer', { role: 'admin' }],
  ],
  ['User operator: password changed', null, ['PUT', '/users/operator', { password: 'secret' }]],
  ['User operator deleted', null, ['DELETE', '/users/operator']],
  ['Data logger interval changed from 10 to 60 s', null, ['PUT', '/logger', { intervalSec: 60 }]],
  ['Data logger stopped', null, ['PUT', '/logger', { running: false }]],
  [
    'Vessel changed from 2 L microbial to 5 L microbial',
    null,
    ['PUT', '/vessel', { currentVesselId: 'microbial-5l', stopLoops: true }],
  ],
  [
    'Vessel 2 L microbial reset to its default setpoints',
    null,
    ['PUT', '/vessel', { currentVesselId: 'microbial-2l', stopLoops: true }],
  ],
  ['Network remote access changed from Off to On', null, ['PUT', '/network', NETWORK_CONFIG]],
];

const WRITES_WITHOUT_EFFECT: Write[] = [
  ['PUT', '/run', { state: 'running' }],
  ['PUT', '/parameters/temp', { setpoint: 37 }],
  ['DELETE', '/parameters/substrateB/dose'],
  ['PUT', '/feed-profiles/substrateB', { pumpKey: 'substrateB', steps: [] }],
  ['PUT', '/pid/pH', { ...PID_SETTINGS, i: 600 }],
  ['PUT', '/alarm-limits/temp', ALARM_LIMIT],
  ['POST', '/alarms/1/ack'],
  ['PUT', '/calibration/pH', { status: 'cancelled' }],
  ['PUT', '/users/viewer', { locked: false }],
  ['PUT', '/logger', { running: true }],
  ['PUT', '/network', { ...NETWORK_CONFIG, remoteEnabled: false }],
];

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController({ pastEventCount: 0, openAlarmCount: 1 });
});

/** Writes as the admin, and advances the clock by 1 s, which applies a parameter write. */
async function sendWrite(...write: Write): Promise<void> {
  await sendRequestAs(controller, 'admin', ...write);
  jest.advanceTimersByTime(1000);
}

async function fetchNewestText(): Promise<string | undefined> {
  const [newestEvent] = await fetchEvents(controller);
  return newestEvent?.text;
}

test.each(CHANGES)('records "%s"', async (expectedText, expectedKey, write) => {
  await sendWrite(...write);

  expect(await fetchEvents(controller)).toMatchObject([
    { type: 'change', userName: 'admin', parameterKey: expectedKey, text: expectedText },
  ]);
});

test.each(WRITES_WITHOUT_EFFECT)('records nothing if %s %s has no effect', async (...write) => {
  await sendWrite(...write);

  expect(await fetchEvents(controller)).toEqual([]);
});

test('records nothing for a refused write', async () => {
  await sendWrite('PUT', '/users/admin', { role: 'viewer' });

  expect(await fetchEvents(controller)).toEqual([]);
});

test('records a parameter write at the time it is applied', async () => {
  await sendWrite('PUT', '/parameters/temp', { setpoint: 30 });

  expect(await fetchEvents(controller)).toMatchObject([{ createdAt: '2027-01-07T12:00:00.800Z' }]);
});

test('records a restart as a system event', async () => {
  controller.reboot();

  expect(await fetchEvents(controller)).toMatchObject([
    { type: 'system', userName: null, text: 'Controller restarted' },
  ]);
});

test('records the start of a run', async () => {
  controller.endRun();

  await sendWrite('PUT', '/run', { state: 'running' });

  expect(await fetchNewestText()).toBe('Run started');
});

test('records a manual output', async () => {
  controller.changeParameter('stirrer', { mode: 'manual' });

  await sendWrite('PUT', '/parameters/stirrer', { output: 50 });

  expect(await fetchNewestText()).toBe('Stirrer output changed from 66.7 to 50.0 %');
});

test('records a dose that is stopped early', async () => {
  await sendWrite('POST', '/parameters/substrateB/dose', { durationSec: 30 });

  await sendWrite('DELETE', '/parameters/substrateB/dose');

  expect(await fetchNewestText()).toBe('Substrate B dose stopped after 1.0 s');
});

test('records a removed feed step', async () => {
  const path = '/feed-profiles/substrateB';
  await sendWrite('PUT', path, { pumpKey: 'substrateB', steps: [FIRST_STEP, SECOND_STEP] });

  await sendWrite('PUT', path, { pumpKey: 'substrateB', steps: [FIRST_STEP] });

  expect(await fetchNewestText()).toBe(
    'Substrate B feed profile step 2 changed from 10.0 % at 60 min to none',
  );
});

test('records the unlocking of a user', async () => {
  await sendWrongPasswords(controller, 'operator', 5);

  await sendWrite('PUT', '/users/operator', { locked: false });

  expect(await fetchNewestText()).toBe('User operator unlocked');
});

describe('during a calibration', () => {
  beforeEach(async () => {
    await sendWrite('PUT', '/calibration/substrateB', { status: 'inProgress', ref: 0 });
  });

  test('records nothing for a further step', async () => {
    await sendWrite('PUT', '/calibration/substrateB', { status: 'inProgress', ref: 0 });

    expect(await fetchEvents(controller)).toHaveLength(1);
  });

  test('records the cancellation', async () => {
    await sendWrite('PUT', '/calibration/substrateB', { status: 'cancelled' });

    expect(await fetchNewestText()).toBe('Substrate B calibration cancelled');
  });

  test('records the first saved result of a probe', async () => {
    await sendWrite('PUT', '/calibration/substrateB', PUMP_RESULT);

    expect(await fetchNewestText()).toBe(
      'Substrate B calibration saved: maximum flow changed from none to 120.0 mL/h',
    );
  });
});
