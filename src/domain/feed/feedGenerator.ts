import { mean, pairs, range } from 'd3-array';

import { roundNumber } from '../quantity';
import {
  calculateFeedVolumeMl,
  type FeedStep,
  MAX_STEP_COUNT,
  STEP_RATE_RANGE,
} from './feedProfile';

/** The samples from which a step's mean rate is calculated. */
const SAMPLE_COUNT_PER_STEP = 60;

export const FEED_SHAPES = ['exponential', 'linear'] as const;

export type FeedShape = (typeof FEED_SHAPES)[number];

interface BaseCurve {
  startMlPerHour: number;
  durationHours: number;
  /** `Infinity` for no limit but the pump's. */
  maxMlPerHour: number;
}

interface ExponentialCurve extends BaseCurve {
  shape: 'exponential';
  growthRatePerHour: number;
}

interface LinearCurve extends BaseCurve {
  shape: 'linear';
  slopeMlPerHourSquared: number;
}

export type FeedCurve = ExponentialCurve | LinearCurve;

/** Each step has the mean rate of its interval, so the volume is right. The last holds the end rate. */
export function generateSteps(
  curve: FeedCurve,
  pumpMaxMlPerHour: number,
  startMinute: number,
  elapsedSteps: readonly FeedStep[] = [],
): FeedStep[] {
  const getRatePercent = (minute: number): number =>
    Math.min(100, (100 * calculateFlow(curve, minute)) / pumpMaxMlPerHour);
  const durationMinutes = Math.round(60 * curve.durationHours);
  const stepMinutes = Math.ceil(durationMinutes / (MAX_STEP_COUNT - elapsedSteps.length - 1));
  const newSteps = [...range(0, durationMinutes, stepMinutes), durationMinutes].map((minute) => {
    const sampleMinutes = Math.min(stepMinutes, durationMinutes - minute) / SAMPLE_COUNT_PER_STEP;
    const meanPercent =
      mean(range(0.5, SAMPLE_COUNT_PER_STEP), (offset) =>
        getRatePercent(minute + offset * sampleMinutes),
      ) ?? 0;
    return {
      atMinute: startMinute + minute,
      ratePercent: roundNumber(meanPercent, STEP_RATE_RANGE.decimalCount),
    };
  });
  return [...elapsedSteps, ...newSteps];
}

/** Returns the steps before `endMinute`, merged in pairs if they would leave too few for a new curve. */
export function listElapsedSteps(steps: readonly FeedStep[], endMinute: number): FeedStep[] {
  const elapsedSteps = steps.filter(({ atMinute }) => atMinute < endMinute);
  if (elapsedSteps.length <= MAX_STEP_COUNT / 2) {
    return elapsedSteps;
  }
  const minutes = elapsedSteps
    .filter((_, index) => index % 2 === 0)
    .map(({ atMinute }) => atMinute);
  return pairs([...minutes, endMinute], (atMinute, toMinute) => ({
    atMinute,
    ratePercent: roundNumber(
      (60 * calculateFeedVolumeMl(steps, 100, atMinute, toMinute)) / (toMinute - atMinute),
      STEP_RATE_RANGE.decimalCount,
    ),
  }));
}

/** Returns the minute from which `curve` asks for more than the pump delivers, or null. */
export function findPumpLimitMinute(curve: FeedCurve, pumpMaxMlPerHour: number): number | null {
  if (calculateFlow(curve, 60 * curve.durationHours) <= pumpMaxMlPerHour) {
    return null;
  }
  return curve.shape === 'exponential'
    ? (60 * Math.log(pumpMaxMlPerHour / curve.startMlPerHour)) / curve.growthRatePerHour
    : (60 * (pumpMaxMlPerHour - curve.startMlPerHour)) / curve.slopeMlPerHourSquared;
}

function calculateFlow(curve: FeedCurve, minute: number): number {
  const hours = minute / 60;
  const flow =
    curve.shape === 'exponential'
      ? curve.startMlPerHour * Math.exp(curve.growthRatePerHour * hours)
      : curve.startMlPerHour + curve.slopeMlPerHourSquared * hours;
  return Math.min(flow, curve.maxMlPerHour);
}

/** Returns the flow in mL/h at which a culture grows at `growthRate` per hour. */
export function calculateStartRate(culture: {
  growthRate: number;
  od600: number;
  volumeMl: number;
  biomassPerOd: number;
  biomassYield: number;
  feedConcentration: number;
}): number {
  const biomassGrams = (culture.biomassPerOd * culture.od600 * culture.volumeMl) / 1000;
  return (
    (1000 * culture.growthRate * biomassGrams) / (culture.biomassYield * culture.feedConcentration)
  );
}
