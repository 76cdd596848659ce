import { StandInController } from '../StandInController';

test.each([
  ['an empty body', ''],
  ['truncated JSON', '{"user":'],
  ['null', 'null'],
  ['an array', '[]'],
  ['a missing field', '{"user":"admin"}'],
  ['a number for a string', '{"user":"admin","password":123456}'],
  ['an unknown field', '{"user":"admin","password":"admin123","role":"admin"}'],
])('refuses %s', async (_description, body) => {
  const controller = new StandInController();

  const response = await controller.fetch('http://localhost/login', { method: 'POST', body });

  expect(await response.json()).toMatchObject({ code: 'INVALID_REQUEST' });
});
