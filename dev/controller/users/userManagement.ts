import type { NewUser, UserChange } from '../../../src/domain/users/user';
import { endUserCalibrations } from '../calibration/lifecycle';
import { RefusalError } from '../http/RefusalError';
import type { ControllerState } from '../state';
import { createUser, isUserLocked, type User } from './user';

export function addUser(state: ControllerState, newUser: NewUser): User {
  assertNameUnused(state, newUser.name);
  const user = createUser(newUser, state.currentTimeMs);
  state.users.push(user);
  return user;
}

export function changeUser(state: ControllerState, user: User, change: UserChange): void {
  if ('locked' in change) {
    user.failedLoginCount = 0;
  } else if ('password' in change) {
    user.password = change.password;
    revokeSessions(state, user);
  } else if (change.role !== user.role) {
    assertNotLastAdmin(state, user);
    user.role = change.role;
    revokeSessions(state, user);
  }
}

export function deleteUser(state: ControllerState, user: User): void {
  assertNotLastAdmin(state, user);
  state.users = state.users.filter((candidate) => candidate !== user);
  revokeSessions(state, user);
}

/** Also ends the user's calibrations in progress, as a logout does. */
function revokeSessions(state: ControllerState, user: User): void {
  for (const session of state.sessionsByToken.values()) {
    if (session.user === user) {
      session.isRevoked = true;
    }
  }
  endUserCalibrations(state, user.name);
}

function assertNameUnused({ users }: ControllerState, name: string): void {
  const existingUser = users.find((user) => normalizeName(user.name) === normalizeName(name));
  if (existingUser) {
    throw new RefusalError('USER_EXISTS', `A user named ${existingUser.name} already exists.`);
  }
}

function assertNotLastAdmin({ users }: ControllerState, user: User): void {
  const hasOtherAdmin = users.some(
    (candidate) => candidate !== user && candidate.role === 'admin' && !isUserLocked(candidate),
  );
  if (user.role === 'admin' && !hasOtherAdmin) {
    throw new RefusalError('LAST_ADMIN', 'The last admin cannot be deleted or demoted.');
  }
}

/** Uses upper case, because lower case would distinguish "Strauß" from "STRAUSS". */
function normalizeName(name: string): string {
  return name.normalize('NFKC').toUpperCase();
}
