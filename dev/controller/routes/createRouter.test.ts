import type { Role } from '../../../src/domain/users/role';
import { StandInController } from '../StandInController';
import { sendRequest, sendRequestAs } from '../testClient';
import { ROLES } from '../users';

const OPERATOR_ROLES: Role[] = ['operator', 'admin'];

const ROUTES: [method: string, path: string, permittedRoles: readonly Role[]][] = [
  ['POST', '/logout', ROLES],
  ['GET', '/status', ROLES],
  ['GET', '/runs', ROLES],
  ['GET', '/runs/1', ROLES],
  ['GET', '/parameters', ROLES],
  ['GET', '/feed-profiles/substrateB', ROLES],
  ['GET', '/calibration/pH', ROLES],
  ['GET', '/trend', ROLES],
  ['GET', '/alarms', ROLES],
  ['GET', '/alarms/history', ROLES],
  ['GET', '/alarm-limits', ROLES],
  ['GET', '/events', ROLES],
  ['GET', '/logger', ROLES],
  ['GET', '/logger/files/unknown.csv', ROLES],
  ['GET', '/vessel', ROLES],
  ['PUT', '/run', OPERATOR_ROLES],
  ['PUT', '/setup', OPERATOR_ROLES],
  ['PUT', '/parameters/temp', OPERATOR_ROLES],
  ['GET', '/pid/pH', OPERATOR_ROLES],
  ['POST', '/parameters/substrateB/dose', OPERATOR_ROLES],
  ['DELETE', '/parameters/substrateB/dose', OPERATOR_ROLES],
  ['PUT', '/feed-profiles/substrateB', OPERATOR_ROLES],
  ['PUT', '/calibration/pH', OPERATOR_ROLES],
  ['POST', '/alarms/1/ack', OPERATOR_ROLES],
  ['PUT', '/alarm-limits/pH', OPERATOR_ROLES],
  ['POST', '/events', OPERATOR_ROLES],
  ['PUT', '/pid/pH', ['admin']],
  ['GET', '/users', ['admin']],
  ['POST', '/users', ['admin']],
  ['PUT', '/users/unknown', ['admin']],
  ['DELETE', '/users/unknown', ['admin']],
  ['PUT', '/logger', ['admin']],
  ['PUT', '/vessel', ['admin']],
  ['GET', '/network', ['admin']],
  ['PUT', '/network', ['admin']],
];

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test.each(ROUTES)('%s %s permits exactly the roles %j', async (method, path, expectedRoles) => {
  const responses = await Promise.all(
    ROLES.map((role) => sendRequestAs(controller, role, method, path)),
  );

  expect(ROLES.filter((_, index) => responses[index]?.status !== 403)).toEqual(expectedRoles);
});

test('every route with a role refuses a request without a token', async () => {
  const responses = await Promise.all(
    ROUTES.map(([method, path]) => sendRequest(controller, method, path)),
  );

  expect(ROUTES.filter((_, index) => responses[index]?.status !== 401)).toEqual([]);
});

test.each([
  ['GET', '/unknown'],
  ['GET', '/pid/foam'],
  ['POST', '/alarms/99/ack'],
  ['POST', '/alarms/01/ack'],
  ['DELETE', '/users/unknown'],
  ['GET', '/logger/files/unknown.csv'],
])('%s %s is NOT_FOUND', async (method, path) => {
  const response = await sendRequestAs(controller, 'admin', method, path);

  expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
});

test.each([
  '{"user":',
  '{"user":"admin"}',
  '{"user":"admin","password":123456}',
  '{"user":"admin","password":"admin123","role":"admin"}',
])('the body %s is INVALID_REQUEST', async (body) => {
  const response = await controller.fetch('http://localhost/login', { method: 'POST', body });

  expect(await response.json()).toMatchObject({ code: 'INVALID_REQUEST' });
});

test('a number that overflows to Infinity is INVALID_REQUEST', async () => {
  const init = { method: 'PUT', body: '{"value":1e999}' };

  const response = await controller.fetch('http://localhost/stand-in/values/pH', init);

  expect(await response.json()).toMatchObject({ code: 'INVALID_REQUEST' });
});

test.each(['/info', '/status', '/unknown'])('GET %s forbids caching', async (path) => {
  const response = await controller.fetch(`http://localhost${path}`);

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  ['http://localhost:8082', true],
  ['http://localhost.example.com', false],
])('CORS allows the origin %s: %p', async (origin, isAllowed) => {
  const response = await controller.fetch('http://localhost/info', { headers: { Origin: origin } });

  expect(response.headers.has('Access-Control-Allow-Origin')).toBe(isAllowed);
});
