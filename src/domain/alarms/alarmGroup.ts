import { MINUTE_MS } from '../time';
import type { Alarm } from './alarm';
import { compareNewestFirst } from './alarmList';
import { getAlarmSeverity } from './severity';

const MIN_SOUND_INTERVAL_MS = 5 * MINUTE_MS;

/** The unacknowledged alarms of one parameter and type, which share one notification. */
export interface AlarmGroup {
  id: string;
  newestAlarm: Alarm;
  alarmCount: number;
}

/** The last time that a group's notification sounded, and for which alarm. */
export interface AlarmSound {
  alarmId: string;
  timeMs: number;
}

export function groupAlarms(alarms: readonly Alarm[]): AlarmGroup[] {
  const groupsById = new Map<string, AlarmGroup>();
  for (const alarm of [...alarms].sort(compareNewestFirst)) {
    const id = `alarm/${alarm.parameterKey}/${alarm.type}`;
    const group = groupsById.get(id) ?? { id, newestAlarm: alarm, alarmCount: 0 };
    group.alarmCount += 1;
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}

export function isSoundDue(
  { newestAlarm }: AlarmGroup,
  lastSound: AlarmSound,
  currentTimeMs: number,
): boolean {
  const isRecurrence = newestAlarm.id !== lastSound.alarmId;
  const isActiveAndCritical =
    newestAlarm.clearedAt === null && getAlarmSeverity(newestAlarm.type) === 'critical';
  // The absolute difference keeps a clock that was set back from silencing the alarm.
  return (
    (isRecurrence || isActiveAndCritical) &&
    Math.abs(currentTimeMs - lastSound.timeMs) >= MIN_SOUND_INTERVAL_MS
  );
}
