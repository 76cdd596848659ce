import type { PolledRoute } from '../connection/connection';
import { formatClockTime } from '../timeFormat';
import type { UserMessage } from '../userMessage';

interface AlertConditions {
  areNotificationsEnabled: boolean;
  isPermissionGranted: boolean;
  /** Whether the phone refused a notification or the background service. */
  hasFailure: boolean;
  canRunInBackground: boolean;
  isBatteryRestricted: boolean;
  lostRoute: PolledRoute | undefined;
  /** The parameters that the controller no longer updates. */
  staleLabels: readonly string[];
  expiresAtMs: number;
}

/** The answer to "will this phone alert me?" */
export interface AlertStatus extends UserMessage {
  /** What prevents or endangers alerts; `settings` can be fixed in the app's settings. */
  problem: 'settings' | 'connection' | 'staleValues' | null;
}

export function getAlertStatus(conditions: AlertConditions): AlertStatus {
  const title = `Alerts until ${formatClockTime(conditions.expiresAtMs)}`;
  const noAlertsTitle = 'This phone will not alert you';
  if (!conditions.areNotificationsEnabled) {
    return {
      problem: 'settings',
      title: noAlertsTitle,
      detail: 'Notifications are off. Alarms appear only in the app.',
    };
  }
  if (!conditions.isPermissionGranted) {
    return {
      problem: 'settings',
      title: noAlertsTitle,
      detail: 'The phone blocks this app’s notifications. Alarms appear only in the app.',
    };
  }
  if (conditions.hasFailure) {
    return {
      problem: 'settings',
      title: 'This phone may not alert you',
      detail:
        'The phone refused a request from the app. Switch notifications off and on, then send a test.',
    };
  }
  if (conditions.lostRoute === 'parameters') {
    return {
      problem: 'connection',
      title: 'No alerts while offline',
      detail: 'Missed alarms arrive when the connection is back.',
    };
  }
  if (conditions.lostRoute === 'alarms') {
    return {
      problem: 'connection',
      title: 'No alerts while alarms cannot be read',
      detail: 'Missed alarms arrive once the controller sends them.',
    };
  }
  if (conditions.staleLabels.length > 0) {
    return {
      problem: 'staleValues',
      title: `No alerts for ${conditions.staleLabels.join(', ')}`,
      detail: 'The controller has stopped updating the values. Check the controller.',
    };
  }
  if (conditions.isBatteryRestricted) {
    return {
      problem: 'settings',
      title,
      detail: 'Battery saving can interrupt them while the screen is off.',
    };
  }
  return {
    problem: null,
    title,
    detail: conditions.canRunInBackground
      ? 'Also while the screen is off.'
      : 'Only while this app is on screen.',
  };
}
