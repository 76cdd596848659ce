import type { AlarmChanges } from '../../../src/domain/alarms/alarm';
import type { Role } from '../../../src/domain/users/role';
import { StandInController } from '../StandInController';
import { fetchOpenAlarms, sendRequestAs } from '../testClient';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

async function fetchAsViewer(controller: StandInController, path: string) {
  return sendRequestAs(controller, 'viewer', 'GET', path);
}

async function fetchAlarmIds(controller: StandInController, path: string) {
  const { body } = await fetchAsViewer(controller, path);
  return (body as AlarmChanges).alarms.map(({ id }) => id);
}

async function acknowledgeAlarm(controller: StandInController, id: string, role: Role) {
  return sendRequestAs(controller, role, 'POST', `/alarms/${id}/ack`);
}

/** Returns a controller at revision 1, whose only alarm is an active DO low with the id "1". */
function createControllerWithAlarm() {
  const controller = new StandInController({ pastAlarmCount: 0 });
  controller.holdValue('DO', 10);
  return controller;
}

describe('GET /alarms', () => {
  test('lists an active alarm with the revision', async () => {
    const controller = createControllerWithAlarm();

    const response = await fetchAsViewer(controller, '/alarms');

    expect(response.body).toEqual({
      alarms: [
        {
          id: '1',
          parameterKey: 'DO',
          type: 'low',
          value: 10,
          limit: 15,
          raisedAt: '2027-01-07T12:00:00.000Z',
          clearedAt: null,
          acknowledgedBy: null,
          acknowledgedAt: null,
        },
      ],
      revision: 1,
    });
  });

  test('lists an alarm that is cleared but not acknowledged', async () => {
    const controller = createControllerWithAlarm();

    controller.releaseValue('DO');

    expect(await fetchAlarmIds(controller, '/alarms')).toEqual(['1']);
  });

  test('lists an alarm that is acknowledged but not cleared', async () => {
    const controller = createControllerWithAlarm();

    controller.acknowledgeAlarms('admin');

    expect(await fetchAlarmIds(controller, '/alarms')).toEqual(['1']);
  });

  test('omits an alarm that is cleared and acknowledged', async () => {
    const controller = createControllerWithAlarm();

    controller.releaseValue('DO');
    controller.acknowledgeAlarms('admin');

    expect(await fetchAlarmIds(controller, '/alarms')).toEqual([]);
  });

  test('keeps the alarms and the revision across a reboot', async () => {
    const controller = createControllerWithAlarm();

    controller.reboot();
    const response = await fetchAsViewer(controller, '/alarms');

    expect(response.body).toMatchObject({ alarms: [{ id: '1', clearedAt: null }], revision: 1 });
  });
});

describe('GET /alarms?since', () => {
  test('omits an open alarm that has not changed', async () => {
    const controller = createControllerWithAlarm();

    const response = await fetchAsViewer(controller, '/alarms?since=1');

    expect(response.body).toEqual({ alarms: [], revision: 1 });
  });

  test('lists an alarm raised after the revision', async () => {
    const controller = createControllerWithAlarm();

    controller.holdValue('pH', null);

    expect(await fetchAlarmIds(controller, '/alarms?since=1')).toEqual(['2']);
  });

  test('lists an alarm cleared after the revision', async () => {
    const controller = createControllerWithAlarm();

    controller.releaseValue('DO');

    expect(await fetchAlarmIds(controller, '/alarms?since=1')).toEqual(['1']);
  });

  test('lists an alarm acknowledged after the revision', async () => {
    const controller = createControllerWithAlarm();

    controller.acknowledgeAlarms('admin');

    expect(await fetchAlarmIds(controller, '/alarms?since=1')).toEqual(['1']);
  });

  test('lists an alarm with several changes once, in its current state', async () => {
    const controller = createControllerWithAlarm();
    controller.releaseValue('DO');
    controller.acknowledgeAlarms('admin');

    const response = await fetchAsViewer(controller, '/alarms?since=0');

    expect(response.body).toMatchObject({
      alarms: [{ clearedAt: '2027-01-07T12:00:00.000Z', acknowledgedBy: 'admin' }],
      revision: 3,
    });
  });

  test.each(['', '-1', '1.5', 'null'])('refuses the revision "%s"', async (since) => {
    const controller = new StandInController();

    const response = await fetchAsViewer(controller, `/alarms?since=${since}`);

    expect(response.body).toEqual({
      code: 'INVALID_REQUEST',
      message: `since must be a non-negative integer, got "${since}"`,
    });
  });
});

