import type { Timestamp } from '../time';
import type { Role } from './role';

export interface ControllerUser {
  name: string;
  role: Role;
  locked: boolean;
  createdAt: Timestamp;
}

export interface NewUser {
  name: string;
  role: Role;
  password: string;
}

export type UserChange = { role: Role } | { password: string } | { locked: false };

/** A locked administrator cannot sign in, and so does not count. */
export function isLastAdmin(user: ControllerUser, users: readonly ControllerUser[]): boolean {
  return (
    user.role === 'admin' &&
    !users.some(({ name, role, locked }) => name !== user.name && role === 'admin' && !locked)
  );
}
