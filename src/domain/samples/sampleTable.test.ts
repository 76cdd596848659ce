import { MINUTE_MS, toTimestamp } from '../time';
import type { CultureSample } from './cultureSample';
import { createEmptySample } from './sampleForm';
import { createSampleTable } from './sampleTable';

/** Returns the growth rate and the doubling time of the second sample. */
function getGrowthCells(firstOd600: number, secondValues: Partial<CultureSample>, minutes: number) {
  const samples = [
    { ...createEmptySample(minutes * MINUTE_MS), ...secondValues },
    { ...createEmptySample(0), od600: firstOd600 },
  ];
  const sampleEvents = samples.map((sample, index) => ({
    id: String(index),
    createdAt: sample.drawnAt,
    userName: 'operator',
    type: 'sample',
    parameterKey: null,
    text: '',
    sample,
  }));
  return createSampleTable({
    startedAt: toTimestamp(0),
    vesselId: 'microbial-2l',
    sampleEvents,
  }).rows[1].cells.slice(-2);
}

test.each([
  {
    name: 'growth',
    first: 0.66,
    second: { od600: 1.21 },
    minutes: 60,
    expected: ['0.61', '69\u00A0min'],
  },
  {
    name: 'a dilution',
    first: 2.1,
    second: { od600: 0.42, dilutionFactor: 10 },
    minutes: 90,
    expected: ['0.46', '90\u00A0min'],
  },
  {
    name: 'a falling value',
    first: 2,
    second: { od600: 1 },
    minutes: 60,
    expected: ['-0.69', '–'],
  },
  { name: 'an equal value', first: 2, second: { od600: 2 }, minutes: 60, expected: ['0.00', '–'] },
  { name: 'a value of 0', first: 0, second: { od600: 2 }, minutes: 60, expected: ['–', '–'] },
  { name: 'equal times', first: 1, second: { od600: 2 }, minutes: 0, expected: ['–', '–'] },
])('displays $expected for $name', ({ first, second, minutes, expected }) => {
  expect(getGrowthCells(first, second, minutes)).toEqual(expected);
});
