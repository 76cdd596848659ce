import type { NewUser } from '../../../src/domain/users/user';
import { AlarmLog } from '../records/AlarmLog';
import { DataLogger } from '../records/DataLogger';
import { EventLog } from '../records/EventLog';
import { createRunRecord } from '../records/runRecord';
import { SampleHistory } from '../records/SampleHistory';
import { recordReading } from '../simulation/sensor';
import { INITIAL_VESSEL_ID } from '../simulation/vessels';
import type { ControllerState } from '../state';
import { HOUR_MS, MINUTE_MS } from '../time';
import { ACCOUNTS, createUser, type User } from '../users';
import { createCurrentRun } from './currentRun';
import { addEarlierRunAlarm, createEarlierRun } from './earlierRun';
import { createIdleControlLoops, createRunningControlLoops } from './initialControlLoops';
import { createProbes } from './initialProbes';
import type { LoggerRow } from './parseLoggerCsv';
import { addPastAlarms } from './pastAlarms';
import { addNotes, addRunEvents } from './pastEvents';
import {
  addIdleSamples,
  addReplayedSamples,
  addRunSamples,
  getReplayDurationMs,
} from './pastSamples';

const UPTIME_BEFORE_RUN_MS = 2 * HOUR_MS;
const UPTIME_AFTER_RUN_MS = MINUTE_MS;
const RUN_START_INTERVAL_MS = 7 * 24 * HOUR_MS;
const PAST_LOG_FILE_DURATION_MS = HOUR_MS;
const DEFAULT_WRITE_DELAY_MS = 800;

/** The addresses that the stand-in reports in `dhcp` mode. It does not listen on them. */
export const DHCP_LEASE = { ip: '10.0.0.42', mask: '255.255.255.0', gateway: '10.0.0.1' };

export interface ScenarioOptions {
  id?: string;
  name?: string;
  /** The users after those of `ACCOUNTS` are viewers named user4 and so on. */
  userCount?: number;
  /** The newest log file starts with the run. Without a run, there is none. */
  logFileCount?: number;
  /** A recorded run in ascending order of time. Overrides the options below. */
  replayRows?: readonly LoggerRow[];
  /** How long ago the current run started, up to 3,360; 0 means that no run was ever started. */
  runHours?: number;
  /** The number of cleared alarms in that run. */
  pastAlarmCount?: number;
  /** How many of the newest of those alarms are unacknowledged. */
  openAlarmCount?: number;
  /** If set, this number of notes in that run replaces all events, including samples. */
  pastEventCount?: number;
}

export function createInitialState(
  currentTimeMs: number,
  options: ScenarioOptions,
): ControllerState {
  const { replayRows, runHours = 18 } = options;
  const runDurationMs = replayRows ? getReplayDurationMs(replayRows) : runHours * HOUR_MS;
  const startedAtMs = currentTimeMs - Math.round(runDurationMs);
  const hasRun = replayRows !== undefined || runHours > 0;
  const state = createStateWithoutHistory(currentTimeMs, hasRun ? startedAtMs : null, options);

  if (replayRows) {
    state.runs.push(createRunRecord({ ...state, currentTimeMs: startedAtMs }, 'operator'));
    addReplayedSamples(state, replayRows);
  } else if (hasRun) {
    addEarlierRun(state, startedAtMs - RUN_START_INTERVAL_MS, options);
    addCurrentRun(state, startedAtMs, options);
  } else {
    addIdleSamples(state);
  }
  for (const controlLoop of Object.values(state.controlLoops)) {
    recordReading(state, controlLoop);
  }
  return state;
}

/** The controller was switched off between this run and the current one. */
function addEarlierRun(
  state: ControllerState,
  startedAtMs: number,
  options: ScenarioOptions,
): void {
  const run = createEarlierRun(state, startedAtMs);
  state.runs.push(run.record);
  addEarlierRunAlarm(state.alarmLog, run.range);
  addRunSamples(state, run, startedAtMs);
  state.history.removeRange({
    fromMs: run.range.toMs + UPTIME_AFTER_RUN_MS,
    toMs: state.bootedAtMs,
  });
  if (options.pastEventCount === undefined) {
    addRunEvents(state.eventLog, run);
  }
}

function addCurrentRun(
  state: ControllerState,
  startedAtMs: number,
  options: ScenarioOptions,
): void {
  const { pastAlarmCount = 3, openAlarmCount = 0, pastEventCount } = options;
  const run = createCurrentRun(state, startedAtMs);
  state.runs.push(run.record);
  addPastAlarms(state.alarmLog, run.range, pastAlarmCount, openAlarmCount);
  addRunSamples(state, run, state.bootedAtMs);
  if (pastEventCount === undefined) {
    addRunEvents(state.eventLog, run);
  } else {
    addNotes(state.eventLog, run.range, pastEventCount);
  }
}

/** `startedAtMs` is the start of the run in progress; null if there is none. */
function createStateWithoutHistory(
  currentTimeMs: number,
  startedAtMs: number | null,
  options: ScenarioOptions,
): ControllerState {
  const bootedAtMs = (startedAtMs ?? currentTimeMs) - UPTIME_BEFORE_RUN_MS;
  return {
    id: options.id ?? 'stand-in-reactor-2',
    name: options.name ?? 'Reactor-2',
    firmwareVersion: '2.1',
    isLicensed: true,
    connectionMode: 'online',
    createdAtMs: currentTimeMs,
    currentTimeMs,
    bootedAtMs,
    runs: [],
    users: createUsers(options.userCount ?? ACCOUNTS.length, bootedAtMs),
    sessionsByToken: new Map(),
    sessionsByMonitorToken: new Map(),
    controlLoops: startedAtMs === null ? createIdleControlLoops() : createRunningControlLoops(),
    probes: createProbes(startedAtMs),
    writeDelayMs: DEFAULT_WRITE_DELAY_MS,
    pendingWrites: [],
    alarmLog: new AlarmLog(),
    eventLog: new EventLog(),
    history: new SampleHistory(),
    logger: startedAtMs === null ? new DataLogger() : createRunningLogger(startedAtMs, options),
    currentVesselId: INITIAL_VESSEL_ID,
    network: { mode: 'dhcp', ...DHCP_LEASE, remoteEnabled: false },
    settingsRevision: 0,
    settingsSnapshot: '',
  };
}

function createUsers(userCount: number, createdAtMs: number): User[] {
  return Array.from({ length: userCount }, (_, index) => {
    const viewer: NewUser = { name: `user${index + 1}`, password: 'viewer123', role: 'viewer' };
    return createUser(ACCOUNTS[index] ?? viewer, createdAtMs);
  });
}

function createRunningLogger(
  runStartedAtMs: number,
  { logFileCount = 1 }: ScenarioOptions,
): DataLogger {
  const logger = new DataLogger();
  for (let fileIndex = logFileCount - 1; fileIndex >= 0; fileIndex -= 1) {
    const timeMs = runStartedAtMs - fileIndex * PAST_LOG_FILE_DURATION_MS;
    logger.stopLogging(timeMs);
    logger.startLogging(timeMs);
  }
  return logger;
}
