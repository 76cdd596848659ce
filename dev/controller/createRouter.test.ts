import type { Role } from '../../src/domain/users/role';
import { INITIAL_ALARM_LIMITS } from './alarms/initialAlarmLimits';
import { StandInController } from './StandInController';
import { NETWORK_CONFIG, NEW_USER, PID_SETTINGS } from './testBodies';
import { sendRequest, sendRequestAs } from './testClient';
import { ROLES } from './users/roles';

type RouteRow = [method: string, path: string, statusByRole: Record<Role, number>, body?: object];

const FEED_PROFILE = { pumpKey: 'substrateB', steps: [] };
const ALARM_LIMIT = { parameterKey: 'pH', ...INITIAL_ALARM_LIMITS.pH };
const VESSEL_CHANGE = { currentVesselId: 'microbial-5l', stopLoops: true };

/** Every route that needs a token: the writes, then the reads. */
const ROUTES: RouteRow[] = [
  ['POST', '/logout', { viewer: 204, operator: 204, admin: 204 }],
  ['PUT', '/run', { viewer: 403, operator: 200, admin: 200 }, { state: 'idle' }],
  ['PUT', '/parameters/temp', { viewer: 403, operator: 202, admin: 202 }, { setpoint: 30 }],
  [
    'POST',
    '/parameters/substrateB/dose',
    { viewer: 403, operator: 200, admin: 200 },
    { durationSec: 5 },
  ],
  ['DELETE', '/parameters/substrateB/dose', { viewer: 403, operator: 200, admin: 200 }],
  ['PUT', '/feed-profiles/substrateB', { viewer: 403, operator: 200, admin: 200 }, FEED_PROFILE],
  ['PUT', '/calibration/pH', { viewer: 403, operator: 200, admin: 200 }, { status: 'cancelled' }],
  ['POST', '/alarms/1/ack', { viewer: 403, operator: 200, admin: 200 }],
  ['PUT', '/alarm-limits/pH', { viewer: 403, operator: 200, admin: 200 }, ALARM_LIMIT],
  ['POST', '/events', { viewer: 403, operator: 201, admin: 201 }, { text: 'Induced' }],
  ['PUT', '/pid/pH', { viewer: 403, operator: 403, admin: 200 }, PID_SETTINGS],
  ['POST', '/users', { viewer: 403, operator: 403, admin: 201 }, NEW_USER],
  ['PUT', '/users/viewer', { viewer: 403, operator: 403, admin: 204 }, { role: 'admin' }],
  ['DELETE', '/users/viewer', { viewer: 403, operator: 403, admin: 204 }],
  ['PUT', '/logger', { viewer: 403, operator: 403, admin: 200 }, { running: false }],
  ['PUT', '/vessel', { viewer: 403, operator: 403, admin: 200 }, VESSEL_CHANGE],
  ['PUT', '/network', { viewer: 403, operator: 403, admin: 200 }, NETWORK_CONFIG],

  ['GET', '/status', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/parameters', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/feed-profiles/substrateB', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/calibration/pH', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/trend?keys=pH&from=0&to=1000', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/alarms', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/alarms/history', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/alarm-limits', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/events', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/logger', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/vessel', { viewer: 200, operator: 200, admin: 200 }],
  ['GET', '/logger/files/missing.csv', { viewer: 404, operator: 404, admin: 404 }],
  ['GET', '/pid/pH', { viewer: 403, operator: 200, admin: 200 }],
  ['GET', '/users', { viewer: 403, operator: 403, admin: 200 }],
  ['GET', '/network', { viewer: 403, operator: 403, admin: 200 }],
];

describe.each(ROUTES)('%s %s', (method, path, statusByRole, body?) => {
  test.each(ROLES.map((role) => [role, statusByRole[role]] as const))(
    'answers the %s with %d',
    async (role, expectedStatus) => {
      const response = await sendRequestAs(new StandInController(), role, method, path, body);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('refuses a request without a token', async () => {
    const response = await sendRequest(new StandInController(), method, path, { body });

    expect(response).toMatchObject({ status: 401, body: { code: 'UNKNOWN_TOKEN' } });
  });
});

test('answers an unknown route with NOT_FOUND', async () => {
  const controller = new StandInController();

  const response = await sendRequest(controller, 'GET', '/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
});

test.each([
  ['an empty string', ''],
  ['truncated JSON', '{"user":'],
  ['null', 'null'],
  ['an array', '[]'],
  ['an object with a missing field', '{"user":"admin"}'],
  ['an object with a number for a string', '{"user":"admin","password":123456}'],
  ['an object with an unknown field', '{"user":"admin","password":"admin123","role":"admin"}'],
])('refuses %s as the request body', async (_description, body) => {
  const controller = new StandInController();

  const response = await controller.fetch('http://localhost/login', { method: 'POST', body });

  expect(await response.json()).toMatchObject({ code: 'INVALID_REQUEST' });
});
