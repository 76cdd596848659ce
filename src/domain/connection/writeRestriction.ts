import { type Action, isPermitted, REQUIRED_ROLES } from '../users/permissions';
import type { Role } from '../users/role';
import type { ConnectionStatus } from './connection';

const ROLE_RESTRICTIONS = {
  operator: 'Viewers cannot make changes. Sign in as an operator.',
  admin: 'Only an administrator can change this.',
};

export const CONNECTION_RESTRICTIONS: Record<ConnectionStatus, string | null> = {
  connecting: 'Available once the values are up to date.',
  lost: 'Available once the connection is back.',
  live: null,
};

/** Returns why a write is unavailable, as text for the user, or null if it is available. */
export function getWriteRestriction(
  role: Role,
  action: Action,
  connectionStatus: ConnectionStatus,
): string | null {
  return isPermitted(role, action)
    ? CONNECTION_RESTRICTIONS[connectionStatus]
    : ROLE_RESTRICTIONS[REQUIRED_ROLES[action]];
}
