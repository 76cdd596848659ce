import type { ParameterKey } from '../../src/domain/parameter';
import type { Run } from '../../src/domain/status';
import { ACCOUNTS, type Account } from './accounts';
import type { AlarmLog } from './alarms/AlarmLog';
import { createInitialAlarmLog } from './alarms/initialAlarmLog';
import type { ControlLoop, ParameterChange } from './simulation/controlLoop';
import { createInitialControlLoops } from './simulation/initialControlLoops';
import { HOUR_MS } from './time';

const INITIAL_RUN_DURATION_MS = 18 * HOUR_MS;
const INITIAL_UPTIME_MS = INITIAL_RUN_DURATION_MS + 2 * HOUR_MS;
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
  startedAtMs: number;
  endedAtMs: number | null;
}

/** All times are epoch milliseconds on the controller's clock. */
export interface ControllerState {
  id: string;
  name: string;
  firmwareVersion: string;
  isLicensed: boolean;
  connectionMode: ConnectionMode;
  /** The time to which the simulation has advanced. */
  currentTimeMs: number;
  bootedAtMs: number;
  run: RunRecord;
  users: User[];
  sessionsByToken: Map<string, Session>;
  controlLoops: Record<ParameterKey, ControlLoop>;
  writeDelayMs: number;
  pendingWrites: PendingWrite[];
  alarmLog: AlarmLog;
}

export function createInitialState(
  id: string,
  name: string,
  currentTimeMs: number,
  pastAlarmCount: number,
): ControllerState {
  const runStartedAtMs = currentTimeMs - INITIAL_RUN_DURATION_MS;
  return {
    id,
    name,
    firmwareVersion: '2.1',
    isLicensed: true,
    connectionMode: 'online',
    currentTimeMs,
    bootedAtMs: currentTimeMs - INITIAL_UPTIME_MS,
    run: { state: 'running', startedAtMs: runStartedAtMs, endedAtMs: null },
    users: ACCOUNTS.map((account) => ({ ...account, failedLoginCount: 0 })),
    sessionsByToken: new Map(),
    controlLoops: createInitialControlLoops(),
    writeDelayMs: DEFAULT_WRITE_DELAY_MS,
    pendingWrites: [],
    alarmLog: createInitialAlarmLog(pastAlarmCount, runStartedAtMs, currentTimeMs),
  };
}
