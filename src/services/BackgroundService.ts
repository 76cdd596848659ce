/** Keeps JavaScript timers running while the app is in the background. */
export interface BackgroundService {
  /**
   * Call only while the app is visible. `title` and `body` label the ongoing notification.
   * A repeated call keeps a running service, and restarts one that Android has stopped.
   * Starts and stops take effect in the order in which they were called.
   */
  startExecution: (title: string, body: string) => Promise<void>;
  stopExecution: () => Promise<void>;
  /** Whether battery optimisation can cut the app's network access while the phone is idle. */
  isBatteryRestricted: () => Promise<boolean>;
  openBatterySettings: () => Promise<void>;
}