describe('GET /alarms/history', () => {
  test('lists open and past alarms, newest first', async () => {
    const controller = new StandInController();

    controller.holdValue('DO', 10);

    expect(await fetchAlarmIds(controller, '/alarms/history')).toEqual(['4', '3', '2', '1']);
  });

  test.each([
    [100, false],
    [101, true],
  ])('with %d alarms, hasMore is %s', async (pastAlarmCount, hasMore) => {
    const controller = new StandInController({ pastAlarmCount });

    const response = await fetchAsViewer(controller, '/alarms/history');

    expect(response.body).toMatchObject({ hasMore });
  });

  test('hasMore ignores older alarms that do not match the filter', async () => {
    // Every fourth past alarm is an overshoot.
    const controller = new StandInController({ pastAlarmCount: 400 });

    const response = await fetchAsViewer(controller, '/alarms/history?type=overshoot');

    expect(response.body).toMatchObject({ hasMore: false });
  });

  // The past alarms: 3 is temp overshoot at 07:30, 2 is DO low at 03:00, 1 is foam high at 22:30.
  test.each([
    ['parameterKey=DO', ['2']],
    ['type=high', ['1']],
    ['parameterKey=DO&type=high', []],
    ['from=2027-01-07T03:00:00.000Z', ['3', '2']],
    ['from=2027-01-07T03:00:00.001Z', ['3']],
    ['to=2027-01-07T03:00:00.000Z', ['2', '1']],
    ['to=2027-01-07T02:59:59.999Z', ['1']],
    ['beforeId=3', ['2', '1']],
    ['beforeId=1', []],
  ])('%s selects the ids %j', async (query, expectedIds) => {
    const controller = new StandInController();

    expect(await fetchAlarmIds(controller, `/alarms/history?${query}`)).toEqual(expectedIds);
  });

  test.each([
    'parameterKey=pressure',
    'parameterKey=',
    'type=none',
    'from=',
    'from=1800000000000',
    'to=2027-13-07T03:00:00Z',
    'beforeId=undefined',
    'page=2',
  ])('refuses %s', async (query) => {
    const controller = new StandInController();

    const response = await fetchAsViewer(controller, `/alarms/history?${query}`);

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });
});

describe('POST /alarms/{id}/ack', () => {
  test('returns the alarm with the user and the time', async () => {
    const controller = createControllerWithAlarm();
    jest.advanceTimersByTime(5000);

    const response = await acknowledgeAlarm(controller, '1', 'operator');

    expect(response).toMatchObject({
      status: 200,
      body: { id: '1', acknowledgedBy: 'operator', acknowledgedAt: '2027-01-07T12:00:05.000Z' },
    });
  });

  test('leaves other alarms unacknowledged', async () => {
    const controller = createControllerWithAlarm();
    controller.holdValue('pH', null);

    await acknowledgeAlarm(controller, '2', 'operator');

    expect(await fetchOpenAlarms(controller)).toMatchObject([
      { id: '1', acknowledgedBy: null },
      { id: '2', acknowledgedBy: 'operator' },
    ]);
  });

  test('keeps the first acknowledgement', async () => {
    const controller = createControllerWithAlarm();
    await acknowledgeAlarm(controller, '1', 'operator');
    jest.advanceTimersByTime(5000);

    const response = await acknowledgeAlarm(controller, '1', 'admin');

    expect(response).toMatchObject({
      status: 200,
      body: { acknowledgedBy: 'operator', acknowledgedAt: '2027-01-07T12:00:00.000Z' },
    });
  });

  test.each(['0', '2', 'length'])('refuses the unknown id "%s"', async (id) => {
    const controller = createControllerWithAlarm();

    const response = await acknowledgeAlarm(controller, id, 'operator');

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});

test('includeEarlier acknowledges the earlier alarms of the same parameter and type', async () => {
  controller = new StandInController({ pastAlarmCount: 9, openAlarmCount: 9 });

  await sendRequestAs(controller, 'operator', 'POST', '/alarms/5/ack', { includeEarlier: true });

  const openAlarms = await fetchOpenAlarms(controller);
  expect(openAlarms.map(({ id }) => id)).toEqual(['2', '3', '4', '6', '7', '8', '9']);
});
