import { MINUTE_MS } from '../time';
import type { Alarm } from './alarm';
import { sortNewestFirst } from './alarmList';
import { getAlarmSeverity } from './severity';

const MIN_SOUND_INTERVAL_MS = 5 * MINUTE_MS;

/** The unacknowledged alarms of one parameter and type, which share one notification. */
export interface AlarmGroup {
  id: string;
  newestAlarm: Alarm;
  alarmIds: string[];
}

/** The last time that a group's notification sounded, and for which alarm. */
export interface AlarmSound {
  alarmId: string;
  timeMs: number;
}

export function groupAlarms(alarms: readonly Alarm[]): AlarmGroup[] {
  const groupsById = new Map<string, AlarmGroup>();
  for (const alarm of sortNewestFirst(alarms)) {
    const id = `alarm/${alarm.parameterKey}/${alarm.type}`;
    const group = groupsById.get(id) ?? { id, newestAlarm: alarm, alarmIds: [] };
    group.alarmIds.push(alarm.id);
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}

export function isSoundDue(
  { newestAlarm, alarmIds }: AlarmGroup,
  lastSound: AlarmSound,
  currentTimeMs: number,
): boolean {
  // An acknowledgement elsewhere and a new alarm can both fall between two polls.
  const wasAcknowledged = !alarmIds.includes(lastSound.alarmId);
  if (wasAcknowledged && Date.parse(newestAlarm.raisedAt) >= lastSound.timeMs) {
    return true;
  }
  const isRecurrence = newestAlarm.id !== lastSound.alarmId;
  const isActiveAndCritical =
    newestAlarm.clearedAt === null && getAlarmSeverity(newestAlarm.type) === 'critical';
  // The absolute difference keeps a clock that was set back from silencing the alarm.
  return (
    (isRecurrence || isActiveAndCritical) &&
    Math.abs(currentTimeMs - lastSound.timeMs) >= MIN_SOUND_INTERVAL_MS
  );
}
