import type { Hono } from 'hono';
import * as v from 'valibot';

import type { SessionGrant } from '../../../src/domain/connection/session';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody } from '../http/validation';
import { abortUserCalibrations } from '../simulation/calibration';
import type { ControllerState } from '../state';
import { formatTimestamp, HOUR_MS } from '../time';
import { isUserLocked, type User } from '../users';

const SESSION_DURATION_MS = 8 * HOUR_MS;
const MONITOR_DURATION_MS = 14 * 24 * HOUR_MS;

const loginSchema = v.strictObject({ user: v.string(), password: v.string() });

export function addSessionRoutes(router: Hono, state: ControllerState): void {
  router.get('/info', (context) => {
    const { id, name, firmwareVersion, isLicensed, users } = state;
    const userNames = users.map((user) => user.name);
    return context.json({ id, name, firmwareVersion, advancedLicensed: isLicensed, userNames });
  });

  router.post('/login', async (context) => {
    const { user: userName, password } = await parseBody(context.req, loginSchema);
    if (!state.isLicensed) {
      throw new RefusalError('NOT_LICENSED', 'The advanced package is not enabled.');
    }
    const user = authenticateUser(state, userName, password);
    return context.json(startSession(state, user));
  });

  router.post('/logout', requireRole(state, 'viewer'), (context) => {
    const { session } = context.var;
    session.isRevoked = true;
    if (!session.parentSession) {
      abortUserCalibrations(state, session.user.name);
    }
    return context.body(null, 204);
  });
}

function authenticateUser(state: ControllerState, userName: string, password: string): User {
  const user = state.users.find(({ name }) => name === userName);
  if (user && user.password !== password) {
    user.failedLoginCount += 1;
  }
  if (user && isUserLocked(user)) {
    throw new RefusalError('ACCOUNT_LOCKED', 'This account is locked.');
  }
  if (user?.password !== password) {
    throw new RefusalError('INVALID_CREDENTIALS', 'The user name or the password is wrong.');
  }
  user.failedLoginCount = 0;
  return user;
}

function startSession(state: ControllerState, user: User): SessionGrant {
  const token = crypto.randomUUID();
  const monitorToken = crypto.randomUUID();
  const expiresAtMs = state.currentTimeMs + SESSION_DURATION_MS;
  const session = { user, expiresAtMs, isRevoked: false };
  state.sessionsByToken.set(token, session);
  state.sessionsByMonitorToken.set(monitorToken, {
    ...session,
    expiresAtMs: state.currentTimeMs + MONITOR_DURATION_MS,
    parentSession: session,
  });
  return { token, monitorToken, role: user.role, expiresAt: formatTimestamp(expiresAtMs) };
}
