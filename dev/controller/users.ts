import type { Role } from '../../src/domain/users/role';
import type { NewUser } from '../../src/domain/users/user';

export const ACCOUNTS: readonly NewUser[] = [
  { name: 'admin', password: 'admin123', role: 'admin' },
  { name: 'operator', password: 'operator123', role: 'operator' },
  { name: 'viewer', password: 'viewer123', role: 'viewer' },
];

/** Each role has the rights of those before it. */
export const ROLES: readonly Role[] = ['viewer', 'operator', 'admin'];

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

export function hasMinimumRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}
