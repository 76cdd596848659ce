import type { NewUser } from '../../../src/domain/users/user';
import { ACCOUNTS } from '../accounts';
import { createUser, type User } from './user';

/** Returns `userCount` users: those of `ACCOUNTS`, then numbered viewers. */
export function createInitialUsers(userCount: number, createdAtMs: number): User[] {
  return Array.from({ length: userCount }, (_, index) =>
    createUser(ACCOUNTS[index] ?? createViewerAccount(index + 1), createdAtMs),
  );
}

function createViewerAccount(userNumber: number): NewUser {
  return { name: `user${userNumber}`, password: 'viewer123', role: 'viewer' };
}
