import { range, sum } from 'd3-array';

import type { PumpKey } from '../../../src/domain/parameters/parameter';
import { PUMP_KEYS } from '../parameters';
import { AlarmLog } from '../records/AlarmLog';
import { DataLogger } from '../records/DataLogger';
import { SampleHistory } from '../records/SampleHistory';
import { recordReading } from '../simulation/sensor';
import type { ControllerState } from '../state';
import { HOUR_MS } from '../time';
import { ACCOUNTS, createUser } from '../users';
import { INITIAL_VESSEL_ID } from '../vessels';
import { addCurrentRun, type HistoryOptions } from './currentRun';
import { addEarlierRun } from './earlierRun';
import { createIdleControlLoops, createRunningControlLoops } from './initialControlLoops';
import { createProbes } from './initialProbes';
import type { LoggerRow } from './parseLoggerCsv';
import { addReplayedRun, getReplayDurationMs } from './replayedRun';

const UPTIME_BEFORE_RUN_MS = 2 * HOUR_MS;
const RUN_START_INTERVAL_MS = 7 * 24 * HOUR_MS;
const DEFAULT_WRITE_DELAY_MS = 800;
const INTEGRATION_STEP_COUNT = 500;

/** The addresses that the stand-in reports in `dhcp` mode. It does not listen on them. */
export const DHCP_LEASE = { ip: '10.0.0.42', mask: '255.255.255.0', gateway: '10.0.0.1' };

export interface ScenarioOptions extends HistoryOptions {
  id?: string;
  name?: string;
  /** The users after those of `ACCOUNTS` are viewers named user4 and so on. */
  userCount?: number;
  /** The newest log file starts with the run, and each other covers 1 h before it. */
  logFileCount?: number;
  /** How long ago the current run started, up to 3,360; 0 means that no run was ever started. */
  runHours?: number;
  /** A recorded run in ascending order of time. Overrides `runHours` and `HistoryOptions`. */
  replayRows?: readonly LoggerRow[];
}

export function createInitialState(timeMs: number, options: ScenarioOptions): ControllerState {
  const { replayRows, runHours = 18, logFileCount = 1 } = options;
  const runDurationMs = replayRows ? getReplayDurationMs(replayRows) : runHours * HOUR_MS;
  const startedAtMs = timeMs - Math.round(runDurationMs);
  const state = createIdleState(timeMs, startedAtMs - UPTIME_BEFORE_RUN_MS, options);

  if (replayRows) {
    setUpRun(state, startedAtMs, logFileCount);
    addReplayedRun(state, startedAtMs, replayRows);
  } else if (runHours > 0) {
    setUpRun(state, startedAtMs, logFileCount);
    addEarlierRun(state, startedAtMs - RUN_START_INTERVAL_MS);
    addCurrentRun(state, startedAtMs, options);
  } else {
    addIdleSamples(state);
  }
  PUMP_KEYS.forEach((key) => addFedVolume(state, key, startedAtMs));
  Object.values(state.controlLoops).forEach((controlLoop) => recordReading(state, controlLoop));
  return state;
}

function createIdleState(
  currentTimeMs: number,
  bootedAtMs: number,
  { id = 'stand-in-reactor-2', name = 'Reactor-2', userCount = ACCOUNTS.length }: ScenarioOptions,
): ControllerState {
  const users = range(userCount).map((index) => {
    const viewer = { name: `user${index + 1}`, password: 'viewer123', role: 'viewer' } as const;
    return createUser(ACCOUNTS[index] ?? viewer, bootedAtMs);
  });
  return {
    id,
    name,
    firmwareVersion: '2.1',
    isLicensed: true,
    connectionMode: 'online',
    createdAtMs: currentTimeMs,
    currentTimeMs,
    bootedAtMs,
    runs: [],
    users,
    sessionsByToken: new Map(),
    sessionsByMonitorToken: new Map(),
    controlLoops: createIdleControlLoops(),
    probes: createProbes(null),
    writeDelayMs: DEFAULT_WRITE_DELAY_MS,
    pendingWrites: [],
    alarmLog: new AlarmLog(),
    eventLog: [],
    history: new SampleHistory(),
    logger: new DataLogger(),
    currentVesselId: INITIAL_VESSEL_ID,
    network: { mode: 'dhcp', ...DHCP_LEASE, remoteEnabled: false },
    settingsRevision: 0,
    settingsSnapshot: '',
  };
}

function setUpRun(state: ControllerState, startedAtMs: number, logFileCount: number): void {
  state.controlLoops = createRunningControlLoops();
  state.probes = createProbes(startedAtMs);
  for (let fileIndex = logFileCount - 1; fileIndex >= 0; fileIndex -= 1) {
    state.logger.stopLogging(startedAtMs - fileIndex * HOUR_MS);
    state.logger.startLogging(startedAtMs - fileIndex * HOUR_MS);
  }
}

function addIdleSamples(state: ControllerState): void {
  const stateAtBoot = { ...state, currentTimeMs: state.bootedAtMs };
  Object.values(state.controlLoops).forEach((loop) => recordReading(stateAtBoot, loop));
}

/** Integrates the pump's history since `startedAtMs`, to the nearest millilitre. */
function addFedVolume(state: ControllerState, key: PumpKey, startedAtMs: number): void {
  const { pump } = state.controlLoops[key];
  const stepMs = (state.currentTimeMs - startedAtMs) / INTEGRATION_STEP_COUNT;
  const timesMs = range(INTEGRATION_STEP_COUNT).map((step) => startedAtMs + (step + 0.5) * stepMs);
  const fullFlowMs = (stepMs * sum(timesMs, (timeMs) => state.history.getValue(key, timeMs))) / 100;
  pump.totalVolumeMl = Math.round((pump.maxFlowMlPerHour * fullFlowMs) / HOUR_MS);
}
