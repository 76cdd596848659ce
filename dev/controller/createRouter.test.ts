import type { Role } from '../../src/domain/role';
import { INITIAL_ALARM_LIMITS } from './alarms/initialAlarmLimits';
import { DHCP_LEASE } from './dhcpLease';
import { StandInController } from './StandInController';
import { sendRequest, sendRequestAs } from './testClient';

type RouteRow = [method: string, path: string, statusByRole: Record<Role, number>, body?: object];

const ROLES: Role[] = ['viewer', 'operator', 'admin'];

const PID_SETTINGS = { parameterKey: 'pH', p: 40, i: 0, d: 0, deadband: 0 };
const FEED_PROFILE = { pumpKey: 'substrateB', steps: [] };
const ALARM_LIMIT = { parameterKey: 'pH', ...INITIAL_ALARM_LIMITS.pH };
const NEW_USER = { name: 'maria', role: 'viewer', password: 'secret' };
const VESSEL_CHANGE = { currentVesselId: 'microbial-5l', stopLoops: true };
const NETWORK_CONFIG = { mode: 'dhcp', ...DHCP_LEASE, remoteEnabled: true };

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
