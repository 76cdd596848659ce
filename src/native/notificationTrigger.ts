import { Platform } from 'react-native';
import notifee, { AlarmType, TimeUnit, type Trigger, TriggerType } from 'react-native-notify-kit';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';

/** A trigger's timestamp must still be in the future after iOS has truncated it to seconds. */
const MIN_DELAY_MS = 2 * SECOND_MS;
/** The library rejects a shorter interval. */
const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/** Whether `timeMs` is in the hour after daylight saving time ends, whose local times recur. */
function isInRepeatedHour(timeMs: number): boolean {
  return new Date(timeMs).getTimezoneOffset() > new Date(timeMs - HOUR_MS).getTimezoneOffset();
}

export function createTrigger(delayMs: number): Trigger {
  const dueAtMs = Date.now() + Math.max(delayMs, MIN_DELAY_MS);
  // The library passes a timestamp to iOS as a local time without an offset, so an ambiguous one
  // may never fire. An interval is unambiguous, but it repeats and has a minimum.
  if (Platform.OS === 'ios' && isInRepeatedHour(dueAtMs)) {
    return {
      type: TriggerType.INTERVAL,
      interval: Math.max(delayMs, MIN_INTERVAL_MS) / SECOND_MS,
      timeUnit: TimeUnit.SECONDS,
    };
  }
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: dueAtMs,
    // Exact in Doze if the app is exempt from battery optimisation or may set alarms; otherwise
    // the library falls back to an inexact alarm. The lock screen would show SET_ALARM_CLOCK
    // instead of the user's next wake-up alarm.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  };
}

export async function cancelIntervalTriggers(): Promise<void> {
  for (const { notification, trigger } of await notifee.getTriggerNotifications()) {
    if (trigger.type === TriggerType.INTERVAL && notification.id !== undefined) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
}
