import { hasRole, type Role } from '../users/role';
import type { ConnectionStatus } from './connection';

export type WriterRole = Exclude<Role, 'viewer'>;

const ROLE_RESTRICTIONS: Record<WriterRole, string> = {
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
  requiredRole: WriterRole,
  connectionStatus: ConnectionStatus,
): string | null {
  return hasRole(role, requiredRole)
    ? CONNECTION_RESTRICTIONS[connectionStatus]
    : ROLE_RESTRICTIONS[requiredRole];
}
