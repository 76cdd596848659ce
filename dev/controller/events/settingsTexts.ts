// Each function takes the state before the write, and returns null if nothing changes.
import type { LoggerChange } from '../../../src/domain/settings/logger';
import type { NetworkConfig } from '../../../src/domain/settings/network';
import type { Vessel } from '../../../src/domain/settings/vessel';
import type { UserChange } from '../../../src/domain/users/user';
import type { DataLogger } from '../logger/DataLogger';
import { isUserLocked, type User } from '../users/user';
import { describeChangedFields } from './describeChangedFields';
import { formatOnOff } from './valueFormat';

export function describeUserChange(user: User, change: UserChange): string | null {
  const subject = `User ${user.name}`;
  if ('locked' in change) {
    return isUserLocked(user) ? `${subject} unlocked` : null;
  }
  if ('password' in change) {
    return `${subject}: password changed`;
  }
  return describeChangedFields(`${subject}:`, user.role, change.role, [
    { name: 'role', formatValue: String },
  ]);
}

export function describeLoggerChange(logger: DataLogger, change: LoggerChange): string | null {
  if ('intervalSec' in change) {
    return describeChangedFields('Data logger', logger.intervalSec, change.intervalSec, [
      { name: 'interval', formatValue: String, unit: 's' },
    ]);
  }
  if (change.running === logger.isRunning) {
    return null;
  }
  return change.running ? 'Data logger started' : 'Data logger stopped';
}

/** Selecting the current vessel again is a change too, because it resets the setpoints. */
export function describeVesselChange(oldVessel: Vessel, newVessel: Vessel): string {
  return oldVessel.id === newVessel.id
    ? `Vessel ${newVessel.label} reset to its default setpoints`
    : `Vessel changed from ${oldVessel.label} to ${newVessel.label}`;
}

export function describeNetworkChange(
  oldConfig: NetworkConfig,
  newConfig: NetworkConfig,
): string | null {
  return describeChangedFields('Network', oldConfig, newConfig, [
    { name: 'IP mode', formatValue: ({ mode }) => (mode === 'dhcp' ? 'DHCP' : 'Static') },
    { name: 'address', formatValue: ({ ip }) => ip },
    { name: 'mask', formatValue: ({ mask }) => mask },
    { name: 'gateway', formatValue: ({ gateway }) => gateway },
    { name: 'remote access', formatValue: ({ remoteEnabled }) => formatOnOff(remoteEnabled) },
  ]);
}
