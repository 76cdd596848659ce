import { getRunHours, type RunTimes } from '../../../domain/run/runRecord';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { formatDateTime, formatDuration, formatSeconds } from '../../../domain/timeFormat';
import type { ChartState } from './chartState';

/** Up to this duration of the view, the crosshair's time has seconds. */
const MAX_PRECISE_DURATION_MS = 45 * MINUTE_MS;

/** Formats the crosshair's time or, without one, the visible range. */
export function formatChartCaption(
  { range, crosshair, isFollowingLive, sources }: ChartState,
  run: RunTimes | undefined,
  currentTimeMs: number,
): string {
  const formatTime = (timeMs: number): string => formatDateTime(timeMs, currentTimeMs);
  const suffix = sources.parameters.isLoaded ? '' : ' · not loaded yet';
  if (!crosshair) {
    return `${formatTime(range.fromMs)} to ${isFollowingLive ? 'now' : formatTime(range.toMs)}${suffix}`;
  }
  const { timeMs } = crosshair;
  const timeText =
    range.toMs - range.fromMs <= MAX_PRECISE_DURATION_MS
      ? `${formatTime(timeMs)}:${formatSeconds(timeMs)}`
      : formatTime(timeMs);
  const runHours = getRunHours(timeMs, run);
  const runText =
    runHours === null ? '' : ` · ${formatDuration(Math.round(runHours * HOUR_MS))} into the run`;
  return timeText + runText + suffix;
}
