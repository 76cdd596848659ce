import type { MiddlewareHandler } from 'hono';

import type { Role } from '../../../src/domain/users/role';
import type { ControllerState, Session } from '../state';
import { hasMinimumRole } from '../users/roles';
import { RefusalError } from './RefusalError';

/** Requires a valid session of at least `minimumRole`, and provides it as `context.var.session`. */
export function requireRole(
  state: ControllerState,
  minimumRole: Role,
): MiddlewareHandler<{ Variables: { session: Session } }> {
  return async (context, next) => {
    const session = getValidSession(state, context.req.header('Authorization'));
    if (!hasMinimumRole(session.user.role, minimumRole)) {
      throw new RefusalError('NOT_PERMITTED', `This action needs the ${minimumRole} role.`);
    }
    context.set('session', session);
    await next();
  };
}

function getValidSession(state: ControllerState, authorizationHeader: string | undefined): Session {
  const token = authorizationHeader?.match(/^Bearer (.+)$/)?.[1];
  const session = token && state.sessionsByToken.get(token);
  if (!session) {
    throw new RefusalError('UNKNOWN_TOKEN', 'The controller does not know this session.');
  }
  if (session.isRevoked) {
    throw new RefusalError('SESSION_REVOKED', 'The session was ended.');
  }
  if (state.currentTimeMs >= session.expiresAtMs) {
    throw new RefusalError('SESSION_EXPIRED', 'The session has expired.');
  }
  return session;
}
