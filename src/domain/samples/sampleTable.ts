import { pairs } from 'd3-array';

import { formatColumnTitle, formatExactNumber, formatNumber } from '../quantity';
import type { RunDetail } from '../run/runRecord';
import { HOUR_MS } from '../time';
import {
  getGrowthKey,
  getSampleValue,
  listSamplePoints,
  listSamples,
  type RecordedSample,
  SAMPLE_QUANTITIES,
} from './cultureSample';
import { calculateGrowthRate, formatDoublingTime } from './growth';

const EMPTY_CELL = '–';

export interface SampleTable {
  headers: string[];
  /** Oldest first. */
  rows: (RecordedSample & { cells: string[] })[];
}

export function createSampleTable(
  run: Pick<RunDetail, 'startedAt' | 'vesselId' | 'sampleEvents'>,
): SampleTable {
  const growthKey = getGrowthKey(run.vesselId);
  const growthRatesById = new Map(
    pairs(listSamplePoints(run.sampleEvents, growthKey), (earlier, later) => [
      later.eventId,
      calculateGrowthRate(earlier, later),
    ]),
  );

  const rows = listSamples(run.sampleEvents).map((recordedSample) => {
    const { eventId, sample } = recordedSample;
    const growthRate = growthRatesById.get(eventId) ?? null;
    const values = [getSampleValue(sample, growthKey), sample.glucose, sample.volumeMl];
    const cells = [
      formatNumber((Date.parse(sample.drawnAt) - Date.parse(run.startedAt)) / HOUR_MS, 1),
      ...values.map((value) => (value === null ? null : formatExactNumber(value, 0))),
      growthRate === null ? null : formatNumber(growthRate, growthKey === 'od600' ? 2 : 3),
      formatDoublingTime(growthRate ?? 0),
    ];
    return { ...recordedSample, cells: cells.map((cell) => cell ?? EMPTY_CELL) };
  });
  return {
    headers: [
      'Hour',
      formatColumnTitle(SAMPLE_QUANTITIES[growthKey]),
      formatColumnTitle(SAMPLE_QUANTITIES.glucose),
      'Volume (mL)',
      'µ (1/h)',
      'Doubling time',
    ],
    rows,
  };
}
