import { StandInController } from '../StandInController';
import { NEW_USER } from '../testBodies';
import {
  createToken,
  fetchProbe,
  sendLogin,
  sendRequest,
  sendRequestAs,
  sendWrongPasswords,
  writeCalibration,
} from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function sendAdminRequest(method: string, path: string, body?: object) {
  return sendRequestAs(controller, 'admin', method, path, body);
}

function addUser(fields: object) {
  return sendAdminRequest('POST', '/users', { ...NEW_USER, ...fields });
}

describe('GET /users', () => {
  test('lists the users without their passwords', async () => {
    const response = await sendAdminRequest('GET', '/users');

    expect(response.body).toEqual([
      { name: 'admin', role: 'admin', locked: false, createdAt: '2027-01-06T16:00:00.000Z' },
      { name: 'operator', role: 'operator', locked: false, createdAt: '2027-01-06T16:00:00.000Z' },
      { name: 'viewer', role: 'viewer', locked: false, createdAt: '2027-01-06T16:00:00.000Z' },
    ]);
  });

  test('reports a locked user', async () => {
    await sendWrongPasswords(controller, 'operator', 5);

    const response = await sendAdminRequest('GET', '/users');

    expect(response.body).toMatchObject([{ locked: false }, { locked: true }, { locked: false }]);
  });

  test('lists userCount users', async () => {
    controller = new StandInController({ userCount: 50 });

    const response = await sendAdminRequest('GET', '/users');

    expect(response.body).toHaveLength(50);
  });
});

describe('POST /users', () => {
  test('answers with the new user', async () => {
    const response = await addUser(NEW_USER);

    expect(response).toEqual({
      status: 201,
      body: {
        name: 'maria',
        role: 'viewer',
        locked: false,
        createdAt: '2027-01-07T12:00:00.000Z',
      },
    });
  });

  test.each(['abc', '𠮷'.repeat(20)])('accepts the name %j', async (name) => {
    const response = await addUser({ name });

    expect(response.status).toBe(201);
  });

  test.each([' secret ', '      ', 'Jo\u0308rg1'])(
    'stores the password %j as typed',
    async (password) => {
      await addUser({ password });

      const response = await sendLogin(controller, 'maria', password);

      expect(response.status).toBe(200);
    },
  );

  test.each([
    { name: '' },
    { name: '𠮷𠮷' },
    { name: 'a'.repeat(21) },
    { name: ' maria' },
    { name: 'maria ' },
    { name: 'ma\nria' },
    { name: 'maria\ud800' },
    { password: '12345' },
    { password: '𠮷𠮷𠮷' },
    { password: undefined },
    { role: 'owner' },
  ])('refuses %j', async (fields) => {
    const response = await addUser(fields);

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });

  test.each([
    ['Jörg', 'JÖRG'],
    ['Jörg', 'Jo\u0308rg'],
    ['Strauß', 'STRAUSS'],
    ['Lab1', 'Ｌａｂ１'],
  ])('treats %s and %s as the same name', async (firstName, secondName) => {
    await addUser({ name: firstName });

    const response = await addUser({ name: secondName });

    expect(response).toMatchObject({ status: 409, body: { code: 'USER_EXISTS' } });
  });
});

describe('PUT /users/{name}', () => {
  test('changes the role', async () => {
    await sendAdminRequest('PUT', '/users/viewer', { role: 'operator' });

    const response = await sendLogin(controller, 'viewer', 'viewer123');

    expect(response.body).toMatchObject({ role: 'operator' });
  });

  test('changes the password', async () => {
    await sendAdminRequest('PUT', '/users/viewer', { password: 'secret' });

    const response = await sendLogin(controller, 'viewer', 'secret');

    expect(response.status).toBe(200);
  });

  test('unlocks a user', async () => {
    await sendWrongPasswords(controller, 'operator', 5);
    await sendAdminRequest('PUT', '/users/operator', { locked: false });

    const response = await sendLogin(controller, 'operator', 'operator123');

    expect(response.status).toBe(200);
  });

  test.each([{ locked: false }, { role: 'operator' }])(
    "keeps the operator's session after %j",
    async (change) => {
      const token = await createToken(controller, 'operator');
      await sendAdminRequest('PUT', '/users/operator', change);

      const response = await sendRequest(controller, 'GET', '/status', { token });

      expect(response.status).toBe(200);
    },
  );

  test.each([{}, { locked: true }, { password: '12345' }, { role: 'admin', locked: false }])(
    'refuses %j',
    async (change) => {
      const response = await sendAdminRequest('PUT', '/users/viewer', change);

      expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
    },
  );
});

test.each(['PUT', 'DELETE'])('%s /users/{name} refuses an unknown name', async (method) => {
  const response = await sendAdminRequest(method, '/users/nobody');

  expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
});

describe.each([
  ['a new role', 'PUT', { role: 'viewer' }],
  ['a new password', 'PUT', { password: 'secret' }],
  ['deletion', 'DELETE', undefined],
])('%s', (_, method, body) => {
  test("revokes the user's sessions", async () => {
    const token = await createToken(controller, 'operator');
    await sendAdminRequest(method, '/users/operator', body);

    const response = await sendRequest(controller, 'GET', '/status', { token });

    expect(response).toMatchObject({ status: 401, body: { code: 'SESSION_REVOKED' } });
  });

  test("keeps other users' sessions", async () => {
    const token = await createToken(controller, 'viewer');
    await sendAdminRequest(method, '/users/operator', body);

    const response = await sendRequest(controller, 'GET', '/status', { token });

    expect(response.status).toBe(200);
  });

  test("cancels the user's calibrations", async () => {
    await writeCalibration(controller, 'level', { status: 'inProgress', ref: 0 });

    await sendAdminRequest(method, '/users/operator', body);

    expect(await fetchProbe(controller, 'level')).toMatchObject({ calibratingUserName: null });
  });
});

describe.each([
  ['demoting', 'PUT', { role: 'operator' }],
  ['deleting', 'DELETE', undefined],
])('%s an admin', (_, method, body) => {
  test('is refused for the last admin', async () => {
    const response = await sendAdminRequest(method, '/users/admin', body);

    expect(response).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
  });

  test('is accepted if another admin exists', async () => {
    await addUser({ role: 'admin' });

    const response = await sendAdminRequest(method, '/users/admin', body);

    expect(response.status).toBe(204);
  });
});

test('a locked admin does not count as the remaining admin', async () => {
  controller.setUserRole('operator', 'admin');
  await sendWrongPasswords(controller, 'operator', 5);

  const response = await sendRequestAs(controller, 'admin', 'DELETE', '/users/admin');

  expect(response).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
});
