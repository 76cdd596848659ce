import type { Parameter } from '../parameters/parameter';
import { formatLabels } from '../parameters/parameterFormat';
import { formatDateTime, formatDuration, formatFullDateTime } from '../timeFormat';
import type { UserMessage } from '../userMessage';
import type { RunRecord } from './runRecord';
import type { ControllerStatus, Run } from './status';

/** Formats the run state and the elapsed time, on the controller's clock. */
export function formatRunSummary(run: Run, controllerTimeMs: number): string {
  if (run.startedAt === null) {
    return run.state === 'running' ? 'Running' : 'No run started';
  }
  const startedAtMs = Date.parse(run.startedAt);
  if (run.state === 'running') {
    return `Running · ${formatDuration(controllerTimeMs - startedAtMs)}`;
  }
  return run.endedAt === null
    ? 'Run ended'
    : `Run ended after ${formatDuration(Date.parse(run.endedAt) - startedAtMs)}`;
}

/** Returns null unless the controller has restarted during the run in progress. */
export function describeRestart(
  { run, bootedAt }: Partial<Pick<ControllerStatus, 'run' | 'bootedAt'>>,
  parameters: readonly Parameter[],
  controllerTimeMs: number,
): UserMessage | null {
  if (
    bootedAt === undefined ||
    run?.state !== 'running' ||
    run.startedAt === null ||
    Date.parse(bootedAt) <= Date.parse(run.startedAt)
  ) {
    return null;
  }
  const offLabels = formatLabels(parameters.filter(({ mode }) => mode === 'off'));
  return {
    title: `The controller restarted during this run: ${formatDateTime(Date.parse(bootedAt), controllerTimeMs)}`,
    detail:
      offLabels === ''
        ? 'Every control loop is on.'
        : `Control loops that are off now: ${offLabels}. Check that they should be.`,
  };
}

/** Formats as "5 Jan 2027 08:00 · 26 h 00 min · operator". */
export function summarizeRun({ startedAt, endedAt, userName }: RunRecord): string {
  const startedAtMs = Date.parse(startedAt);
  return [
    formatFullDateTime(startedAtMs),
    endedAt === null ? 'Running' : formatDuration(Date.parse(endedAt) - startedAtMs),
    userName,
  ].join(' · ');
}
