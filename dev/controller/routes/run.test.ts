import { StandInController } from '../StandInController';
import { fetchLogger, fetchSeries, sendRequestAs, type TestResponse } from '../testClient';
import { HOUR_MS, MINUTE_MS } from '../time';

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  controller = new StandInController();
});

function writeRunState(state: string): Promise<TestResponse> {
  return sendRequestAs(controller, 'operator', 'PUT', '/run', { state });
}

test('refuses an unknown state', async () => {
  const response = await writeRunState('paused');

  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
});

describe('ending a run', () => {
  test('answers with the ended run', async () => {
    const response = await writeRunState('idle');

    expect(response.body).toEqual({
      state: 'idle',
      startedAt: '2027-01-06T18:00:00.000Z',
      endedAt: '2027-01-07T12:00:00.000Z',
    });
  });

  test('switches every control loop off', async () => {
    await writeRunState('idle');

    const modes = Object.values(controller.state.controlLoops).map(({ mode }) => mode);
    expect(new Set(modes)).toEqual(new Set(['off']));
  });

  test('stops a dose', async () => {
    await sendRequestAs(controller, 'operator', 'POST', '/parameters/substrateB/dose', {
      durationSec: 60,
    });

    await writeRunState('idle');

    expect(controller.getParameter('substrateB').output).toBe(0);
  });

  test('discards a pending write', async () => {
    await sendRequestAs(controller, 'operator', 'PUT', '/parameters/level', { mode: 'auto' });

    await writeRunState('idle');
    jest.advanceTimersByTime(1000);

    expect(controller.getParameter('level').mode).toBe('off');
  });

  test('stops the logger', async () => {
    await writeRunState('idle');

    expect(await fetchLogger(controller)).toMatchObject({ running: false });
  });
});

describe('starting a run', () => {
  beforeEach(() => {
    controller.endRun();
    jest.advanceTimersByTime(MINUTE_MS);
  });

  test('answers with a new run without endedAt', async () => {
    const response = await writeRunState('running');

    expect(response.body).toEqual({
      state: 'running',
      startedAt: '2027-01-07T12:01:00.000Z',
      endedAt: null,
    });
  });

  test('resets the dosed volume', async () => {
    await writeRunState('running');

    expect(controller.getParameter('substrateA').totalVolumeMl).toBe(0);
  });

  test('resets the profile time', async () => {
    controller.changeParameter('substrateB', { mode: 'profile' });
    jest.advanceTimersByTime(MINUTE_MS);

    await writeRunState('running');

    expect(controller.getParameter('substrateB').profileElapsedSec).toBe(0);
  });

  test('starts the logger in a new file', async () => {
    await writeRunState('running');

    expect(await fetchLogger(controller)).toMatchObject({
      running: true,
      files: [{ name: 'log-002-2027-01-07.csv' }, { name: 'log-001-2027-01-06.csv' }],
    });
  });

  test('keeps the modes', async () => {
    controller.changeParameter('temp', { mode: 'auto' });

    await writeRunState('running');

    expect(controller.getParameter('temp').mode).toBe('auto');
  });

  test('keeps the history, including its noise', async () => {
    const range = { fromMs: NOW_MS - 20 * HOUR_MS, toMs: NOW_MS + MINUTE_MS };
    const seriesBeforeStart = await fetchSeries(controller, 'DO', range, MINUTE_MS);

    await writeRunState('running');

    expect(await fetchSeries(controller, 'DO', range, MINUTE_MS)).toEqual(seriesBeforeStart);
  });
});

describe('writing the current state', () => {
  test('does not restart a run', async () => {
    const response = await writeRunState('running');

    expect(response.body).toMatchObject({ startedAt: '2027-01-06T18:00:00.000Z' });
  });

  test('does not stop a control loop of an idle controller', async () => {
    controller.endRun();
    controller.changeParameter('temp', { mode: 'auto' });

    await writeRunState('idle');

    expect(controller.getParameter('temp').mode).toBe('auto');
  });
});
