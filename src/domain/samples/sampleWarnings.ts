import { getFactorWarning } from '../input/plausibility';
import type { RunDetail } from '../run/runRecord';
import {
  type CultureSample,
  getGrowthKey,
  getSampleValue,
  listSamplePoints,
} from './cultureSample';
import { calculateGrowthRate } from './growth';

/** Faster than any usual culture grows. */
const MAX_GROWTH_RATE_PER_HOUR = 2;
const MAX_ROUTINE_FACTOR = 4;

/** `replacesId` is the event of the sample that `sample` corrects. */
export function listSampleWarnings(
  sample: CultureSample,
  run: RunDetail,
  replacesId: string | undefined,
): string[] {
  const volumeWarning =
    (sample.volumeMl ?? 0) > run.startVolumeMl / 10
      ? 'This removes more than a tenth of the culture. Check for a typing mistake.'
      : null;
  return [getGrowthWarning(sample, run, replacesId), volumeWarning].filter(
    (warning) => warning !== null,
  );
}

function getGrowthWarning(
  sample: CultureSample,
  run: RunDetail,
  replacesId: string | undefined,
): string | null {
  const key = getGrowthKey(run.vesselId);
  const value = getSampleValue(sample, key);
  const timeMs = Date.parse(sample.drawnAt);
  const previous = listSamplePoints(run.sampleEvents, key).findLast(
    (point) => point.eventId !== replacesId && point.timeMs <= timeMs,
  );
  if (!previous || value === null) {
    return null;
  }
  const isPlausibleGrowth =
    value > previous.value &&
    (calculateGrowthRate(previous, { timeMs, value }) ?? Infinity) <= MAX_GROWTH_RATE_PER_HOUR;
  return isPlausibleGrowth
    ? null
    : getFactorWarning('sample’s density', previous.value, value, MAX_ROUTINE_FACTOR);
}
