import type { Role } from '../../../src/domain/users/role';

/** Each role has the rights of those before it. */
export const ROLES: readonly Role[] = ['viewer', 'operator', 'admin'];

export function hasMinimumRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}
