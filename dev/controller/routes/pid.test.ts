import { StandInController } from '../StandInController';
import { PID_SETTINGS } from '../testBodies';
import { sendRequestAs } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test.each(['temp', 'stirrer', 'pH', 'DO', 'gasFlow'])(
  '%s has the default settings',
  async (key) => {
    const response = await sendRequestAs(controller, 'operator', 'GET', `/pid/${key}`);

    expect(response.body).toEqual({ parameterKey: key, p: 25, i: 600, d: 0, deadband: 0 });
  },
);

test.each(['foam', 'level', 'substrateA', 'substrateB'])('%s has no settings', async (key) => {
  const response = await sendRequestAs(controller, 'operator', 'GET', `/pid/${key}`);

  expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
});

test('answers a write with the settings', async () => {
  const response = await sendRequestAs(controller, 'admin', 'PUT', '/pid/pH', PID_SETTINGS);

  expect(response).toEqual({ status: 200, body: PID_SETTINGS });
});

test('stores written settings', async () => {
  await sendRequestAs(controller, 'admin', 'PUT', '/pid/pH', PID_SETTINGS);

  const response = await sendRequestAs(controller, 'operator', 'GET', '/pid/pH');

  expect(response.body).toEqual(PID_SETTINGS);
});

test.each([
  { p: 0 },
  { i: -1 },
  { d: -1 },
  { deadband: -1 },
  { p: undefined },
  { parameterKey: 'DO' },
])('refuses %p', async (fields) => {
  const body = { ...PID_SETTINGS, ...fields };

  const response = await sendRequestAs(controller, 'admin', 'PUT', '/pid/pH', body);

  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
});
