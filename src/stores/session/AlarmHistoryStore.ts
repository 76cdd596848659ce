import { makeAutoObservable } from 'mobx';

import { fetchAlarmHistory } from '../../api/alarmsApi';
import type { ApiClient } from '../../api/ApiClient';
import type { Alarm } from '../../domain/alarms/alarm';
import {
  type AlarmFilter,
  matchesAlarmFilter,
  mergeAlarmHistory,
  upsertAlarms,
} from '../../domain/alarms/alarmList';
import { PagedList } from '../loading/PagedList';

/** The filtered alarm history: pages from the controller, kept current by polls. */
export class AlarmHistoryStore {
  filter: AlarmFilter = {};
  pages: PagedList<Alarm>;
  /** These override the pages, so a page that arrives late cannot undo a poll. */
  private polledAlarms: readonly Alarm[] = [];

  constructor(private readonly client: ApiClient) {
    this.pages = this.createPages(this.filter);
    makeAutoObservable(this, {}, { deep: false });
  }

  get alarms(): Alarm[] {
    const polledAlarms = this.polledAlarms.filter((alarm) =>
      matchesAlarmFilter(alarm, this.filter),
    );
    return mergeAlarmHistory(this.pages, polledAlarms);
  }

  getLatestState(alarm: Alarm): Alarm {
    return this.polledAlarms.find(({ id }) => id === alarm.id) ?? alarm;
  }

  setFilter(filter: AlarmFilter): void {
    this.filter = filter;
    this.pages = this.createPages(filter);
  }

  mergePolledAlarms(alarms: readonly Alarm[]): void {
    if (alarms.length > 0) {
      this.polledAlarms = upsertAlarms(this.polledAlarms, alarms);
    }
  }

  private createPages(filter: AlarmFilter): PagedList<Alarm> {
    return new PagedList((beforeId) => fetchAlarmHistory(this.client, filter, beforeId));
  }
}
