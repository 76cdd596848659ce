import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { toTimestamp } from '../../domain/time';
import { MonotonicClock } from '../app/MonotonicClock';
import { ReadingWindow } from './ReadingWindow';

/** Records one constant reading every 2 s, with each of `measuredSeconds` as its time. */
function recordReadings(measuredSeconds: number[]) {
  const readings = new ReadingWindow(null, new MonotonicClock(new FakeDevice()));
  for (const second of measuredSeconds) {
    jest.advanceTimersByTime(2000);
    readings.recordReading({ raw: 1, unit: 'mV', measuredAt: toTimestamp(1000 * second) });
  }
  return readings;
}

test('counts the time between the first and the last reading', () => {
  expect(recordReadings([100, 102, 104]).getSteadyDurationMs(1)).toBe(4000);
});

test('restarts when the controller’s clock is set back', () => {
  expect(recordReadings([100, 102, 104, 99, 101]).getSteadyDurationMs(1)).toBe(2000);
});

test('counts nothing once a reading has been repeated for over 10 s', () => {
  expect(recordReadings([100, ...Array(7).fill(102)]).getSteadyDurationMs(1)).toBe(0);
});
