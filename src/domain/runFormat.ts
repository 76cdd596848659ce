import type { ControllerStatus } from './status';
import { formatDuration } from './timeFormat';

/** Formats the run state and the elapsed time, on the controller's clock. */
export function formatRunSummary({ run, currentTime }: ControllerStatus): string {
  if (run.startedAt === null) {
    return run.state === 'running' ? 'Running' : 'No run started';
  }
  const startedAtMs = Date.parse(run.startedAt);
  if (run.state === 'running') {
    return `Running · ${formatDuration(Date.parse(currentTime) - startedAtMs)}`;
  }
  return run.endedAt === null
    ? 'Run ended'
    : `Run ended after ${formatDuration(Date.parse(run.endedAt) - startedAtMs)}`;
}
