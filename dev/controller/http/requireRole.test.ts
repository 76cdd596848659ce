import { StandInController } from '../StandInController';
import { createToken, sendRequest } from '../testClient';
import { HOUR_MS } from '../time';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

test.each([
  ['GET', '/status'],
  ['GET', '/parameters'],
  ['PUT', '/parameters/temp'],
  ['GET', '/alarms'],
  ['GET', '/alarms/history'],
  ['POST', '/alarms/1/ack'],
  ['GET', '/alarm-limits'],
  ['PUT', '/alarm-limits/temp'],
  ['GET', '/pid/temp'],
  ['PUT', '/pid/temp'],
  ['POST', '/parameters/substrateB/dose'],
  ['DELETE', '/parameters/substrateB/dose'],
  ['PUT', '/feed-profiles/substrateB'],
  ['PUT', '/calibration/pH'],
  ['GET', '/feed-profiles/substrateB'],
  ['GET', '/calibration/pH'],
  ['POST', '/logout'],
])('refuses %s %s without a token', async (method, path) => {
  const controller = new StandInController();

  const response = await sendRequest(controller, method, path);

  expect(response).toMatchObject({ status: 401, body: { code: 'UNKNOWN_TOKEN' } });
});

test('accepts a token 1 ms before its expiry', async () => {
  const controller = new StandInController();
  const token = await createToken(controller, 'viewer');
  jest.advanceTimersByTime(8 * HOUR_MS - 1);

  const response = await sendRequest(controller, 'GET', '/status', { token });

  expect(response.status).toBe(200);
});

test('refuses a token 8 h after the login', async () => {
  const controller = new StandInController();
  const token = await createToken(controller, 'viewer');
  jest.advanceTimersByTime(8 * HOUR_MS);

  const response = await sendRequest(controller, 'GET', '/status', { token });

  expect(response).toMatchObject({ status: 401, body: { code: 'SESSION_EXPIRED' } });
});

test.each([
  ['viewer', 403],
  ['operator', 202],
  ['admin', 202],
] as const)('answers a parameter write by the %s with %d', async (role, expectedStatus) => {
  const controller = new StandInController();
  const token = await createToken(controller, role);

  const response = await sendRequest(controller, 'PUT', '/parameters/temp', {
    token,
    body: { setpoint: 30 },
  });

  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['POST', '/alarms/1/ack'],
  ['PUT', '/alarm-limits/temp'],
  ['GET', '/pid/temp'],
  ['PUT', '/pid/temp'],
  ['POST', '/parameters/substrateB/dose'],
  ['DELETE', '/parameters/substrateB/dose'],
  ['PUT', '/feed-profiles/substrateB'],
  ['PUT', '/calibration/pH'],
])('refuses %s %s by a viewer', async (method, path) => {
  const controller = new StandInController();
  const token = await createToken(controller, 'viewer');

  const response = await sendRequest(controller, method, path, { token });

  expect(response).toMatchObject({ status: 403, body: { code: 'NOT_PERMITTED' } });
});

test('checks the current role of the user, not the role at login', async () => {
  const controller = new StandInController();
  const token = await createToken(controller, 'operator');
  controller.setUserRole('operator', 'viewer');

  const response = await sendRequest(controller, 'PUT', '/parameters/temp', {
    token,
    body: { setpoint: 30 },
  });

  expect(response).toMatchObject({ status: 403, body: { code: 'NOT_PERMITTED' } });
});
