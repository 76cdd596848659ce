import type { Page } from '../page';
import type { ParameterKey } from '../parameters/parameter';
import type { Alarm, AlarmType } from './alarm';
import { getAlarmSeverity } from './severity';

const MAX_MARKED_ALARM_COUNT = 100;

export interface AlarmFilter {
  parameterKey?: ParameterKey;
  type?: AlarmType;
}

export function compareNewestFirst(first: Alarm, second: Alarm): number {
  return Date.parse(second.raisedAt) - Date.parse(first.raisedAt);
}

/** Orders unacknowledged before acknowledged, then by severity, then active before cleared. */
export function compareMostUrgentFirst(first: Alarm, second: Alarm): number {
  const comparePriority = (hasPriority: (alarm: Alarm) => boolean): number =>
    Number(hasPriority(second)) - Number(hasPriority(first));
  return (
    comparePriority((alarm) => alarm.acknowledgedAt === null) ||
    comparePriority((alarm) => getAlarmSeverity(alarm.type) === 'critical') ||
    comparePriority((alarm) => alarm.clearedAt === null) ||
    compareNewestFirst(first, second)
  );
}

export function matchesAlarmFilter(alarm: Alarm, { parameterKey, type }: AlarmFilter): boolean {
  return (
    (parameterKey === undefined || alarm.parameterKey === parameterKey) &&
    (type === undefined || alarm.type === type)
  );
}

/** Applies `polledAlarms` to `history`, except those that belong to a page not yet loaded. */
export function mergeAlarmHistory(history: Page<Alarm>, polledAlarms: Iterable<Alarm>): Alarm[] {
  const oldestAlarm = history.hasMore ? history.items.at(-1) : undefined;
  const alarmsById = new Map(history.items.map((alarm) => [alarm.id, alarm]));
  for (const alarm of polledAlarms) {
    if (!oldestAlarm || compareNewestFirst(alarm, oldestAlarm) <= 0) {
      alarmsById.set(alarm.id, alarm);
    }
  }
  return [...alarmsById.values()].sort(compareNewestFirst);
}

/** Returns the newest alarms for a chart of `keys`, after a poll has reported `openAlarms`. */
export function addMarkedAlarms(
  markedAlarms: readonly Alarm[],
  openAlarms: readonly Alarm[],
  keys: readonly string[],
): Alarm[] {
  const alarmsById = new Map([...markedAlarms, ...openAlarms].map((alarm) => [alarm.id, alarm]));
  return [...alarmsById.values()]
    .filter((alarm) => keys.includes(alarm.parameterKey))
    .sort(compareNewestFirst)
    .slice(0, MAX_MARKED_ALARM_COUNT);
}
