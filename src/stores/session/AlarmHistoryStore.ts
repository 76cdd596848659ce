import { makeAutoObservable, reaction } from 'mobx';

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
import type { AlarmStore } from '../monitoring/AlarmStore';

/** With more polled changes than this, reloading the pages is cheaper than keeping the changes. */
const MAX_POLLED_ALARM_COUNT = 500;

/** The filtered alarm history: pages from the controller, kept current by polls. */
export class AlarmHistoryStore {
  pages: PagedList<Alarm>;
  /** These override the pages, so a page that arrives late cannot undo a poll. */
  private polledAlarms: readonly Alarm[] = [];

  constructor(
    private readonly client: ApiClient,
    private readonly alarmStore: AlarmStore,
    public filter: AlarmFilter = {},
  ) {
    this.pages = this.createPages(this.filter);
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Applies each poll until `signal` aborts. */
  startUpdates(signal: AbortSignal): void {
    const { alarmStore } = this;
    reaction(
      () => alarmStore.resetCount,
      () => this.reloadPages(),
      { signal },
    );
    reaction(
      () => alarmStore.changedAlarms,
      (alarms) => this.mergePolledAlarms(alarms),
      { signal },
    );
  }

  get alarms(): Alarm[] {
    const polledAlarms = this.polledAlarms.filter((alarm) =>
      matchesAlarmFilter(alarm, this.filter),
    );
    return mergeAlarmHistory(this.pages, polledAlarms);
  }

  setFilter(filter: AlarmFilter): void {
    this.filter = filter;
    this.pages = this.createPages(filter);
  }

  private mergePolledAlarms(alarms: readonly Alarm[]): void {
    this.polledAlarms = upsertAlarms(this.polledAlarms, alarms);
    if (this.polledAlarms.length > MAX_POLLED_ALARM_COUNT) {
      this.reloadPages();
    }
  }

  private reloadPages(): void {
    this.polledAlarms = [];
    this.pages = this.createPages(this.filter);
  }

  private createPages(filter: AlarmFilter): PagedList<Alarm> {
    return new PagedList((beforeId) => fetchAlarmHistory(this.client, filter, beforeId));
  }
}
