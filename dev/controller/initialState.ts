import { DHCP_LEASE } from './dhcpLease';
import { recordReading } from './history/recordReading';
import { createInitialLogger } from './logger/initialLogger';
import type { Scenario } from './scenarios';
import { INITIAL_VESSEL_ID } from './simulation/vessels';
import type { ControllerState } from './state';
import { createInitialUsers } from './users/initialUsers';

const DEFAULT_WRITE_DELAY_MS = 800;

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
    sessionsByMonitorToken: new Map(),
    writeDelayMs: DEFAULT_WRITE_DELAY_MS,
    pendingWrites: [],
    logger: createInitialLogger(logFileCount, scenario.run.startedAtMs),
    currentVesselId: INITIAL_VESSEL_ID,
    network: { mode: 'dhcp', ...DHCP_LEASE, remoteEnabled: false },
    settingsRevision: 0,
    settingsSnapshot: '',
  };
  for (const controlLoop of Object.values(state.controlLoops)) {
    recordReading(state, controlLoop);
  }
  return state;
}
