import type { ProbeKey } from '../../src/domain/calibration';
import type { ParameterKey } from '../../src/domain/parameter';
import type { Run } from '../../src/domain/status';
import { ACCOUNTS, type Account } from './accounts';
import type { AlarmLog } from './alarms/AlarmLog';
import type { Probe } from './calibration/probe';
import { recordReading } from './history/recordReading';
import type { SampleHistory } from './history/SampleHistory';
import type { ControlLoops, ParameterChange } from './simulation/controlLoop';

const DEFAULT_WRITE_DELAY_MS = 800;

export const CONNECTION_MODES = ['online', 'dropped', 'unresponsive'] as const;

export type ConnectionMode = (typeof CONNECTION_MODES)[number];

export interface User extends Account {
  /** Wrong passwords since the last successful login. */
  failedLoginCount: number;
}

export interface Session {
  user: User;
  expiresAtMs: number;
  isRevoked: boolean;
}

/** A parameter write that was answered with 202 and is not yet applied. */
interface PendingWrite {
  key: ParameterKey;
  change: ParameterChange;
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
  history: SampleHistory;
}

/** The part of the initial state that depends on what happened before `createdAtMs`. */
export type Scenario = Pick<
  ControllerState,
  'bootedAtMs' | 'run' | 'controlLoops' | 'probes' | 'alarmLog' | 'history'
>;

export function createInitialState(
  id: string,
  name: string,
  currentTimeMs: number,
  scenario: Scenario,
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
    users: ACCOUNTS.map((account) => ({ ...account, failedLoginCount: 0 })),
    sessionsByToken: new Map(),
    writeDelayMs: DEFAULT_WRITE_DELAY_MS,
    pendingWrites: [],
  };
  for (const controlLoop of Object.values(state.controlLoops)) {
    recordReading(state, controlLoop);
  }
  return state;
}
