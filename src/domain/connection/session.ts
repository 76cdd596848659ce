import type { Timestamp } from '../time';
import type { Role } from '../users/role';

export interface Credentials {
  userName: string;
  password: string;
}

/** What the controller issues for a correct password. Kept in memory only. */
export interface SessionGrant {
  token: string;
  role: Role;
  /** On the controller's clock. */
  expiresAt: Timestamp;
}

export interface Session extends SessionGrant {
  controllerId: string;
  userName: string;
}
