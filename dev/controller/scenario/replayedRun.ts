import { createRun } from '../records/runs';
import { SINGLE_SAMPLE } from '../records/SampleHistory';
import type { ControllerState } from '../state';
import type { LoggerRow } from './parseLoggerCsv';

export function getReplayDurationMs(rows: readonly LoggerRow[]): number {
  return (rows.at(-1)?.timeMs ?? 0) - (rows[0]?.timeMs ?? 0);
}

/** Shifts `rows` so that the first is at `startedAtMs`. */
export function addReplayedRun(
  state: ControllerState,
  startedAtMs: number,
  rows: readonly LoggerRow[],
): void {
  state.runs.push(createRun({ ...state, currentTimeMs: startedAtMs }, 'operator', {}));
  const offsetMs = startedAtMs - (rows[0]?.timeMs ?? 0);
  for (const { timeMs, key, value } of rows) {
    const startMs = timeMs + offsetMs;
    state.history.appendSegment(key, { startMs, intervalMs: SINGLE_SAMPLE, value });
  }
}
