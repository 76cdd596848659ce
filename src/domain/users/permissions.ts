import { type Role, ROLES } from './role';

/** The lowest role that may perform each action. The controller enforces the same. */
export const REQUIRED_ROLES = {
  acknowledgeAlarm: 'operator',
  addEvent: 'operator',
  calibrate: 'operator',
  changeAlarmLimits: 'operator',
  changeFeed: 'operator',
  changeParameter: 'operator',
  changeRun: 'operator',
  readPid: 'operator',
  changeLogger: 'admin',
  changeNetwork: 'admin',
  changePid: 'admin',
  changeVessel: 'admin',
  endOtherUsersCalibration: 'admin',
  manageUsers: 'admin',
} as const satisfies Record<string, Role>;

export type Action = keyof typeof REQUIRED_ROLES;

export function isPermitted(role: Role, action: Action): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(REQUIRED_ROLES[action]);
}
