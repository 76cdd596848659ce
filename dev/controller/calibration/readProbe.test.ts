import { StandInController } from '../StandInController';
import { fetchProbe, writeCalibration } from '../testClient';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { SensorKey } from './probeModels';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

async function startStep(key: SensorKey, ref: number): Promise<void> {
  controller.changeParameter(key, { mode: 'off' });
  await writeCalibration(controller, key, { status: 'inProgress', ref });
}

async function fetchRaw(key: SensorKey): Promise<number | undefined> {
  const { reading } = await fetchProbe(controller, key);
  return reading?.raw;
}

test.each([
  ['pH', 7, -1.7],
  ['pH', 4.01, 171.47],
  ['DO', 0, 0.5],
  ['DO', 100, 60.5],
  ['level', 1, 1],
] as const)('%s at ref %d settles at %d', async (key, ref, expectedRaw) => {
  await startStep(key, ref);

  jest.advanceTimersByTime(12 * SECOND_MS);

  expect(await fetchRaw(key)).toBeCloseTo(expectedRaw, 1);
});

test.each([
  ['pH', 'mV'],
  ['DO', 'nA'],
  ['level', ''],
] as const)('%s has a current reading in "%s"', async (key, unit) => {
  jest.advanceTimersByTime(12 * SECOND_MS);

  const { reading } = await fetchProbe(controller, key);

  expect(reading).toMatchObject({ unit, measuredAt: '2027-01-07T12:00:12.000Z' });
});

test('a step settles from the reading of the previous step', async () => {
  await startStep('DO', 100);
  jest.advanceTimersByTime(MINUTE_MS);

  await startStep('DO', 0);
  jest.advanceTimersByTime(1200);

  expect(await fetchRaw('DO')).toBeCloseTo(22.57, 1);
});

test('the level reading changes immediately', async () => {
  await startStep('level', 1);

  expect(await fetchRaw('level')).toBe(1);
});

test('outside a calibration, the pH probe measures the process at 37 °C', async () => {
  controller.holdValue('pH', 6);

  expect(await fetchRaw('pH')).toBeCloseTo(58.55, 1);
});

test('a pump has no reading', async () => {
  expect(await fetchProbe(controller, 'substrateA')).toMatchObject({ reading: null });
});

test('a faulty sensor has no reading', async () => {
  controller.holdValue('pH', null);

  expect(await fetchProbe(controller, 'pH')).toMatchObject({ reading: null });
});

test('a held raw reading persists across steps', async () => {
  controller.holdRawReading('pH', 141.98);

  await startStep('pH', 7);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(await fetchRaw('pH')).toBe(141.98);
});

test('releaseValue releases a held raw reading', async () => {
  controller.holdRawReading('DO', 5);

  controller.releaseValue('DO');

  expect(await fetchRaw('DO')).toBeCloseTo(18.5, 1);
});

test('freezeParameter stops the raw reading and its measuredAt', async () => {
  await startStep('pH', 4);
  const { reading } = await fetchProbe(controller, 'pH');

  controller.freezeParameter('pH');
  jest.advanceTimersByTime(MINUTE_MS);

  expect(await fetchProbe(controller, 'pH')).toMatchObject({ reading });
});
