import type { HonoRequest, MiddlewareHandler } from 'hono';

import type { Role } from '../../../src/domain/users/role';
import type { ControllerState, Session } from '../state';
import { hasMinimumRole, type User } from '../users';
import { RefusalError } from './RefusalError';

const MONITOR_ROUTES = ['GET /status', 'GET /parameters', 'GET /alarms', 'POST /logout'];

/** Requires a valid session of at least `minimumRole`, and provides it in `context.var`. */
export function requireRole(
  state: ControllerState,
  minimumRole: Role,
): MiddlewareHandler<{ Variables: { session: Session; user: User } }> {
  return async (context, next) => {
    const { method, path } = context.req;
    const session = authenticateRequest(state, context.req);
    if (session instanceof RefusalError) {
      throw session;
    }
    if (session.parentSession && !MONITOR_ROUTES.includes(`${method} ${path}`)) {
      throw new RefusalError('NOT_PERMITTED', 'This action needs a new sign-in.');
    }
    if (!hasMinimumRole(session.user.role, minimumRole)) {
      throw new RefusalError('NOT_PERMITTED', `This action needs the ${minimumRole} role.`);
    }
    context.set('session', session);
    context.set('user', session.user);
    await next();
  };
}

/** Returns the session of the request's token if it is valid, and otherwise the refusal. */
export function authenticateRequest(
  state: ControllerState,
  request: HonoRequest,
): Session | RefusalError {
  const token = request.header('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
  const session = state.sessionsByToken.get(token) ?? state.sessionsByMonitorToken.get(token);
  if (!session) {
    return new RefusalError('UNKNOWN_TOKEN', 'The controller does not know this session.');
  }
  if (session.isRevoked || session.parentSession?.isRevoked) {
    return new RefusalError('SESSION_REVOKED', 'The session was ended.');
  }
  if (state.currentTimeMs >= session.expiresAtMs) {
    return new RefusalError('SESSION_EXPIRED', 'The session has expired.');
  }
  return session;
}
