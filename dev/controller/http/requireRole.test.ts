import { StandInController } from '../StandInController';
import { createToken, sendRequest } from '../testClient';
import { HOUR_MS } from '../time';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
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
