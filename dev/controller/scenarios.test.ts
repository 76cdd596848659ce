import { serializeAlarm } from './alarms/alarmRecord';
import { createInitialAlarmLog } from './alarms/initialAlarmLog';
import { createInitialEventLog } from './events/initialEventLog';
import { FED_BATCH_PROFILES } from './history/fedBatchProfiles';
import { createRunningControlLoops } from './simulation/initialControlLoops';
import { StandInController } from './StandInController';
import { fetchSeries, sendRequestAs } from './testClient';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const NOW_MS = Date.parse('2027-01-15T12:00:00Z');
const PREVIOUS_MINUTE = { fromMs: NOW_MS - MINUTE_MS, toMs: NOW_MS };

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
});

async function fetchBody(controller: StandInController, path: string): Promise<unknown> {
  const { body } = await sendRequestAs(controller, 'viewer', 'GET', path);
  return body;
}

describe('a fed-batch run', () => {
  test('started runHours ago', async () => {
    const controller = new StandInController({ runHours: 336 });

    expect(await fetchBody(controller, '/status')).toMatchObject({
      run: { state: 'running', startedAt: '2027-01-01T12:00:00.000Z' },
    });
  });

  test('has a sample every 5 s from the boot, 2 h before the run', async () => {
    const controller = new StandInController({ runHours: 1 });
    const bootedAtMs = NOW_MS - 3 * HOUR_MS;
    const range = { fromMs: bootedAtMs - 10_000, toMs: bootedAtMs + 10_000 };

    const series = await fetchSeries(controller, 'pH', range, SECOND_MS);

    expect(series.bucketStartsMs).toEqual([bootedAtMs, bootedAtMs + 5000, bootedAtMs + 10_000]);
  });

  test('scales the profiles to runHours', async () => {
    const controller = new StandInController({ runHours: 100 });
    const feedStartMs = NOW_MS - 58 * HOUR_MS;
    const range = { fromMs: feedStartMs - 5000, toMs: feedStartMs };

    const series = await fetchSeries(controller, 'substrateA', range, SECOND_MS);

    expect(series.lastValues).toEqual([0, 5]);
  });

  test.each([
    { key: 'temp', ageHours: 4.5, expectedValue: 37.7 },
    { key: 'DO', ageHours: 9, expectedValue: 14.2 },
    { key: 'foam', ageHours: 13.5, expectedValue: 1 },
  ] as const)(
    'shows the excursion of the past $key alarm',
    async ({ key, ageHours, expectedValue }) => {
      const controller = new StandInController();
      const raisedAtMs = NOW_MS - ageHours * HOUR_MS;

      const series = await fetchSeries(
        controller,
        key,
        { fromMs: raisedAtMs, toMs: raisedAtMs },
        1,
      );

      expect(series.lastValues[0]).toBeCloseTo(expectedValue, 0);
    },
  );
});

describe('the initial alarm log', () => {
  const FROM_MS = Date.parse('2027-01-07T08:00:00Z');
  const TO_MS = Date.parse('2027-01-07T12:00:00Z');
  const RUN_RANGE = { fromMs: FROM_MS, toMs: TO_MS };

  test('spaces three different alarms evenly', () => {
    const alarmLog = createInitialAlarmLog(RUN_RANGE, 3, 0);

    const alarms = alarmLog.getHistoryPage({}).records.map(serializeAlarm);

    expect(alarms).toMatchObject([
      { parameterKey: 'temp', type: 'overshoot', raisedAt: '2027-01-07T11:00:00.000Z' },
      { parameterKey: 'DO', type: 'low', raisedAt: '2027-01-07T10:00:00.000Z' },
      { parameterKey: 'foam', type: 'high', raisedAt: '2027-01-07T09:00:00.000Z' },
    ]);
  });

  test.each([
    [0, []],
    [2, [2, 3]],
  ])('leaves the newest %d alarms open', (openAlarmCount, expectedIds) => {
    const alarmLog = createInitialAlarmLog(RUN_RANGE, 3, openAlarmCount);

    expect(alarmLog.listOpenAlarms().map(({ id }) => id)).toEqual(expectedIds);
  });

  test('clears the newest of 50,000 alarms no later than toMs', () => {
    const alarmLog = createInitialAlarmLog(RUN_RANGE, 50_000, 0);

    expect(alarmLog.findAlarm(50_000)?.clearedAtMs).toBeLessThanOrEqual(TO_MS);
  });
});

