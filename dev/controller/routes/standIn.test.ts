import { StandInController } from '../StandInController';
import { createToken, sendRequest } from '../testClient';

test.each([42, null])('PUT /stand-in/values/{key} holds the value %p', async (value) => {
  const controller = new StandInController();

  await sendRequest(controller, 'PUT', '/stand-in/values/temp', { body: { value } });

  expect(controller.getParameter('temp').value).toBe(value);
});

test('DELETE /stand-in/values/{key} releases the value', async () => {
  const controller = new StandInController();
  controller.holdValue('foam', 1);

  await sendRequest(controller, 'DELETE', '/stand-in/values/foam');

  expect(controller.getParameter('foam').value).toBe(0);
});

test('PUT /stand-in/connection sets the connection mode', async () => {
  const controller = new StandInController();

  await sendRequest(controller, 'PUT', '/stand-in/connection', { body: { mode: 'dropped' } });

  expect(controller.state.connectionMode).toBe('dropped');
});

test('POST /stand-in/reboot ends all sessions', async () => {
  const controller = new StandInController();
  const token = await createToken(controller, 'admin');

  await sendRequest(controller, 'POST', '/stand-in/reboot');

  const response = await sendRequest(controller, 'GET', '/status', { token });
  expect(response).toMatchObject({ status: 401, body: { code: 'UNKNOWN_TOKEN' } });
});

test.each([
  ['/stand-in/values/temp', {}],
  ['/stand-in/connection', { mode: 'slow' }],
])('PUT %s refuses %j', async (path, body) => {
  const controller = new StandInController();

  const response = await sendRequest(controller, 'PUT', path, { body });

  expect(response.status).toBe(400);
});
