import type { AlarmChanges } from '../../../src/domain/alarms/alarm';
import type { Role } from '../../../src/domain/users/role';
import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequestAs } from '../testClient';
import { MINUTE_MS } from '../time';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function fetchAlarmIds(path: string) {
  return (await fetchBody<AlarmChanges>(controller, path)).alarms.map(({ id }) => id);
}

function acknowledgeAlarm(id: string, role: Role = 'operator', body?: object) {
  return sendRequestAs(controller, role, 'POST', `/alarms/${id}/ack`, body);
}

describe('with four past alarms and an active one', () => {
  beforeEach(() => controller.holdValue('DO', 10));

  test('GET /alarms lists an alarm that is only cleared', async () => {
    controller.releaseValue('DO');

    expect(await fetchAlarmIds('/alarms')).toEqual(['4']);
  });

  test('GET /alarms lists an alarm that is only acknowledged', async () => {
    await acknowledgeAlarm('4');

    expect(await fetchAlarmIds('/alarms')).toEqual(['4']);
  });

  test('GET /alarms omits an alarm that is cleared and acknowledged', async () => {
    controller.releaseValue('DO');
    await acknowledgeAlarm('4');

    expect(await fetchAlarmIds('/alarms')).toEqual([]);
  });

  test('since omits an unchanged alarm', async () => {
    const { revision } = await fetchBody<AlarmChanges>(controller, '/alarms');

    expect(await fetchAlarmIds(`/alarms?since=${revision}`)).toEqual([]);
  });

  test('since lists an alarm with several changes once', async () => {
    const { revision } = await fetchBody<AlarmChanges>(controller, '/alarms');

    controller.releaseValue('DO');
    await acknowledgeAlarm('4');

    expect(await fetchAlarmIds(`/alarms?since=${revision}`)).toEqual(['4']);
  });

  test('a reboot preserves the alarms and the revision', async () => {
    const expectedBody = await fetchBody(controller, '/alarms');

    controller.reboot();

    expect(await fetchBody(controller, '/alarms')).toEqual(expectedBody);
  });

  test('the first acknowledgement is preserved', async () => {
    await acknowledgeAlarm('4');
    jest.advanceTimersByTime(MINUTE_MS);

    const response = await acknowledgeAlarm('4', 'admin');

    expect(response.body).toMatchObject({
      acknowledgedBy: 'operator',
      acknowledgedAt: '2027-01-07T12:00:00.000Z',
    });
  });

  test.each([
    ['beforeId=4', ['3', '2', '1', '0']],
    ['parameterKey=DO', ['4', '2']],
    ['type=overshoot', ['3']],
    ['from=2027-01-07T03:00:00Z&to=2027-01-07T07:30:00Z', ['3', '2']],
  ])('the history for %s is %j', async (query, expectedIds) => {
    expect(await fetchAlarmIds(`/alarms/history?${query}`)).toEqual(expectedIds);
  });
});

test.each([
  [100, false],
  [101, true],
])('a history of %d alarms reports hasMore as %p', async (alarmCount, hasMore) => {
  // The earlier run has one alarm.
  controller = new StandInController({ pastAlarmCount: alarmCount - 1 });

  expect(await fetchBody(controller, '/alarms/history')).toMatchObject({ hasMore });
});

test.each(['beforeId=', 'type=leak', 'to=2027-13-01T00:00:00Z'])(
  'the history refuses %s',
  async (query) => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', `/alarms/history?${query}`);

    expect(response.status).toBe(400);
  },
);

describe('includeEarlier, with the temperature overshoots 1, 5 and 9', () => {
  beforeEach(() => {
    controller = new StandInController({ pastAlarmCount: 9, openAlarmCount: 9, pastEventCount: 0 });
  });

  test('acknowledges the earlier ones even if the alarm is acknowledged', async () => {
    await acknowledgeAlarm('5');

    await acknowledgeAlarm('5', 'operator', { includeEarlier: true });

    expect(await fetchAlarmIds('/alarms')).toEqual(['2', '3', '4', '6', '7', '8', '9']);
  });

  test('has one event', async () => {
    await acknowledgeAlarm('9', 'operator', { includeEarlier: true });

    expect(await fetchBody(controller, '/events')).toMatchObject({
      events: [{ text: '3 Temperature overshoot alarms acknowledged' }],
    });
  });
});

describe('PUT /alarm-limits/{key}', () => {
  function writeDoLimits(low: number, high: number) {
    const limit = { parameterKey: 'DO', lowEnabled: true, highEnabled: false, overshootBand: 0 };
    return sendRequestAs(controller, 'admin', 'PUT', '/alarm-limits/DO', { ...limit, low, high });
  }

  test('takes effect immediately', async () => {
    await writeDoLimits(40, 100);

    expect(await fetchParameter(controller, 'DO')).toMatchObject({ alarmState: 'low' });
  });

  test('refuses a low limit that is not below the high limit', async () => {
    expect(await writeDoLimits(40, 40)).toMatchObject({ status: 400 });
  });
});