describe('the initial event log', () => {
  test('omits the note in a run of less than 2 h', () => {
    const eventLog = createInitialEventLog({ fromMs: 0, toMs: HOUR_MS });

    expect(eventLog.getPage({}, 'viewer').records.map(({ type }) => type)).toEqual([
      'change',
      'change',
    ]);
  });

  test('sorts the note before a later feed start', () => {
    const eventLog = createInitialEventLog({ fromMs: 0, toMs: 3 * HOUR_MS });

    expect(eventLog.getPage({}, 'viewer').records.map(({ type }) => type)).toEqual([
      'change',
      'note',
      'change',
    ]);
  });

  test('spaces eventCount notes evenly', () => {
    const eventLog = createInitialEventLog({ fromMs: 1000, toMs: 4000 }, 2);

    expect(eventLog.getPage({}, 'viewer').records).toMatchObject([
      { createdAtMs: 3000, text: 'Sample 2' },
      { createdAtMs: 2000, text: 'Sample 1' },
    ]);
  });
});

describe('the fed-batch profile of', () => {
  test.each(Object.values(createRunningControlLoops()))(
    '$key ends at the initial value of its control loop',
    ({ key, processValue }) => {
      expect(FED_BATCH_PROFILES[key](1)).toBeCloseTo(processValue);
    },
  );

  test('DO falls to its setpoint and spikes at the end of the batch phase', () => {
    expect([0, 0.15, 0.3, 0.41, 0.5].map(FED_BATCH_PROFILES.DO)).toEqual([100, 82.5, 30, 85, 30]);
  });
});

describe('with runHours 0', () => {
  test('no run was ever started', async () => {
    const controller = new StandInController({ runHours: 0 });

    expect(await fetchBody(controller, '/status')).toMatchObject({
      run: { state: 'idle', startedAt: null, endedAt: null },
    });
  });

  test('every control loop is off', () => {
    const controller = new StandInController({ runHours: 0 });

    const modes = Object.values(controller.state.controlLoops).map(({ mode }) => mode);
    expect(new Set(modes)).toEqual(new Set(['off']));
  });

  test('there are no past alarms', async () => {
    const controller = new StandInController({ runHours: 0 });

    expect(await fetchBody(controller, '/alarms/history')).toMatchObject({ alarms: [] });
  });

  test('there are no events', async () => {
    const controller = new StandInController({ runHours: 0 });

    expect(await fetchBody(controller, '/events')).toMatchObject({ events: [] });
  });

  test('the history holds idle values', async () => {
    const controller = new StandInController({ runHours: 0 });

    const series = await fetchSeries(controller, 'temp', PREVIOUS_MINUTE, MINUTE_MS);

    expect(series.maxValues).toEqual([expect.closeTo(25, 0), expect.closeTo(25, 0)]);
  });
});

describe('a replay', () => {
  let controller: StandInController;

  beforeEach(() => {
    controller = new StandInController({
      replayRows: [
        { timeMs: 0, key: 'pH', value: 4.324 },
        { timeMs: 0, key: 'pH', value: 10.738 },
        { timeMs: 10_000, key: 'DO', value: null },
        { timeMs: 20_000, key: 'DO', value: null },
        { timeMs: 30_000, key: 'DO', value: 90 },
        { timeMs: 40_000, key: 'DO', value: 80 },
      ],
    });
  });

  test('is shifted to end at the current time', async () => {
    const series = await fetchSeries(controller, 'DO', PREVIOUS_MINUTE, SECOND_MS);

    expect(series).toMatchObject({
      bucketStartsMs: [NOW_MS - 10_000, NOW_MS],
      maxValues: [90, 80],
    });
  });

  test('starts the run at its first row', async () => {
    expect(await fetchBody(controller, '/status')).toMatchObject({
      run: { state: 'running', startedAt: '2027-01-15T11:59:20.000Z' },
    });
  });

  test('reports consecutive empty values as one gap', async () => {
    const series = await fetchSeries(controller, 'DO', PREVIOUS_MINUTE, SECOND_MS);

    expect(series.gaps).toEqual([{ fromMs: NOW_MS - 30_000, toMs: NOW_MS - 10_000 }]);
  });

  test('keeps both extremes of a repeated timestamp', async () => {
    const range = { fromMs: NOW_MS - 40_000, toMs: NOW_MS - 40_000 };

    const series = await fetchSeries(controller, 'pH', range, SECOND_MS);

    expect(series).toMatchObject({ minValues: [4.324], maxValues: [10.738] });
  });

  test('has no events', async () => {
    expect(await fetchBody(controller, '/events')).toMatchObject({ events: [] });
  });

  test('has no past alarms', async () => {
    expect(await fetchBody(controller, '/alarms/history')).toMatchObject({ alarms: [] });
  });
});
