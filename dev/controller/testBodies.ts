// Valid request bodies that several test files send. Each differs from the initial state.
import type { CalibrationWrite } from '../../src/domain/calibration/calibration';
import type { PidSettings } from '../../src/domain/parameters/pid';
import type { NetworkConfig } from '../../src/domain/settings/network';
import type { NewUser } from '../../src/domain/users/user';
import { DHCP_LEASE } from './dhcpLease';

export const NEW_USER: NewUser = { name: 'maria', role: 'viewer', password: 'secret' };
export const NETWORK_CONFIG: NetworkConfig = { mode: 'dhcp', ...DHCP_LEASE, remoteEnabled: true };
export const PID_SETTINGS: PidSettings = { parameterKey: 'pH', p: 25, i: 300, d: 0, deadband: 0 };

export const ONE_POINT_RESULT: CalibrationWrite = {
  status: 'saved',
  type: 'pH1pt',
  points: [{ ref: 7, raw: 3 }],
  slope: 98.5,
  zero: 3,
};

export const PUMP_RESULT: CalibrationWrite = {
  status: 'saved',
  type: 'pump',
  points: [{ ref: 4, raw: 120 }],
  slope: 120,
  zero: 0,
};
