import { getRefusal } from '../errors/ApiError';
import type { UserMessage } from '../userMessage';
import type { Controller } from './controller';

/** Why the controller ended a session. */
export type SessionEndReason = 'expired' | 'restarted' | 'revoked';

/** What the Sign-in screen opens with. */
export interface SignInPrompt {
  controller: Controller;
  /** The user to preselect. */
  userName?: string;
}

export const SESSION_END_MESSAGES: Record<SessionEndReason, Required<UserMessage>> = {
  expired: {
    title: 'Your session expired',
    detail: 'A sign-in lasts 8 hours. Sign in again to keep monitoring.',
  },
  restarted: {
    title: 'The controller restarted',
    detail: 'Sign in again and check your control loops.',
  },
  revoked: {
    title: 'The controller signed you out',
    detail: 'Your account may have been changed. Sign in again to keep monitoring.',
  },
};

/** Returns null unless the controller itself refused the token; a proxy's 401 has no such code. */
export function getSessionEndReason(error: unknown): SessionEndReason | null {
  switch (getRefusal(error)?.code) {
    case 'SESSION_EXPIRED':
      return 'expired';
    case 'UNKNOWN_TOKEN':
      return 'restarted';
    case 'SESSION_REVOKED':
      return 'revoked';
    default:
      return null;
  }
}
