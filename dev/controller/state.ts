import type { Calibration, ProbeKey } from '../../src/domain/calibration/calibration';
import type { ParameterKey } from '../../src/domain/parameters/parameter';
import type { ControllerEvent } from '../../src/domain/run/event';
import type { RunRecord } from '../../src/domain/run/runRecord';
import type { NetworkConfig } from '../../src/domain/settings/network';
import type { Timestamp } from '../../src/domain/time';
import type { Role } from '../../src/domain/users/role';
import type { AlarmLog } from './records/AlarmLog';
import type { DataLogger } from './records/DataLogger';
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

export interface CalibrationInProgress {
  userName: string;
  expiresAtMs: number;
  /** The reference value of the current step. */
  ref: number;
  stepStartedAtMs: number;
  /** The raw reading at `stepStartedAtMs`, if there was one. */
  stepStartRaw?: number;
}

export interface Probe {
  saved: Calibration | null;
  /** The time of the latest saved result other than a pH correction. */
  calibratedAt: Timestamp | null;
  inProgress?: CalibrationInProgress;
  /** Replaces the simulated raw reading. */
  heldRaw?: number;
}

export interface StoredRun {
  record: RunRecord;
  /** Those in force at the start, then those saved during the run. */
  calibrations: Calibration[];
  /** Newest first, including replaced events and withdrawals. */
  sampleEvents: ControllerEvent[];
}

/** All times are on the controller's clock. All arrays are sorted oldest first. */
export interface ControllerState {
  id: string;
  name: string;
  firmwareVersion: string;
  isLicensed: boolean;
  connectionMode: ConnectionMode;
  /** The time at which the simulation started. */
  createdAtMs: number;
  /** The time to which the simulation has advanced. It never decreases. */
  currentTimeMs: number;
  bootedAtMs: number;
  /** Only the last can be in progress. */
  runs: StoredRun[];
  users: User[];
  sessionsByToken: Map<string, Session>;
  sessionsByMonitorToken: Map<string, Session>;
  controlLoops: ControlLoops;
  probes: Record<ProbeKey, Probe>;
  writeDelayMs: number;
  /** The parameter writes that were accepted with 202 and are not yet applied. */
  pendingWrites: {
    key: ParameterKey;
    change: ParameterChange;
    userName: string;
    dueAtMs: number;
  }[];
  alarmLog: AlarmLog;
  /** Each event with the lowest role that may read it. */
  eventLog: { event: ControllerEvent; minimumRole: Role }[];
  history: SampleHistory;
  logger: DataLogger;
  currentVesselId: string;
  /** Only stored: the server keeps its address. */
  network: NetworkConfig;
  settingsRevision: number;
  /** The serialized settings at `settingsRevision`. */
  settingsSnapshot: string;
}
