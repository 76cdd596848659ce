import type { Hono } from 'hono';
import * as v from 'valibot';

import type { ControllerUser, UserChange } from '../../../src/domain/users/user';
import { RefusalError, throwNotFound } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody } from '../http/validation';
import { describeChanges } from '../records/describeChanges';
import { recordChange } from '../records/events';
import { abortUserCalibrations } from '../simulation/calibration';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';
import { createUser, isUserLocked, ROLES, type User } from '../users';

// With the `u` flag, a quantifier counts code points. A lone surrogate (Cs) has no URL encoding.
const nameSchema = v.pipe(
  v.string(),
  v.regex(/^.{3,20}$/su, 'A name needs 3 to 20 characters.'),
  v.regex(/^[^\p{Cc}\p{Cs}]*$/u, 'A name cannot contain control characters.'),
  v.check((name) => name === name.trim(), 'A name cannot start or end with a space.'),
);
const passwordSchema = v.pipe(
  v.string(),
  v.regex(/^.{6,}$/su, 'A password needs at least 6 characters.'),
);
const roleSchema = v.picklist(ROLES);

const newUserSchema = v.strictObject({
  name: nameSchema,
  role: roleSchema,
  password: passwordSchema,
});
const userChangeSchema = v.union(
  [
    v.strictObject({ role: roleSchema }),
    v.strictObject({ password: passwordSchema }),
    v.strictObject({ locked: v.literal(false) }),
  ],
  'body must have exactly one of a known role, password and locked: false',
);

export function addUserRoutes(router: Hono, state: ControllerState): void {
  router.get('/users', requireRole(state, 'admin'), (context) => {
    return context.json(state.users.map(serializeUser));
  });

  router.post('/users', requireRole(state, 'admin'), async (context) => {
    const user = createUser(await parseBody(context.req, newUserSchema), state.currentTimeMs);
    assertNameUnused(state, user.name);
    state.users.push(user);
    const text = `User ${user.name} added as ${user.role}`;
    recordChange(state, context.var.user.name, text, { minimumRole: 'admin' });
    return context.json(serializeUser(user), 201);
  });

  router.put('/users/:name', requireRole(state, 'admin'), async (context) => {
    const user = getUser(state, context.req.param('name'));
    const text = changeUser(state, user, await parseBody(context.req, userChangeSchema));
    recordChange(state, context.var.user.name, text, { minimumRole: 'admin' });
    return context.body(null, 204);
  });

  router.delete('/users/:name', requireRole(state, 'admin'), (context) => {
    const user = getUser(state, context.req.param('name'));
    assertNotLastAdmin(state, user);
    state.users = state.users.filter((candidate) => candidate !== user);
    revokeSessions(state, user);
    const text = `User ${user.name} deleted`;
    recordChange(state, context.var.user.name, text, { minimumRole: 'admin' });
    return context.body(null, 204);
  });
}

function getUser({ users }: ControllerState, userName: string): User {
  const user = users.find(({ name }) => name === userName);
  return user ?? throwNotFound(`user named ${userName}`);
}

function serializeUser(user: User): ControllerUser {
  const { name, role, createdAtMs } = user;
  return { name, role, locked: isUserLocked(user), createdAt: formatTimestamp(createdAtMs) };
}

/** Returns the event's text; null if nothing visible changes. */
function changeUser(state: ControllerState, user: User, change: UserChange): string | null {
  if ('locked' in change) {
    const wasLocked = isUserLocked(user);
    user.failedLoginCount = 0;
    return wasLocked ? `User ${user.name} unlocked` : null;
  }
  if ('password' in change) {
    user.password = change.password;
    revokeSessions(state, user);
    return `User ${user.name}: password changed`;
  }
  const text = describeChanges(`User ${user.name}:`, user, change, { role: {} });
  if (change.role !== user.role) {
    assertNotLastAdmin(state, user);
    user.role = change.role;
    revokeSessions(state, user);
  }
  return text;
}

/** Also ends the user's calibrations in progress, as a logout does. */
function revokeSessions(state: ControllerState, user: User): void {
  for (const session of state.sessionsByToken.values()) {
    if (session.user === user) {
      session.isRevoked = true;
    }
  }
  abortUserCalibrations(state, user.name);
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
