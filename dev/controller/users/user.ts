import type { ControllerUser } from '../../../src/domain/user';
import type { Account } from '../accounts';
import { formatTimestamp } from '../time';

const LOCKOUT_FAILURE_COUNT = 5;

export interface User extends Account {
  createdAtMs: number;
  /** Wrong passwords since the last successful login or unlock. */
  failedLoginCount: number;
}

export function createUser(account: Account, createdAtMs: number): User {
  return { ...account, createdAtMs, failedLoginCount: 0 };
}

export function isUserLocked(user: User): boolean {
  return user.failedLoginCount >= LOCKOUT_FAILURE_COUNT;
}

/** Returns the user in the wire format. */
export function readUser(user: User): ControllerUser {
  const { name, role, createdAtMs } = user;
  return { name, role, locked: isUserLocked(user), createdAt: formatTimestamp(createdAtMs) };
}
