import { StandInController } from '../StandInController';
import { fetchBody, sendRequestAs } from '../testClient';
import { HOUR_MS, SECOND_MS } from '../time';

const FEED_PROFILE = { pumpKey: 'substrateA', steps: [{ atMinute: 0, ratePercent: 5 }] };

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeAsOperator(path: string, body: object) {
  return sendRequestAs(controller, 'operator', 'PUT', path, body);
}

function startNextRun(options: object = {}) {
  controller.endRun();
  return writeAsOperator('/run', { state: 'running', ...options });
}

test('a run has a default name and start volume', async () => {
  const { body } = await startNextRun();

  expect(body).toMatchObject({ id: '3', name: 'Run 3', startVolumeMl: 1500, sampledVolumeMl: 0 });
});

test('a run has the written name and start volume', async () => {
  const { body } = await startNextRun({ name: 'GFP', startVolumeMl: 2000 });

  expect(body).toMatchObject({ name: 'GFP', startVolumeMl: 2000 });
});

test.each([
  ['a name of 60 code points', 200, { name: '🧪'.repeat(60) }],
  ['a name of 61 code points', 400, { name: 'a'.repeat(61) }],
  ['a blank name', 400, { name: ' ' }],
  ['a volume of 0', 400, { startVolumeMl: 0 }],
  ["a volume above the vessel's", 400, { startVolumeMl: 2001 }],
])('a start with %s gets %d', async (_description, expectedStatus, options) => {
  expect(await startNextRun(options)).toMatchObject({ status: expectedStatus });
});

test('before the first run, the status has no id, name or volumes', async () => {
  controller = new StandInController({ runHours: 0 });

  const { run } = await fetchBody<{ run: object }>(controller, '/status');

  expect(run).toEqual({ state: 'idle', startedAt: null, endedAt: null });
});

test.each([
  [{}, ['Run 2', 'Expression at 30 °C']],
  [{ runHours: 3360 }, ['Run 2', 'Expression at 30 °C']],
  [{ runHours: 0 }, []],
  [{ replayRows: [{ timeMs: 0, key: 'pH', value: 7 } as const] }, ['Run 1']],
])('with the options %j, the runs are %j', async (options, expectedNames) => {
  controller = new StandInController(options);

  const { runs } = await fetchBody<{ runs: { name: string }[] }>(controller, '/runs');

  expect(runs.map(({ name }) => name)).toEqual(expectedNames);
});

describe('with 21 runs', () => {
  beforeEach(async () => {
    for (let runNumber = 3; runNumber <= 21; runNumber += 1) {
      await startNextRun();
    }
  });

  test('the first page has 20', async () => {
    expect(await fetchBody(controller, '/runs')).toMatchObject({
      runs: Array(20).fill({}),
      hasMore: true,
    });
  });

  test('beforeId selects the next page', async () => {
    expect(await fetchBody(controller, '/runs?beforeId=2')).toMatchObject({
      runs: [{ id: '1' }],
      hasMore: false,
    });
  });
});

test('an unknown run is not found', async () => {
  expect(await fetchBody(controller, '/runs/3')).toMatchObject({ code: 'NOT_FOUND' });
});

test('the setup has the setpoints and modes of the start', async () => {
  await startNextRun();

  controller.changeParameter('temp', { setpoint: 25 });

  expect(await fetchBody(controller, '/runs/3')).toHaveProperty('setup.parameters.0', {
    key: 'temp',
    setpoint: 37,
    mode: 'off',
  });
});

test('the setup has the feed profile of the end', async () => {
  await writeAsOperator('/feed-profiles/substrateA', FEED_PROFILE);
  controller.endRun();

  await writeAsOperator('/feed-profiles/substrateA', { ...FEED_PROFILE, steps: [] });

  expect(await fetchBody(controller, '/runs/2')).toHaveProperty(
    'setup.feedProfiles.0',
    FEED_PROFILE,
  );
});

test('the fed volumes increase during the run', async () => {
  jest.advanceTimersByTime(HOUR_MS);

  expect(await fetchBody(controller, '/runs/2')).toHaveProperty('fedVolumesMl.substrateA', 138);
});

test('the fed volumes persist when the next run starts', async () => {
  await startNextRun();

  expect(await fetchBody(controller, '/runs/2')).toHaveProperty('fedVolumesMl.substrateA', 118);
});

test('the time of overlapping alarms counts once', async () => {
  controller = new StandInController({ pastAlarmCount: 0 });

  controller.holdValue('DO', 10);
  jest.advanceTimersByTime(10 * SECOND_MS);
  controller.holdValue('pH', null);
  jest.advanceTimersByTime(20 * SECOND_MS);

  expect(await fetchBody(controller, '/runs/2')).toMatchObject({
    alarmCount: 2,
    alarmDurationSec: 30,
  });
});

test('a run lists the calibrations of its start, then those saved during it', async () => {
  const points = [{ ref: 6.9, raw: -2 }];

  await writeAsOperator('/calibration/pH', {
    status: 'saved',
    type: 'pH1pt',
    points,
    slope: 98.5,
    zero: -8,
  });

  expect(await fetchBody(controller, '/runs/2')).toMatchObject({
    calibrations: [{ type: 'pH2pt' }, { type: 'DO2pt' }, { type: 'pump' }, { type: 'pH1pt' }],
  });
});
