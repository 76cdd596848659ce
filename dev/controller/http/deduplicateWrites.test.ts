import { StandInController } from '../StandInController';
import { createToken, sendLogin, sendRequest } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test('repeats the first response to a retry', async () => {
  const firstResponse = await sendLogin(controller, 'admin', 'admin123', 'key-1');

  const retryResponse = await sendLogin(controller, 'admin', 'admin123', 'key-1');

  expect(retryResponse).toEqual(firstResponse);
});

test('repeats the response to a logout although the token is revoked', async () => {
  const options = { token: await createToken(controller, 'viewer'), idempotencyKey: 'key-1' };
  await sendRequest(controller, 'POST', '/logout', options);

  const retryResponse = await sendRequest(controller, 'POST', '/logout', options);

  expect(retryResponse).toEqual({ status: 204, body: null });
});

test('counts a retried wrong password once', async () => {
  await sendLogin(controller, 'admin', 'wrong', 'key-1');
  await sendLogin(controller, 'admin', 'wrong', 'key-1');

  expect(controller.state.users[0]).toMatchObject({ name: 'admin', failedLoginCount: 1 });
});

test('applies concurrent requests with the same key once', async () => {
  await Promise.all([
    sendLogin(controller, 'admin', 'admin123', 'key-1'),
    sendLogin(controller, 'admin', 'admin123', 'key-1'),
  ]);

  expect(controller.state.sessionsByToken.size).toBe(1);
});

test('applies each request that has no key', async () => {
  await sendLogin(controller, 'admin', 'admin123');
  await sendLogin(controller, 'admin', 'admin123');

  expect(controller.state.sessionsByToken.size).toBe(2);
});

test('does not repeat a response to a request with another token', async () => {
  const token = await createToken(controller, 'viewer');
  await sendRequest(controller, 'POST', '/logout', { token, idempotencyKey: 'key-1' });

  const response = await sendRequest(controller, 'POST', '/logout', {
    token: 'other-token',
    idempotencyKey: 'key-1',
  });

  expect(response.status).toBe(401);
});

test('evicts a key after 1,000 newer keys', async () => {
  const firstResponse = await sendLogin(controller, 'admin', 'admin123', 'oldest-key');
  for (let keyIndex = 0; keyIndex < 1000; keyIndex += 1) {
    await sendLogin(controller, 'admin', 'admin123', `key-${keyIndex}`);
  }

  const retryResponse = await sendLogin(controller, 'admin', 'admin123', 'oldest-key');

  expect(retryResponse).not.toEqual(firstResponse);
});
