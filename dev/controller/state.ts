import type { Calibration, ProbeKey } from '../../src/domain/calibration/calibration';
import type { ParameterKey } from '../../src/domain/parameters/parameter';
import type { NetworkConfig } from '../../src/domain/settings/network';
import type { Timestamp } from '../../src/domain/time';
import type { AlarmLog } from './records/AlarmLog';
import type { DataLogger } from './records/DataLogger';
import type { EventLog } from './records/EventLog';
import type { RunRecord } from './records/runRecord';
import type { SampleHistory } from './records/SampleHistory';
import type { ControlLoops, ParameterChange } from './simulation/controlLoop';
import type { User } from './users';

export const CONNECTION_MODES = ['online', 'dropped', 'unresponsive'] as const;

export type ConnectionMode = (typeof CONNECTION_MODES)[number];

export interface Session {
  user: User;
  expiresAtMs: number;
  isRevoked: boolean;
  /** Set for a monitor token: the session that was issued with it. */
  parentSession?: Session;
}

/** A parameter write that was accepted with 202 and is not yet applied. */
interface PendingWrite {
  key: ParameterKey;
  change: ParameterChange;
  userName: string;
  dueAtMs: number;
}

interface CalibrationInProgress {
  userName: string;
  expiresAtMs: number;
  /** The reference value of the current step. */
  ref: number;
  stepStartedAtMs: number;
  /** The raw reading at `stepStartedAtMs`; null if there was none. */
  stepStartRaw: number | null;
}

export interface Probe {
  saved: Calibration | null;
  /** The time of the latest saved result other than a pH correction. */
  calibratedAt: Timestamp | null;
  inProgress: CalibrationInProgress | null;
  /** Replaces the simulated raw reading, unless null. */
  heldRaw: number | null;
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
  /** Oldest first. Only the last can be in progress. */
  runs: RunRecord[];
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
