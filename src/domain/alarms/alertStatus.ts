import { formatClockTime } from '../timeFormat';
import type { UserMessage } from '../userMessage';

/** Android's lowest alarm volume is one step of seven. */
const MIN_AUDIBLE_VOLUME = 0.2;
const MAY_NOT_ALERT_TITLE = 'This phone may not alert you';

interface AlertConditions {
  areNotificationsEnabled: boolean;
  isOnCall: boolean;
  isPermissionGranted: boolean;
  /** Whether the phone's settings let notifications make a sound. */
  isSoundEnabled: boolean;
  /** From 0 to 1; null if it is unknown. */
  ringVolume: number | null;
  /** Whether the phone refused a notification, the sound or the background service. */
  hasFailure: boolean;
  canRunInBackground: boolean;
  isBatteryRestricted: boolean;
  isConnectionLost: boolean;
  areAlarmsLost: boolean;
  /** The parameters that the controller no longer updates. */
  frozenLabels: readonly string[];
  /** Null if alerts outlast the session. */
  alertsEndAtMs: number | null;
}

/** What the app displays under "Will this phone alert me?" */
export interface AlertStatus extends UserMessage {
  /** What prevents or endangers alerts; `settings` can be fixed on this phone. */
  problem: 'settings' | 'connection' | 'frozenValues' | null;
}

export function getAlertStatus(conditions: AlertConditions): AlertStatus {
  const settingsMessage = findSettingsProblem(conditions);
  if (settingsMessage) {
    return { problem: 'settings', ...settingsMessage };
  }
  return findDataProblem(conditions) ?? describeCoverage(conditions);
}

function findSettingsProblem(conditions: AlertConditions): UserMessage | null {
  const { isOnCall, ringVolume, canRunInBackground } = conditions;
  if (!conditions.areNotificationsEnabled) {
    return {
      title: 'This phone will not alert you',
      detail: 'Notifications are off. Alarms appear only in the app.',
    };
  }
  if (!conditions.isPermissionGranted) {
    return {
      title: isOnCall ? MAY_NOT_ALERT_TITLE : 'This phone will not alert you',
      detail: 'The phone blocks this app’s notifications.',
    };
  }
  if (conditions.hasFailure) {
    return {
      title: MAY_NOT_ALERT_TITLE,
      detail:
        'The phone refused a request from the app. Switch notifications off and on, then test the alarm.',
    };
  }
  if (isOnCall && ringVolume !== null && ringVolume < MIN_AUDIBLE_VOLUME) {
    return {
      title: MAY_NOT_ALERT_TITLE,
      detail: `The ${canRunInBackground ? 'alarm' : 'media'} volume is almost off. Turn it up.`,
    };
  }
  if (!conditions.isSoundEnabled) {
    return {
      title: MAY_NOT_ALERT_TITLE,
      detail: 'The phone’s settings make this app’s notifications silent.',
    };
  }
  return null;
}

function findDataProblem({
  isConnectionLost,
  areAlarmsLost,
  frozenLabels,
}: AlertConditions): AlertStatus | null {
  if (isConnectionLost) {
    return {
      problem: 'connection',
      title: MAY_NOT_ALERT_TITLE,
      detail: 'It is offline. Missed alarms arrive when the connection is back.',
    };
  }
  if (areAlarmsLost) {
    return {
      problem: 'connection',
      title: 'No alerts while alarms cannot be read',
      detail: 'Missed alarms arrive once the controller sends them.',
    };
  }
  if (frozenLabels.length > 0) {
    return {
      problem: 'frozenValues',
      title: `No alerts for ${frozenLabels.join(', ')}`,
      detail: 'The controller has stopped updating the values. Check the controller.',
    };
  }
  return null;
}

function describeCoverage({
  isOnCall,
  alertsEndAtMs,
  isBatteryRestricted,
  canRunInBackground,
}: AlertConditions): AlertStatus {
  const subject = isOnCall ? 'Alerts' : 'Only chimes';
  const title =
    alertsEndAtMs === null
      ? `${subject} are on`
      : `${subject} until ${formatClockTime(alertsEndAtMs)}`;
  if (isBatteryRestricted) {
    return {
      problem: 'settings',
      title,
      detail: 'Battery saving can interrupt them while the screen is off.',
    };
  }
  return {
    problem: null,
    title,
    detail: canRunInBackground
      ? 'Also while the screen is off.'
      : 'Only while this app is on screen.',
  };
}
