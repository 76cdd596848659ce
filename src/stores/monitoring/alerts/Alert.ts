import type { LocalNotification } from '../../../services/NotificationService';

/** One notification that should exist now, and whether it should wake the user. */
export interface Alert extends Pick<LocalNotification, 'id' | 'title' | 'body' | 'category'> {
  /** The notification chimes whenever this changes; with 0 it appears silently. */
  chimeCount: number;
  /** Rings a phone that is on call. */
  isUrgent: boolean;
  /** Has the phone itself show the notification this long after `chimeCount` last changed. */
  delayMs?: number;
}

/** Each `timeMs` is on the monotonic clock. */
export interface AlertRule {
  /** Updates the rule's own state, and returns its current alerts. */
  evaluateAlerts: (timeMs: number) => Alert[];
  /** Ends the urgency of the current alerts. */
  silenceAlerts?: (timeMs: number) => void;
}
