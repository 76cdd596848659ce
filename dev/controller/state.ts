import type { ProbeKey } from '../../src/domain/calibration/calibration';
import type { ParameterKey } from '../../src/domain/parameters/parameter';
import type { Run } from '../../src/domain/run/status';
import type { NetworkConfig } from '../../src/domain/settings/network';
import type { AlarmLog } from './alarms/AlarmLog';
import type { Probe } from './calibration/probe';
import type { EventLog } from './events/EventLog';
import type { SampleHistory } from './history/SampleHistory';
import type { DataLogger } from './logger/DataLogger';
import type { ControlLoops, ParameterChange } from './simulation/controlLoop';
import type { User } from './users/user';

export const CONNECTION_MODES = ['online', 'dropped', 'unresponsive'] as const;

export type ConnectionMode = (typeof CONNECTION_MODES)[number];

export interface Session {
  user: User;
  expiresAtMs: number;
  isRevoked: boolean;
  /** Set for a monitor token: the session that was issued with it. */
  parentSession?: Session;
}

/** A parameter write that was answered with 202 and is not yet applied. */
interface PendingWrite {
  key: ParameterKey;
  change: ParameterChange;
  userName: string;
  dueAtMs: number;
}

/** The current run, or the last one while `state` is idle. */
interface RunRecord {
  state: Run['state'];
  /** Null before the first run. */
  startedAtMs: number | null;
  endedAtMs: number | null;
}

/** All times are epoch milliseconds on the controller's clock. */
export interface ControllerState {
  id: string;
  name: string;
  firmwareVersion: string;
  isLicensed: boolean;
  connectionMode: ConnectionMode;
  /** The time at which the simulation started. */
  createdAtMs: number;
  /** The time to which the simulation has advanced. */
  currentTimeMs: number;
  bootedAtMs: number;
  run: RunRecord;
  users: User[];
  sessionsByToken: Map<string, Session>;
  sessionsByMonitorToken: Map<string, Session>;
  controlLoops: ControlLoops;
  probes: Record<ProbeKey, Probe>;
  writeDelayMs: number;
  pendingWrites: PendingWrite[];
  alarmLog: AlarmLog;
  eventLog: EventLog;
  history: SampleHistory;
  logger: DataLogger;
  currentVesselId: string;
  /** Only stored: the server keeps its address. */
  network: NetworkConfig;
  settingsRevision: number;
  /** The serialized settings at `settingsRevision`. */
  settingsSnapshot: string;
}
