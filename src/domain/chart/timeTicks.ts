import { scaleLinear } from 'd3-scale';
import { timeTicks } from 'd3-time';

import { HOUR_MS, MINUTE_MS } from '../time';
import { formatClockTime, formatDay } from '../timeFormat';
import type { TimeRange } from '../trend/trend';

const PREFERRED_TICK_SPACING = 90;
const MIN_TICK_SPACING = 42;

export interface TimeTick {
  timeMs: number;
  label: string;
}

/** Returns ticks at round times in the phone's time zone. Midnight is labelled with its date. */
export function calculateTimeTicks({ fromMs, toMs }: TimeRange, width: number): TimeTick[] {
  const durationMs = toMs - fromMs;
  const tickCount = Math.min(width / PREFERRED_TICK_SPACING, durationMs / MINUTE_MS);
  const timesMs = timeTicks(new Date(fromMs), new Date(toMs), tickCount).map(Number);
  const minSpacingMs = (MIN_TICK_SPACING / width) * durationMs;

  const ticks: TimeTick[] = [];
  for (const timeMs of timesMs) {
    // d3 restarts a two-day interval each month, which can put the 31st beside the 1st.
    if (timeMs - (ticks.at(-1)?.timeMs ?? -Infinity) >= minSpacingMs) {
      const clockTime = formatClockTime(timeMs);
      ticks.push({ timeMs, label: clockTime === '00:00' ? formatDay(timeMs) : clockTime });
    }
  }
  return ticks;
}

/** Returns ticks for an axis of the hours since `originMs`. */
export function calculateHourTicks(
  { fromMs, toMs }: TimeRange,
  width: number,
  originMs = 0,
): TimeTick[] {
  const tickHours = scaleLinear()
    .domain([(fromMs - originMs) / HOUR_MS, (toMs - originMs) / HOUR_MS])
    .ticks(width / PREFERRED_TICK_SPACING);
  return tickHours.map((hours) => ({ timeMs: originMs + hours * HOUR_MS, label: `${hours} h` }));
}
