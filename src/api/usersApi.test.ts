import { createToken } from '../../dev/controller/testClient';
import { CONTROLLER_ADDRESS, createTestEnvironment } from '../../test/createTestEnvironment';
import type { ApiClient } from './ApiClient';
import { HttpClient } from './HttpClient';
import { postLogin } from './sessionApi';
import { deleteUser, fetchUsers, postUser, putUserChange } from './usersApi';

describe.each(['Jörg M.', 'a/b?c', '李小龙', '100%', '../x#'])('the user %s', (name) => {
  async function createUser() {
    const environment = createTestEnvironment();
    const httpClient = new HttpClient(CONTROLLER_ADDRESS, environment);
    const token = await createToken(environment.controller, 'admin');
    const client: ApiClient = {
      sendRequest: (request) => httpClient.sendRequest(request, { token }),
    };
    await postUser(client, { name, role: 'viewer', password: 'secret1' });
    return client;
  }

  test('can sign in', async () => {
    expect(await postLogin(await createUser(), name, 'secret1')).toMatchObject({ role: 'viewer' });
  });

  test('can be changed', async () => {
    const client = await createUser();

    await putUserChange(client, name, { role: 'operator' });

    expect(await fetchUsers(client)).toContainEqual(
      expect.objectContaining({ name, role: 'operator' }),
    );
  });

  test('can be deleted', async () => {
    const client = await createUser();

    await deleteUser(client, name);

    expect(await fetchUsers(client)).toHaveLength(3);
  });
});
