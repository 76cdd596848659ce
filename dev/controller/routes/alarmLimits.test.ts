import type { AlarmLimit } from '../../../src/domain/alarmLimit';
import { StandInController } from '../StandInController';
import { createToken, sendRequest } from '../testClient';

const TEMPERATURE_LIMIT: AlarmLimit = {
  parameterKey: 'temp',
  low: 29,
  high: 31,
  lowEnabled: true,
  highEnabled: false,
  overshootBand: 0,
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

async function fetchAlarmLimits(controller: StandInController) {
  const token = await createToken(controller, 'viewer');
  const { body } = await sendRequest(controller, 'GET', '/alarm-limits', { token });
  return body;
}

async function writeAlarmLimit(controller: StandInController, key: string, body: unknown) {
  const token = await createToken(controller, 'operator');
  return sendRequest(controller, 'PUT', `/alarm-limits/${key}`, { token, body });
}

describe('GET /alarm-limits', () => {
  test.each([
    ['temp', 36, 38, true, true, 0.5],
    ['stirrer', 200, 1200, true, false, 0],
    ['pH', 6, 8, true, true, 0.2],
    ['DO', 15, 100, true, false, 0],
    ['gasFlow', 1, 4, true, false, 0],
    ['foam', 0, 1, false, true, 0],
    ['substrateA', 0, 100, false, false, 0],
    ['substrateB', 0, 100, false, false, 0],
    ['level', 0, 1, false, true, 0],
  ])(
    'lists the initial limits of %s',
    async (parameterKey, low, high, lowEnabled, highEnabled, overshootBand) => {
      const controller = new StandInController();

      const alarmLimits = await fetchAlarmLimits(controller);

      expect(alarmLimits).toContainEqual({
        parameterKey,
        low,
        high,
        lowEnabled,
        highEnabled,
        overshootBand,
      });
    },
  );
});

describe('PUT /alarm-limits/{key}', () => {
  test('returns the written limits', async () => {
    const controller = new StandInController();

    const response = await writeAlarmLimit(controller, 'temp', TEMPERATURE_LIMIT);

    expect(response).toEqual({ status: 200, body: TEMPERATURE_LIMIT });
  });

  test('applies the limits without a write delay', async () => {
    const controller = new StandInController();

    await writeAlarmLimit(controller, 'temp', TEMPERATURE_LIMIT);

    expect(await fetchAlarmLimits(controller)).toContainEqual(TEMPERATURE_LIMIT);
  });

  test.each([
    [{ low: 31 }, 'low must be less than high, got low 31 and high 31'],
    [{ low: 32 }, 'low must be less than high, got low 32 and high 31'],
    [{ overshootBand: -0.1 }, 'overshootBand must be greater than or equal to 0'],
    [{ parameterKey: 'pH' }, 'parameterKey must be one of the following values: temp'],
    [{ lowEnabled: undefined }, 'lowEnabled is a required field'],
  ])('refuses %p', async (invalidFields, message) => {
    const controller = new StandInController();
    const body = { ...TEMPERATURE_LIMIT, ...invalidFields };

    const response = await writeAlarmLimit(controller, 'temp', body);

    expect(response).toEqual({ status: 400, body: { code: 'INVALID_REQUEST', message } });
  });

  test('refuses an unknown key', async () => {
    const controller = new StandInController();

    const response = await writeAlarmLimit(controller, 'pressure', TEMPERATURE_LIMIT);

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});
