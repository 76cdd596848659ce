import { Hono } from 'hono';
import { object, string } from 'yup';

import type { SessionGrant } from '../../../src/domain/connection/session';
import { endUserCalibrations } from '../calibration/lifecycle';
import { parseBody } from '../http/parseBody';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';
import { formatTimestamp, HOUR_MS } from '../time';
import { isUserLocked, type User } from '../users/user';

const SESSION_DURATION_MS = 8 * HOUR_MS;
const MONITOR_DURATION_MS = 14 * 24 * HOUR_MS;

const loginSchema = object({ user: string().defined(), password: string().defined() });

export function createSessionRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.post('/login', async (context) => {
    const { user: userName, password } = await parseBody(context.req, loginSchema);
    if (!state.isLicensed) {
      throw new RefusalError('NOT_LICENSED', 'The advanced package is not enabled.');
    }
    const user = authenticateUser(state, userName, password);
    return context.json(startSession(state, user));
  });

  routes.post('/logout', requireRole(state, 'viewer'), (context) => {
    const { session } = context.var;
    session.isRevoked = true;
    if (!session.parentSession) {
      endUserCalibrations(state, session.user.name);
    }
    return context.body(null, 204);
  });

  return routes;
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

function startSession(state: ControllerState, user: User): SessionGrant & { monitorToken: string } {
  const token = crypto.randomUUID();
  const monitorToken = crypto.randomUUID();
  const session = {
    user,
    expiresAtMs: state.currentTimeMs + SESSION_DURATION_MS,
    isRevoked: false,
  };
  state.sessionsByToken.set(token, session);
  state.sessionsByMonitorToken.set(monitorToken, {
    ...session,
    expiresAtMs: state.currentTimeMs + MONITOR_DURATION_MS,
    parentSession: session,
  });
  return { token, monitorToken, role: user.role, expiresAt: formatTimestamp(session.expiresAtMs) };
}
