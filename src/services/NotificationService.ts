export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces the one with the same `id`. */
  id: string;
  /** `title` and `body` are plain text. */
  title: string;
  body: string;
  /** `status` notifications report whether the phone is still monitoring. */
  category: 'alarm' | 'status';
  /** Reported with a press on this notification. */
  controllerId?: string;
  /** Adds a Silence action, which does not open the app. */
  canSilence?: boolean;
  /**
   * Plays the alarm sound, for a scheduled notification that may be due while the app cannot ring.
   * iOS plays it once. Android loops it until the notification is removed, which any press does.
   */
  isRinging?: boolean;
}

export interface NotificationPress {
  action: 'open' | 'silence';
  category: LocalNotification['category'];
  controllerId: string | undefined;
}

/** Calls that show, schedule or cancel take effect in the order in which they were made. */
export interface NotificationService {
  /** `denied` also when the user has blocked only one of the app's categories. */
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already decided. */
  requestPermission: () => Promise<void>;
  /** False if the user has muted or lowered one of the Android channels, or turned off iOS sounds. */
  isSoundEnabled: () => Promise<boolean>;
  /** A tap does not dismiss the notification. With `isSilent` it neither sounds nor pops up. */
  showNotification: (
    notification: LocalNotification,
    options: { isSilent: boolean },
  ) => Promise<void>;
  /**
   * Shows `notification` with sound after `delayMs`, even if the app is suspended or closed by then.
   * Removes a displayed or scheduled notification with the same `id`.
   */
  scheduleNotification: (notification: LocalNotification, delayMs: number) => Promise<void>;
  /** Removes the notification, whether displayed or scheduled. */
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Calls `listener` for every press. One that launched the app is included, possibly twice. */
  setTapListener: (listener: (press: NotificationPress) => void) => void;
}
