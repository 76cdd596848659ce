import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import { StandInController } from '../StandInController';
import { sendRequestAs } from '../testClient';

const TEMPERATURE_LIMIT: AlarmLimit = {
  parameterKey: 'temp',
  low: 29,
  high: 31,
  lowEnabled: true,
  highEnabled: false,
  overshootBand: 0,
};

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function fetchAlarmLimits() {
  const { body } = await sendRequestAs(controller, 'viewer', 'GET', '/alarm-limits');
  return body;
}

async function writeAlarmLimit(key: string, body: unknown) {
  return sendRequestAs(controller, 'operator', 'PUT', `/alarm-limits/${key}`, body);
}

test('GET /alarm-limits lists the limits of all nine parameters', async () => {
  expect(await fetchAlarmLimits()).toHaveLength(9);
});

describe('PUT /alarm-limits/{key}', () => {
  test('returns the written limits', async () => {
    const response = await writeAlarmLimit('temp', TEMPERATURE_LIMIT);

    expect(response).toEqual({ status: 200, body: TEMPERATURE_LIMIT });
  });

  test('applies the limits without a write delay', async () => {
    await writeAlarmLimit('temp', TEMPERATURE_LIMIT);

    expect(await fetchAlarmLimits()).toContainEqual(TEMPERATURE_LIMIT);
  });

  test.each([
    [{ low: 31 }, 'low must be less than high, got low 31 and high 31'],
    [{ low: 32 }, 'low must be less than high, got low 32 and high 31'],
    [{ overshootBand: -0.1 }, 'overshootBand must be greater than or equal to 0'],
    [{ parameterKey: 'pH' }, 'parameterKey must be one of the following values: temp'],
    [{ lowEnabled: undefined }, 'lowEnabled is a required field'],
  ])('refuses %p', async (invalidFields, message) => {
    const body = { ...TEMPERATURE_LIMIT, ...invalidFields };

    const response = await writeAlarmLimit('temp', body);

    expect(response).toEqual({ status: 400, body: { code: 'INVALID_REQUEST', message } });
  });

  test('refuses an unknown key', async () => {
    const response = await writeAlarmLimit('pressure', TEMPERATURE_LIMIT);

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});
