import type { Run } from '../../../domain/run/status';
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
  run: Run | undefined,
  currentTimeMs: number,
): string {
  const timeText = formatDateTime(timeMs, currentTimeMs);
  if (!run?.startedAt) {
    return timeText;
  }
  const elapsedMs = timeMs - Date.parse(run.startedAt);
  const isDuringRun = elapsedMs >= 0 && (run.endedAt === null || timeMs <= Date.parse(run.endedAt));
  return isDuringRun ? `${timeText} · ${formatDuration(elapsedMs)} into the run` : timeText;
}
