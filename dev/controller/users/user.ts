import type { ControllerUser, NewUser } from '../../../src/domain/users/user';
import { formatTimestamp } from '../time';

const LOCKOUT_FAILURE_COUNT = 5;

export interface User extends NewUser {
  createdAtMs: number;
  /** Wrong passwords since the last successful login or unlock. */
  failedLoginCount: number;
}

export function createUser(newUser: NewUser, createdAtMs: number): User {
  return { ...newUser, createdAtMs, failedLoginCount: 0 };
}

export function isUserLocked(user: User): boolean {
  return user.failedLoginCount >= LOCKOUT_FAILURE_COUNT;
}

/** Returns the user in the wire format. */
export function serializeUser(user: User): ControllerUser {
  const { name, role, createdAtMs } = user;
  return { name, role, locked: isUserLocked(user), createdAt: formatTimestamp(createdAtMs) };
}
