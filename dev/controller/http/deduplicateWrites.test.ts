import type { ControllerEvent } from '../../../src/domain/run/event';
import { StandInController } from '../StandInController';
import { createToken, fetchBody, sendLogin, sendRequest } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function sendNote(token: string) {
  const options = { token, idempotencyKey: 'key-1', body: { text: 'Sample 4' } };
  await sendRequest(controller, 'POST', '/events', options);
}

async function countNotes() {
  const { events } = await fetchBody<{ events: ControllerEvent[] }>(controller, '/events');
  return events.filter(({ text }) => text === 'Sample 4').length;
}

test('a repeated login gets the first response', async () => {
  const firstResponse = await sendLogin(controller, 'admin', 'admin123', 'key-1');

  const retryResponse = await sendLogin(controller, 'admin', 'admin123', 'key-1');

  expect(retryResponse).toEqual(firstResponse);
});

test('a repeated logout succeeds although its token is revoked', async () => {
  const options = { token: await createToken(controller, 'viewer'), idempotencyKey: 'key-1' };
  await sendRequest(controller, 'POST', '/logout', options);

  const retryResponse = await sendRequest(controller, 'POST', '/logout', options);

  expect(retryResponse.status).toBe(204);
});

test('concurrent writes with one key are executed once', async () => {
  const token = await createToken(controller, 'operator');

  await Promise.all([sendNote(token), sendNote(token)]);

  expect(await countNotes()).toBe(1);
});

test.each([
  [3_599_999, 1],
  [3_600_000, 2],
])(
  'a note that is repeated %d ms after a reboot has %d event(s)',
  async (elapsedMs, expectedCount) => {
    await sendNote(await createToken(controller, 'operator'));
    controller.reboot();
    jest.advanceTimersByTime(elapsedMs);

    await sendNote(await createToken(controller, 'operator'));

    expect(await countNotes()).toBe(expectedCount);
  },
);

test("a write with another user's key is executed", async () => {
  await sendNote(await createToken(controller, 'operator'));

  await sendNote(await createToken(controller, 'admin'));

  expect(await countNotes()).toBe(2);
});

test('a write that was refused for its token is executed after a new login', async () => {
  const expiredToken = await createToken(controller, 'operator');
  controller.expireSessions();
  await sendNote(expiredToken);

  await sendNote(await createToken(controller, 'operator'));

  expect(await countNotes()).toBe(1);
});
