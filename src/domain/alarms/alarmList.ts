import { sort } from 'd3-array';

import type { Page } from '../page';
import type { ParameterKey } from '../parameters/parameter';
import type { Timestamp } from '../time';
import type { Alarm, AlarmType } from './alarm';

export interface AlarmFilter {
  parameterKey?: ParameterKey;
  type?: AlarmType;
  /** `from` and `to` bound `raisedAt`. */
  from?: Timestamp;
  to?: Timestamp;
}

export function sortNewestFirst(alarms: Iterable<Alarm>): Alarm[] {
  return sort(alarms, (alarm) => -Date.parse(alarm.raisedAt));
}

/** Returns `alarms` with `changedAlarms` added, each replacing the alarm with its `id`. */
export function upsertAlarms(alarms: readonly Alarm[], changedAlarms: readonly Alarm[]): Alarm[] {
  return [...new Map([...alarms, ...changedAlarms].map((alarm) => [alarm.id, alarm])).values()];
}

export function matchesAlarmFilter(
  alarm: Alarm,
  { parameterKey, type, from, to }: AlarmFilter,
): boolean {
  return (
    (parameterKey === undefined || alarm.parameterKey === parameterKey) &&
    (type === undefined || alarm.type === type) &&
    (from === undefined || Date.parse(alarm.raisedAt) >= Date.parse(from)) &&
    (to === undefined || Date.parse(alarm.raisedAt) <= Date.parse(to))
  );
}

/** Applies `polledAlarms` to `history`, except those that belong to a page not yet loaded. */
export function mergeAlarmHistory(history: Page<Alarm>, polledAlarms: readonly Alarm[]): Alarm[] {
  const { items, hasMore } = history;
  const oldestAlarm = items.at(-1);
  const loadedSinceMs = oldestAlarm ? Date.parse(oldestAlarm.raisedAt) : Infinity;
  const loadedAlarms = polledAlarms.filter(
    ({ raisedAt }) => !hasMore || Date.parse(raisedAt) >= loadedSinceMs,
  );
  return sortNewestFirst(upsertAlarms(items, loadedAlarms));
}
