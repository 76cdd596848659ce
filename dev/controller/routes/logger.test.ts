import { StandInController } from '../StandInController';
import { fetchLogger, sendRequestAs } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeLogger(change: object) {
  return sendRequestAs(controller, 'admin', 'PUT', '/logger', change);
}

test("logs every 10 s since the run's start", async () => {
  expect(await fetchLogger(controller)).toMatchObject({
    intervalSec: 10,
    running: true,
    files: [{ name: 'log-001-2027-01-06.csv', startedAt: '2027-01-06T18:00:00.000Z' }],
  });
});

test('is stopped and has no file before the first run', async () => {
  const logger = await fetchLogger(new StandInController({ runHours: 0 }));

  expect(logger).toEqual({ intervalSec: 10, running: false, files: [] });
});

test('lists logFileCount files', async () => {
  const { files } = await fetchLogger(new StandInController({ logFileCount: 50 }));

  expect(files).toHaveLength(50);
});

test('stops', async () => {
  const response = await writeLogger({ running: false });

  expect(response.body).toMatchObject({ running: false });
});

test('begins a new file at each start, and lists it first', async () => {
  await writeLogger({ running: false });

  const response = await writeLogger({ running: true });

  expect(response.body).toMatchObject({
    running: true,
    files: [{ name: 'log-002-2027-01-07.csv' }, { name: 'log-001-2027-01-06.csv' }],
  });
});

test('continues in a new file after a change of interval', async () => {
  const response = await writeLogger({ intervalSec: 3600 });

  expect(response.body).toMatchObject({
    intervalSec: 3600,
    running: true,
    files: [{ name: 'log-002-2027-01-07.csv' }, { name: 'log-001-2027-01-06.csv' }],
  });
});

test('stays stopped after a change of interval', async () => {
  await writeLogger({ running: false });

  const response = await writeLogger({ intervalSec: 1 });

  expect(response.body).toMatchObject({ intervalSec: 1, running: false });
});

test.each([{ running: true }, { intervalSec: 10 }])(
  'ignores the current setting %j',
  async (change) => {
    const initialLogger = await fetchLogger(controller);

    const response = await writeLogger(change);

    expect(response.body).toEqual(initialLogger);
  },
);

test.each([
  {},
  { intervalSec: 0 },
  { intervalSec: 3601 },
  { intervalSec: 1.5 },
  { intervalSec: 5, running: true },
])('refuses %j', async (change) => {
  const response = await writeLogger(change);

  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
});
