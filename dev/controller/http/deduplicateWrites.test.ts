import { StandInController } from '../StandInController';
import { createToken, fetchEvents, sendLogin, sendRequest } from '../testClient';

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

describe('a note that is repeated with a new token', () => {
  async function sendNote(token: string) {
    const options = { token, idempotencyKey: 'key-1', body: { text: 'Sample 4' } };
    await sendRequest(controller, 'POST', '/events', options);
  }

  async function countNotes() {
    const events = await fetchEvents(controller);
    return events.filter(({ text }) => text === 'Sample 4').length;
  }

  test.each([
    [3_599_999, 1],
    [3_600_000, 2],
  ])('after a reboot and %d ms is recorded %d time(s)', async (elapsedMs, expectedCount) => {
    await sendNote(await createToken(controller, 'operator'));
    controller.reboot();
    jest.advanceTimersByTime(elapsedMs);

    await sendNote(await createToken(controller, 'operator'));

    expect(await countNotes()).toBe(expectedCount);
  });

  test('is recorded again for another user', async () => {
    await sendNote(await createToken(controller, 'operator'));

    await sendNote(await createToken(controller, 'admin'));

    expect(await countNotes()).toBe(2);
  });

  test('is recorded if the first token had expired', async () => {
    const expiredToken = await createToken(controller, 'operator');
    controller.expireSessions();
    await sendNote(expiredToken);

    await sendNote(await createToken(controller, 'operator'));

    expect(await countNotes()).toBe(1);
  });
});
