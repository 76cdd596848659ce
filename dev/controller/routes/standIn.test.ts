import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequest } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

test.each([42, null])('PUT /stand-in/values/{key} holds the value %p', async (value) => {
  await sendRequest(controller, 'PUT', '/stand-in/values/temp', { body: { value } });

  expect(await fetchParameter(controller, 'temp')).toMatchObject({ value });
});

test('PUT /stand-in/raw-readings/{key} holds the raw reading', async () => {
  await sendRequest(controller, 'PUT', '/stand-in/raw-readings/pH', { body: { raw: 141.5 } });

  expect(await fetchBody(controller, '/calibration/pH')).toMatchObject({ reading: { raw: 141.5 } });
});

test('DELETE /stand-in/values/{key} releases the value and the raw reading', async () => {
  controller.holdValue('level', 1);
  controller.holdRawReading('level', 1);

  await sendRequest(controller, 'DELETE', '/stand-in/values/level');

  expect(await fetchBody(controller, '/calibration/level')).toMatchObject({ reading: { raw: 0 } });
});
