import { parseLoggerCsv } from '../history/parseLoggerCsv';
import { StandInController } from '../StandInController';
import { createToken, fetchLogger, sendRequestAs } from '../testClient';
import { SECOND_MS } from '../time';
import { formatRow } from './csvFormat';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
});

async function downloadFile() {
  const token = await createToken(controller, 'viewer');
  const response = await controller.fetch('http://localhost/logger/files/log-001-2027-01-07.csv', {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.text();
}

async function downloadPhValues() {
  const rows = parseLoggerCsv(await downloadFile());
  return rows.filter(({ key }) => key === 'pH').map(({ value }) => value);
}

function holdPhValue(value: number | null, durationSec: number) {
  controller.holdValue('pH', value);
  jest.advanceTimersByTime(durationSec * SECOND_MS);
}

describe('a new file', () => {
  beforeEach(async () => {
    controller = new StandInController({ runHours: 0 });
    await sendRequestAs(controller, 'admin', 'PUT', '/logger', { running: true });
  });

  test('has only the header at first', async () => {
    expect(await downloadFile()).toBe('time,parameter,value\n');
  });

  test('has one row per parameter and interval', async () => {
    jest.advanceTimersByTime(3600 * SECOND_MS);

    expect(parseLoggerCsv(await downloadFile())).toHaveLength(9 * 360);
  });

  test('has empty values during a sensor fault', async () => {
    holdPhValue(7, 10);
    holdPhValue(null, 20);
    holdPhValue(6.5, 10);

    expect(await downloadPhValues()).toEqual([7, null, null, 6.5]);
  });

  test('has empty values where the history was removed', async () => {
    holdPhValue(7, 30);

    controller.removeHistory({ fromMs: Date.now() - 20 * SECOND_MS, toMs: Date.now() });

    expect(await downloadPhValues()).toEqual([7, null, null]);
  });

  test('repeats a frozen value', async () => {
    holdPhValue(7, 10);

    controller.freezeParameter('pH');
    jest.advanceTimersByTime(20 * SECOND_MS);

    expect(await downloadPhValues()).toEqual([7, 7, 7]);
  });

  test('ends when the logger stops', async () => {
    holdPhValue(7, 20);

    await sendRequestAs(controller, 'admin', 'PUT', '/logger', { running: false });
    holdPhValue(6.5, 20);

    expect(await downloadPhValues()).toEqual([7, 7]);
  });

  test('has an exact sizeBytes despite a sensor fault', async () => {
    holdPhValue(7, 15);
    holdPhValue(null, 22);

    const { files } = await fetchLogger(controller);

    expect(files).toMatchObject([{ sizeBytes: (await downloadFile()).length }]);
  });

  test('does not shrink when a sensor fault starts', async () => {
    holdPhValue(7, 10);
    const { files } = await fetchLogger(controller);

    controller.holdValue('pH', null);

    expect(files).toMatchObject([{ sizeBytes: (await downloadFile()).length }]);
  });
});

describe('the file of a replayed run', () => {
  beforeEach(() => {
    controller = new StandInController({
      replayRows: [
        { timeMs: 0, key: 'pH', value: 7 },
        { timeMs: 15_000, key: 'pH', value: 6.9 },
        { timeMs: 30_000, key: 'pH', value: 6.8 },
      ],
    });
  });

  test('repeats each sample until the next', async () => {
    expect(await downloadPhValues()).toEqual([7, 7, 6.9]);
  });

  test('has an exact sizeBytes despite parameters without samples', async () => {
    const { files } = await fetchLogger(controller);

    expect(files).toMatchObject([{ sizeBytes: (await downloadFile()).length }]);
  });
});

test.each([
  [0, '0.0000'],
  [1e-9, '0.0000'],
  [36.98765, '36.988'],
  [1200, '1200.0'],
  [-0.5, '-0.500'],
  [9.99999, '10.000'],
  [12345, '12345.0'],
  [null, ''],
])('formats the value %p as %p', (value, expectedText) => {
  const row = formatRow('2027-01-07T12:00:00.000Z', 'DO', value);

  expect(row).toBe(`2027-01-07T12:00:00.000Z,DO,${expectedText}\n`);
});
