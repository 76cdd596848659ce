import { mean, range } from 'd3-array';

import { type FeedStep, MAX_STEP_COUNT } from './feedProfile';
import { STEP_RATE_RANGE } from './feedProfileForm';
import { roundNumber } from './quantity';

/** The samples from which a step's mean rate is calculated. */
const SAMPLE_COUNT_PER_STEP = 60;

export const FEED_SHAPES = ['exponential', 'linear'] as const;

export type FeedShape = (typeof FEED_SHAPES)[number];

export interface FeedCurve {
  shape: FeedShape;
  startMlPerHour: number;
  /** The growth rate in 1/h, or the slope in mL/h per hour. */
  increase: number;
  durationHours: number;
  /** `Infinity` for no limit but the pump's. */
  maxMlPerHour: number;
}

/** Each step has the mean rate of its interval, so the volume is right. The last holds the end rate. */
export function generateSteps(
  curve: FeedCurve,
  pumpMaxMlPerHour: number,
  startMinute: number,
): FeedStep[] {
  const getRatePercent = (minute: number): number =>
    Math.min(100, (100 * calculateFlow(curve, minute)) / pumpMaxMlPerHour);
  const durationMinutes = Math.round(60 * curve.durationHours);
  const stepMinutes = Math.ceil(durationMinutes / (MAX_STEP_COUNT - 1));
  return [...range(0, durationMinutes, stepMinutes), durationMinutes].map((minute) => {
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
}

/** Returns the minute from which `curve` asks for more than the pump delivers, or null. */
export function findPumpLimitMinute(curve: FeedCurve, pumpMaxMlPerHour: number): number | null {
  const { shape, startMlPerHour, increase, durationHours } = curve;
  if (calculateFlow(curve, 60 * durationHours) <= pumpMaxMlPerHour) {
    return null;
  }
  const requiredIncrease =
    shape === 'exponential'
      ? Math.log(pumpMaxMlPerHour / startMlPerHour)
      : pumpMaxMlPerHour - startMlPerHour;
  return (60 * requiredIncrease) / increase;
}

function calculateFlow(
  { shape, startMlPerHour, increase, maxMlPerHour }: FeedCurve,
  minute: number,
): number {
  const hours = minute / 60;
  const flow =
    shape === 'exponential'
      ? startMlPerHour * Math.exp(increase * hours)
      : startMlPerHour + increase * hours;
  return Math.min(flow, maxMlPerHour);
}
