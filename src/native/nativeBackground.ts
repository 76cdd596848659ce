import { Platform } from 'react-native';

// This import throws on iOS unless the library is linked there too, although only Android uses it.
import BackgroundActions from 'react-native-background-actions';
import notifee from 'react-native-notify-kit';

import type { BackgroundService } from '../services/BackgroundService';
import { hasServiceStopped } from './hasServiceStopped';
import { NOTIFICATION_ICON_COLOR, NOTIFICATION_ICON_NAME } from './notificationIcon';
import { SerialQueue } from './SerialQueue';

const START_TIMEOUT_MS = 10_000;

const queue = new SerialQueue();
let startedService: { title: string; body: string; startedAtMs: number } | null = null;

/**
 * Resolves once the service runs its task. `BackgroundActions.start` resolves earlier, when Android
 * can still refuse the service and when stopping it would crash the app.
 */
function startService(title: string, body: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutTimer = setTimeout(
      () => reject(new Error(`The foreground service did not start in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );

    // React Native fires timers in the background as long as a headless task is pending.
    function runTask(): Promise<void> {
      clearTimeout(timeoutTimer);
      resolve();
      return new Promise(() => undefined);
    }

    // Without `linkingURI`, a tap on the ongoing notification opens the app's launch activity.
    BackgroundActions.start(runTask, {
      taskName: 'monitoring',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
      color: NOTIFICATION_ICON_COLOR,
      // Must match plugins/withForegroundService.js. Android would end `dataSync` after 6 h.
      foregroundServiceType: ['connectedDevice'],
    }).catch(reject);
  });
}

function stopService(): Promise<void> {
  startedService = null;
  return BackgroundActions.stop();
}

/** Avoids a restart, during which the end of any other headless task would stop the new service. */
async function ensureService(title: string, body: string): Promise<void> {
  if (startedService === null || (await hasServiceStopped(startedService.startedAtMs))) {
    // The library can end only its latest task, so an earlier one must end first.
    await stopService();
    await startService(title, body);
    startedService = { title, body, startedAtMs: Date.now() };
  } else if (title !== startedService.title || body !== startedService.body) {
    await BackgroundActions.updateNotification({ taskTitle: title, taskDesc: body });
    startedService = { ...startedService, title, body };
  }
}

/**
 * Swiping the app away unmounts the React tree, but the service and the stores keep running.
 * If Android restarts the service in a new process, no task is registered and it stops itself.
 */
const androidBackground: BackgroundService = {
  startExecution: (title, body) => queue.enqueueOperation(() => ensureService(title, body)),
  stopExecution: () => queue.enqueueOperation(stopService),
  isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};

export const nativeBackground = Platform.OS === 'android' ? androidBackground : null;
