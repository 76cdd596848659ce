import type { LoggerConfig } from '../../../src/domain/settings/logger';
import { StandInController } from '../StandInController';
import { createToken, fetchBody, sendRequestAs } from '../testClient';
import { SECOND_MS } from '../time';

let controller: StandInController;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController({ runHours: 0 });
  await writeLogger({ running: true });
});

function writeLogger(change: object) {
  return sendRequestAs(controller, 'admin', 'PUT', '/logger', change);
}

async function downloadFile() {
  const response = await controller.fetch('http://localhost/logger/files/log-001-2027-01-07.csv', {
    headers: { Authorization: `Bearer ${await createToken(controller, 'viewer')}` },
  });
  return response.text();
}

function holdPhValue(value: number | null, durationSec: number) {
  controller.holdValue('pH', value);
  jest.advanceTimersByTime(durationSec * SECOND_MS);
}

test.each([
  [{ intervalSec: 60 }, 2],
  [{ intervalSec: 10 }, 1],
  [{ running: true }, 1],
])('after %j, a logger running at 10 s has %d file(s)', async (change, expectedCount) => {
  expect(await writeLogger(change)).toHaveProperty('body.files.length', expectedCount);
});

test.each([0, 3601])('an interval of %d s is refused', async (intervalSec) => {
  expect(await writeLogger({ intervalSec })).toMatchObject({ status: 400 });
});

test('a new file has only the header', async () => {
  expect(await downloadFile()).toBe('time,parameter,value\n');
});

test('a parameter has a row per interval, with an empty value for a sensor fault', async () => {
  holdPhValue(7, 10);
  holdPhValue(null, 10);

  expect((await downloadFile()).match(/.*,pH,.*/g)).toEqual([
    '2027-01-07T12:00:00.000Z,pH,7.0000',
    '2027-01-07T12:00:10.000Z,pH,',
  ]);
});

test('a file ends when the logger stops', async () => {
  holdPhValue(7, 20);

  await writeLogger({ running: false });
  holdPhValue(7, 20);

  expect((await downloadFile()).match(/,pH,/g)).toHaveLength(2);
});

test("sizeBytes is the download's size", async () => {
  holdPhValue(7, 15);
  holdPhValue(null, 22);

  const { files } = await fetchBody<LoggerConfig>(controller, '/logger');

  expect(files).toMatchObject([{ sizeBytes: (await downloadFile()).length }]);
});
