import { getRunHours, type RunTimes } from '../../../domain/run/runRecord';
import { HOUR_MS } from '../../../domain/time';
import { formatDateTime, formatDuration } from '../../../domain/timeFormat';
import type { TimeRange } from '../../../domain/trend/trend';

export function formatRangeCaption(
  { fromMs, toMs }: TimeRange,
  isFollowingLive: boolean,
  currentTimeMs: number,
): string {
  return `${formatDateTime(fromMs, currentTimeMs)} to ${isFollowingLive ? 'now' : formatDateTime(toMs, currentTimeMs)}`;
}

export function formatCrosshairCaption(
  timeMs: number,
  run: RunTimes | undefined,
  currentTimeMs: number,
): string {
  const timeText = formatDateTime(timeMs, currentTimeMs);
  const runHours = getRunHours(timeMs, run);
  return runHours === null
    ? timeText
    : `${timeText} · ${formatDuration(Math.round(runHours * HOUR_MS))} into the run`;
}
