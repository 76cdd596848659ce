import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

/** Both are fixed in react-native-background-actions (RNBackgroundActionsTask.java). */
const SERVICE_NOTIFICATION_ID = '92901';
const SERVICE_CHANNEL_ID = 'RN_BACKGROUND_ACTIONS_CHANNEL';
/** Android 12 and later post the notification of a new service up to 10 s late. */
const MAX_NOTIFICATION_DELAY_MS = 10_000;

async function isServiceNotificationAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(SERVICE_CHANNEL_ID))
  );
}

/**
 * Whether the foreground service's notification should be displayed but is not. That is the only
 * sign that Android has stopped the service: `BackgroundActions.isRunning` remains true.
 */
export async function hasServiceStopped(startedAtMs: number): Promise<boolean> {
  const isNotificationDue = Date.now() - startedAtMs > MAX_NOTIFICATION_DELAY_MS;
  if (!isNotificationDue || !(await isServiceNotificationAllowed())) {
    return false;
  }
  const displayedNotifications = await notifee.getDisplayedNotifications();
  return !displayedNotifications.some(({ id }) => id === SERVICE_NOTIFICATION_ID);
}
