import type { AlarmLimit } from '../alarms/alarmLimit';
import type { Calibration } from '../calibration/calibration';
import type { FeedProfile } from '../feed/feedProfile';
import type { Parameter, ParameterKey } from '../parameters/parameter';
import { HOUR_MS, type Timestamp } from '../time';
import type { TimeRange } from '../trend/trend';
import type { ControllerEvent } from './event';
import type { Run } from './status';

export interface RunSetup {
  /** `parameters` and `alarmLimits` are those at the start; `feedProfiles` are the last ones used. */
  parameters: Pick<Parameter, 'key' | 'setpoint' | 'mode'>[];
  alarmLimits: AlarmLimit[];
  feedProfiles: FeedProfile[];
}

export interface RunRecord {
  id: string;
  name: string;
  userName: string;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  vesselId: string;
  startVolumeMl: number;
  fedVolumesMl: Partial<Record<ParameterKey, number>>;
  setup: RunSetup;
}

export interface RunDetail extends RunRecord {
  alarmCount: number;
  /** The time with at least one active alarm. */
  alarmDurationSec: number;
  calibrations: Calibration[];
  /** Newest first, including replaced samples and withdrawals. */
  sampleEvents: ControllerEvent[];
}

export type RunTimes = Pick<Run, 'startedAt' | 'endedAt'>;

export function getRunRange(
  { startedAt, endedAt }: RunRecord,
  controllerTimeMs: number,
): TimeRange {
  const fromMs = Date.parse(startedAt);
  return {
    fromMs,
    toMs: Math.max(fromMs, endedAt === null ? controllerTimeMs : Date.parse(endedAt)),
  };
}

/** Returns null if `timeMs` lies outside `run`. */
export function getRunHours(timeMs: number, run: RunTimes | undefined): number | null {
  if (!run?.startedAt || timeMs < Date.parse(run.startedAt)) {
    return null;
  }
  const isAfterEnd = run.endedAt !== null && timeMs > Date.parse(run.endedAt);
  return isAfterEnd ? null : (timeMs - Date.parse(run.startedAt)) / HOUR_MS;
}
