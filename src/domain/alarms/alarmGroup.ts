import { groups, sort } from 'd3-array';

import type { Alarm } from './alarm';
import { sortNewestFirst } from './alarmList';
import { getAlarmSeverity } from './severity';

/** Alarms of one parameter and type, which share one card and one notification. */
export interface AlarmGroup {
  id: string;
  /** The active alarm or, without one, the newest. */
  leadAlarm: Alarm;
  /** Newest first. */
  alarms: Alarm[];
}

/** Returns the most urgent group first and, among equally urgent ones, the newest. */
export function groupAlarms(alarms: readonly Alarm[]): AlarmGroup[] {
  const alarmGroups = groups(sortNewestFirst(alarms), getGroupId).flatMap(([id, groupedAlarms]) => {
    const leadAlarm = groupedAlarms.find(({ clearedAt }) => clearedAt === null) ?? groupedAlarms[0];
    return leadAlarm ? { id, leadAlarm, alarms: groupedAlarms } : [];
  });
  return sort(alarmGroups, ({ leadAlarm }) => getUrgencyRank(leadAlarm));
}

export function getGroupId({ parameterKey, type }: Alarm): string {
  return `alarm/${parameterKey}/${type}`;
}

export function includesAlarm({ alarms }: AlarmGroup, { id }: Alarm): boolean {
  return alarms.some((alarm) => alarm.id === id);
}

/** Returns 0 for the most urgent alarm. Each criterion outweighs all later ones. */
function getUrgencyRank({ clearedAt, acknowledgedAt, type }: Alarm): number {
  return (
    (clearedAt === null ? 0 : 4) +
    (acknowledgedAt === null ? 0 : 2) +
    (getAlarmSeverity(type) === 'critical' ? 0 : 1)
  );
}
