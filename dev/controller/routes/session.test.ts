import { StandInController } from '../StandInController';
import { createToken, sendLogin, sendRequest, sendWrongPasswords } from '../testClient';
import { HOUR_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

describe('POST /login', () => {
  test('grants a session of 8 h with the role of the user', async () => {
    const response = await sendLogin(controller, 'operator', 'operator123');

    expect(response).toEqual({
      status: 200,
      body: {
        token: expect.any(String),
        monitorToken: expect.any(String),
        role: 'operator',
        expiresAt: '2027-01-07T20:00:00.000Z',
      },
    });
  });

  test.each([
    ['a wrong password', 'operator', 'wrong'],
    ['an empty password', 'operator', ''],
    ['an unknown user', 'unknown', 'operator123'],
  ])('refuses %s', async (_description, user, password) => {
    const response = await sendLogin(controller, user, password);

    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_CREDENTIALS' } });
  });

  test('refuses the correct password without a licence', async () => {
    controller.setLicensed(false);

    const response = await sendLogin(controller, 'operator', 'operator123');

    expect(response).toMatchObject({ status: 403, body: { code: 'NOT_LICENSED' } });
  });
});

describe('lockout', () => {
  test('starts with the fifth wrong password', async () => {
    await sendWrongPasswords(controller, 'operator', 4);

    const response = await sendLogin(controller, 'operator', 'wrong');

    expect(response).toMatchObject({ status: 423, body: { code: 'ACCOUNT_LOCKED' } });
  });

  test('refuses the correct password', async () => {
    await sendWrongPasswords(controller, 'operator', 5);

    const response = await sendLogin(controller, 'operator', 'operator123');

    expect(response.status).toBe(423);
  });

  test('counts only the failures since the last successful login', async () => {
    await sendWrongPasswords(controller, 'operator', 4);
    await sendLogin(controller, 'operator', 'operator123');

    const response = await sendLogin(controller, 'operator', 'wrong');

    expect(response.status).toBe(401);
  });

  test('does not affect other users', async () => {
    await sendWrongPasswords(controller, 'operator', 5);

    const response = await sendLogin(controller, 'viewer', 'viewer123');

    expect(response.status).toBe(200);
  });

  test('keeps the existing sessions of the user', async () => {
    const token = await createToken(controller, 'operator');
    await sendWrongPasswords(controller, 'operator', 5);

    const response = await sendRequest(controller, 'GET', '/status', { token });

    expect(response.status).toBe(200);
  });

  test('persists across a reboot', async () => {
    await sendWrongPasswords(controller, 'operator', 5);
    controller.reboot();

    const response = await sendLogin(controller, 'operator', 'operator123');

    expect(response.status).toBe(423);
  });
});

describe('POST /logout', () => {
  test('revokes the token', async () => {
    const token = await createToken(controller, 'viewer');

    await sendRequest(controller, 'POST', '/logout', { token });

    const response = await sendRequest(controller, 'GET', '/status', { token });
    expect(response).toMatchObject({ status: 401, body: { code: 'SESSION_REVOKED' } });
  });

  test('keeps the other sessions of the user', async () => {
    const firstToken = await createToken(controller, 'viewer');
    const secondToken = await createToken(controller, 'viewer');

    await sendRequest(controller, 'POST', '/logout', { token: firstToken });

    const response = await sendRequest(controller, 'GET', '/status', { token: secondToken });
    expect(response.status).toBe(200);
  });
});

describe('a request with a token', () => {
  test('is accepted 1 ms before the expiry', async () => {
    const token = await createToken(controller, 'viewer');
    jest.advanceTimersByTime(8 * HOUR_MS - 1);

    const response = await sendRequest(controller, 'GET', '/status', { token });

    expect(response.status).toBe(200);
  });

  test('is refused 8 h after the login', async () => {
    const token = await createToken(controller, 'viewer');
    jest.advanceTimersByTime(8 * HOUR_MS);

    const response = await sendRequest(controller, 'GET', '/status', { token });

    expect(response).toMatchObject({ status: 401, body: { code: 'SESSION_EXPIRED' } });
  });

  test('is checked against the current role of the user, not the role at login', async () => {
    const token = await createToken(controller, 'operator');
    controller.setUserRole('operator', 'viewer');

    const response = await sendRequest(controller, 'PUT', '/parameters/temp', {
      token,
      body: { setpoint: 30 },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'NOT_PERMITTED' } });
  });
});

test.each(['/info', '/status', '/unknown'])(
  'the response to GET %s is not cacheable',
  async (path) => {
    const response = await controller.fetch(`http://localhost${path}`);

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  },
);

describe('a monitor token', () => {
  let grant: { token: string; monitorToken: string };

  beforeEach(async () => {
    grant = (await sendLogin(controller, 'operator', 'operator123')).body as typeof grant;
  });

  function sendAsMonitor(method: string, path: string) {
    return sendRequest(controller, method, path, { token: grant.monitorToken });
  }

  test.each([
    ['/alarms?since=0', 200],
    ['/alarms/history', 403],
  ])('gets %s with status %d after its session has expired', async (path, status) => {
    await sendRequest(controller, 'POST', '/stand-in/expire-sessions');

    expect(await sendAsMonitor('GET', path)).toMatchObject({ status });
  });

  test('is revoked by the logout of its session', async () => {
    await sendRequest(controller, 'POST', '/logout', { token: grant.token });

    expect(await sendAsMonitor('GET', '/status')).toMatchObject({
      body: { code: 'SESSION_REVOKED' },
    });
  });

  test('expires after 14 days', async () => {
    jest.advanceTimersByTime(14 * 24 * HOUR_MS);

    expect(await sendAsMonitor('GET', '/status')).toMatchObject({
      body: { code: 'SESSION_EXPIRED' },
    });
  });

  test('does not end its session by logging out', async () => {
    await sendAsMonitor('POST', '/logout');

    const response = await sendRequest(controller, 'GET', '/status', { token: grant.token });
    expect(response.status).toBe(200);
  });
});
