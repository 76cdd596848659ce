import type { Run } from '../../../src/domain/run/status';
import type { ControllerState } from '../state';
import { formatOptionalTimestamp } from '../time';

/** Returns the run in the wire format. */
export function readRun({ run }: ControllerState): Run {
  return {
    state: run.state,
    startedAt: formatOptionalTimestamp(run.startedAtMs),
    endedAt: formatOptionalTimestamp(run.endedAtMs),
  };
}
