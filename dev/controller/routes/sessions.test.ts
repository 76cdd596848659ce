import { StandInController } from '../StandInController';
import {
  fetchParameter,
  sendLogin,
  sendRequest,
  sendRequestAs,
  sendWrongPasswords,
} from '../testClient';
import { HOUR_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test('GET /info describes the controller without a token', async () => {
  const response = await sendRequest(controller, 'GET', '/info');

  expect(response.body).toEqual({
    id: 'stand-in-reactor-2',
    name: 'Reactor-2',
    firmwareVersion: '2.1',
    advancedLicensed: true,
    userNames: ['admin', 'operator', 'viewer'],
  });
});

describe('POST /login', () => {
  test("grants a session of 8 h with the user's role", async () => {
    const response = await sendLogin(controller, 'viewer', 'viewer123');

    expect(response.body).toMatchObject({ role: 'viewer', expiresAt: '2027-01-07T20:00:00.000Z' });
  });

  test('is refused without a licence', async () => {
    controller.setLicensed(false);

    const response = await sendLogin(controller, 'viewer', 'viewer123');

    expect(response).toMatchObject({ status: 403, body: { code: 'NOT_LICENSED' } });
  });

  test.each([
    [3, 'wrong', 401],
    [4, 'wrong', 423],
    [5, 'viewer123', 423],
  ])(
    'after %d failures, the password "%s" gets %d',
    async (failureCount, password, expectedStatus) => {
      await sendWrongPasswords(controller, 'viewer', failureCount);

      const response = await sendLogin(controller, 'viewer', password);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('resets the failure count on success', async () => {
    await sendWrongPasswords(controller, 'viewer', 4);
    await sendLogin(controller, 'viewer', 'viewer123');

    const response = await sendLogin(controller, 'viewer', 'wrong');

    expect(response.body).toMatchObject({ code: 'INVALID_CREDENTIALS' });
  });
});

describe('after a login', () => {
  let grant: { token: string; monitorToken: string };

  beforeEach(async () => {
    grant = (await sendLogin(controller, 'operator', 'operator123')).body as typeof grant;
  });

  async function fetchRefusalCode(token: string) {
    const response = await sendRequest(controller, 'GET', '/status', { token });
    return (response.body as { code?: string }).code ?? null;
  }

  test.each([
    ['token', 8 * HOUR_MS - 1, null],
    ['token', 8 * HOUR_MS, 'SESSION_EXPIRED'],
    ['monitorToken', 14 * 24 * HOUR_MS - 1, null],
    ['monitorToken', 14 * 24 * HOUR_MS, 'SESSION_EXPIRED'],
  ] as const)('%s at %d ms has the refusal code %p', async (tokenName, elapsedMs, expectedCode) => {
    jest.advanceTimersByTime(elapsedMs);

    expect(await fetchRefusalCode(grant[tokenName])).toBe(expectedCode);
  });

  describe.each(['token', 'monitorToken'] as const)('%s', (tokenName) => {
    test('is revoked by the logout of the session', async () => {
      await sendRequest(controller, 'POST', '/logout', { token: grant.token });

      expect(await fetchRefusalCode(grant[tokenName])).toBe('SESSION_REVOKED');
    });

    test.each([
      ['PUT', { role: 'viewer' }],
      ['PUT', { password: 'secret' }],
      ['DELETE', undefined],
    ])('is revoked by %s %j on its user', async (method, body) => {
      await sendRequestAs(controller, 'admin', method, '/users/operator', body);

      expect(await fetchRefusalCode(grant[tokenName])).toBe('SESSION_REVOKED');
    });

    test('is unknown after a reboot', async () => {
      await sendRequest(controller, 'POST', '/stand-in/reboot');

      expect(await fetchRefusalCode(grant[tokenName])).toBe('UNKNOWN_TOKEN');
    });
  });

  test.each([
    ['/parameters', 200],
    ['/alarms?since=0', 200],
    ['/alarms/history', 403],
  ])('GET %s with the monitor token gets %d', async (path, expectedStatus) => {
    const response = await sendRequest(controller, 'GET', path, { token: grant.monitorToken });

    expect(response.status).toBe(expectedStatus);
  });

  test('a logout with the monitor token ends only that token', async () => {
    await sendRequest(controller, 'POST', '/logout', { token: grant.monitorToken });

    expect(await fetchRefusalCode(grant.monitorToken)).toBe('SESSION_REVOKED');
    expect(await fetchRefusalCode(grant.token)).toBeNull();
  });

  test('POST /stand-in/expire-sessions expires only the session token', async () => {
    await sendRequest(controller, 'POST', '/stand-in/expire-sessions');

    expect(await fetchRefusalCode(grant.token)).toBe('SESSION_EXPIRED');
    expect(await fetchRefusalCode(grant.monitorToken)).toBeNull();
  });

  test.each([
    ['token', null],
    ['monitorToken', 'operator'],
  ] as const)('a logout with %s leaves %p calibrating', async (tokenName, calibratingUserName) => {
    const step = { status: 'inProgress', ref: 0 };
    await sendRequestAs(controller, 'operator', 'PUT', '/calibration/level', step);

    await sendRequest(controller, 'POST', '/logout', { token: grant[tokenName] });

    expect(await fetchParameter(controller, 'level')).toMatchObject({ calibratingUserName });
  });
});
