import type { Timestamp } from '../time';
import type { Role } from '../users/role';

export interface Credentials {
  userName: string;
  password: string;
}

/** What the controller issues for a correct password. Kept in memory only. */
export interface SessionGrant {
  token: string;
  /** Reads only what alerts need, and outlasts `token`. A controller need not issue one. */
  monitorToken?: string;
  role: Role;
  /** On the controller's clock. */
  expiresAt: Timestamp;
}

export interface Session extends SessionGrant {
  controllerId: string;
  userName: string;
}
