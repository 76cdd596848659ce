import { StandInController } from '../StandInController';
import { fetchBody, sendLogin, sendRequestAs, sendWrongPasswords } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function addUser(fields: object) {
  const body = { name: 'maria', role: 'viewer', password: 'secret', ...fields };
  return sendRequestAs(controller, 'admin', 'POST', '/users', body);
}

test('a new user is listed without a password', async () => {
  await addUser({});

  expect(await fetchBody(controller, '/users')).toContainEqual({
    name: 'maria',
    role: 'viewer',
    locked: false,
    createdAt: '2027-01-07T12:00:00.000Z',
  });
});

test.each([{ name: 'ab' }, { name: 'maria ' }, { name: 'a\tb' }, { password: '12345' }])(
  'a new user with %j is refused',
  async (fields) => {
    expect(await addUser(fields)).toMatchObject({ status: 400 });
  },
);

test('names that differ only in case are the same', async () => {
  await addUser({ name: 'Strauß' });

  expect(await addUser({ name: 'STRAUSS' })).toMatchObject({ body: { code: 'USER_EXISTS' } });
});

test('a new role applies from the next login', async () => {
  await sendRequestAs(controller, 'admin', 'PUT', '/users/viewer', { role: 'admin' });

  const response = await sendLogin(controller, 'viewer', 'viewer123');

  expect(response.body).toMatchObject({ role: 'admin' });
});

test.each([
  [{ locked: false }, 200],
  [{ password: 'viewer123' }, 423],
])("after %j, a locked user's login gets %d", async (change, status) => {
  await sendWrongPasswords(controller, 'viewer', 5);

  await sendRequestAs(controller, 'admin', 'PUT', '/users/viewer', change);

  expect(await sendLogin(controller, 'viewer', 'viewer123')).toMatchObject({ status });
});

describe.each([
  ['DELETE', undefined],
  ['PUT', { role: 'viewer' }],
])('%s %j on an admin', (method, body) => {
  beforeEach(() => controller.setUserRole('operator', 'admin'));

  test('is accepted if there is another admin', async () => {
    const response = await sendRequestAs(controller, 'admin', method, '/users/admin', body);

    expect(response.status).toBe(204);
  });

  test.each([
    ['demoted', () => controller.setUserRole('operator', 'viewer')],
    ['locked', () => sendWrongPasswords(controller, 'operator', 5)],
  ])('is refused if the other admin is %s', async (_description, disableOtherAdmin) => {
    await disableOtherAdmin();

    const response = await sendRequestAs(controller, 'admin', method, '/users/admin', body);

    expect(response).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
  });
});
