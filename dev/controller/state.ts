import type { ProbeKey } from '../../src/domain/calibration';
import type { NetworkConfig } from '../../src/domain/network';
import type { ParameterKey } from '../../src/domain/parameter';
import type { Run } from '../../src/domain/status';
import type { AlarmLog } from './alarms/AlarmLog';
import type { Probe } from './calibration/probe';
import { DHCP_LEASE } from './dhcpLease';
import type { EventLog } from './events/EventLog';
import { recordReading } from './history/recordReading';
import type { SampleHistory } from './history/SampleHistory';
import type { DataLogger } from './logger/DataLogger';
import { createInitialLogger } from './logger/initialLogger';
import type { ControlLoops, ParameterChange } from './simulation/controlLoop';
import { INITIAL_VESSEL_ID } from './simulation/vessels';
import { createInitialUsers } from './users/initialUsers';
import type { User } from './users/user';

const DEFAULT_WRITE_DELAY_MS = 800;

export const CONNECTION_MODES = ['online', 'dropped', 'unresponsive'] as const;

export type ConnectionMode = (typeof CONNECTION_MODES)[number];

export interface Session {
  user: User;
  expiresAtMs: number;
  isRevoked: boolean;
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
}

/** The part of the initial state that depends on what happened before `createdAtMs`. */
export type Scenario = Pick<
  ControllerState,
  'bootedAtMs' | 'run' | 'controlLoops' | 'probes' | 'alarmLog' | 'eventLog' | 'history'
>;

export interface StateOptions {
  id?: string;
  name?: string;
  /** The number of users, including those of `ACCOUNTS`. */
  userCount?: number;
  /** The number of log files, including that of the run. Without a run, there is none. */
  logFileCount?: number;
}

export function createInitialState(
  currentTimeMs: number,
  scenario: Scenario,
  { id = 'stand-in-reactor-2', name = 'Reactor-2', userCount = 3, logFileCount = 1 }: StateOptions,
): ControllerState {
  const state: ControllerState = {
    ...scenario,
    id,
    name,
    firmwareVersion: '2.1',
    isLicensed: true,
    connectionMode: 'online',
    createdAtMs: currentTimeMs,
    currentTimeMs,
    users: createInitialUsers(userCount, scenario.bootedAtMs),
    sessionsByToken: new Map(),
    writeDelayMs: DEFAULT_WRITE_DELAY_MS,
    pendingWrites: [],
    logger: createInitialLogger(logFileCount, scenario.run.startedAtMs),
    currentVesselId: INITIAL_VESSEL_ID,
    network: { mode: 'dhcp', ...DHCP_LEASE, remoteEnabled: false },
  };
  for (const controlLoop of Object.values(state.controlLoops)) {
    recordReading(state, controlLoop);
  }
  return state;
}
