import { makeAutoObservable, reaction, runInAction } from 'mobx';
import * as v from 'valibot';

import { fetchAlarmHistory } from '../../../api/alarmsApi';
import type { ApiClient } from '../../../api/ApiClient';
import { fetchEvents } from '../../../api/eventsApi';
import type { Controller } from '../../../domain/connection/controller';
import { summarizeActivity } from '../../../domain/run/timeline';
import { timestampSchema } from '../../../domain/schemas';
import { MINUTE_MS, toTimestamp } from '../../../domain/time';
import type { MonotonicClock } from '../../app/MonotonicClock';
import type { SavedControllerStore } from '../../app/SavedControllerStore';
import { LAST_VIEW_KEY_PREFIX } from '../../app/storageKeys';
import type { StorageStore } from '../../app/StorageStore';
import type { ConnectionStore } from '../../monitoring/ConnectionStore';
import type { ControllerClock } from '../../monitoring/ControllerClock';

const MIN_ABSENCE_MS = 30 * MINUTE_MS;

const lastViewSchema = v.object({ viewedAt: timestampSchema });

interface AbsenceDependencies {
  controller: Controller;
  client: ApiClient;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  monotonicClock: MonotonicClock;
  savedControllerStore: SavedControllerStore;
  storageStore: StorageStore;
}

/** What happened on the controller while this phone did not display it. */
export class AbsenceStore {
  /** Null if nothing happened, and after the user has dismissed it. */
  activity: { fromMs: number; summary: string } | null = null;
  /** On the controller's clock; null if this phone has never displayed the controller. */
  private viewedAtMs: number | null = null;
  private isLoading = false;

  constructor(private readonly dependencies: AbsenceDependencies) {
    makeAutoObservable(this, {}, { deep: false });
  }

  private get storageKey(): string {
    return LAST_VIEW_KEY_PREFIX + this.dependencies.controller.id;
  }

  async startUpdates(signal: AbortSignal): Promise<void> {
    const { connectionStore, storageStore } = this.dependencies;
    const lastView = await storageStore.readEntry(this.storageKey, lastViewSchema);
    runInAction(() => {
      this.viewedAtMs = lastView && Date.parse(lastView.viewedAt);
    });
    reaction(
      () => connectionStore.pollStates.status,
      ({ status }, previous) => {
        // The second case is the moment at which the app leaves the foreground.
        if (status === 'live' || (status === 'connecting' && previous?.status === 'live')) {
          void this.recordView();
        }
      },
      { signal, fireImmediately: true },
    );
  }

  dismissActivity(): void {
    this.activity = null;
  }

  private async recordView(): Promise<void> {
    const { controller, controllerClock, monotonicClock, savedControllerStore, storageStore } =
      this.dependencies;
    const timeMs = controllerClock.convertMonotonicTime(monotonicClock.getTimeMs());
    const { viewedAtMs } = this;
    if (this.isLoading) {
      return;
    }
    if (
      viewedAtMs !== null &&
      timeMs - viewedAtMs >= MIN_ABSENCE_MS &&
      !(await this.loadActivity(this.activity?.fromMs ?? viewedAtMs))
    ) {
      return;
    }
    runInAction(() => {
      this.viewedAtMs = timeMs;
    });
    if (savedControllerStore.isSaved(controller.id)) {
      await storageStore.writeEntry(this.storageKey, { viewedAt: toTimestamp(timeMs) });
    }
  }

  /** Resolves with whether it succeeded. */
  private async loadActivity(fromMs: number): Promise<boolean> {
    const { client } = this.dependencies;
    const from = toTimestamp(fromMs);
    this.isLoading = true;
    const pages = await Promise.all([
      fetchAlarmHistory(client, { from }),
      fetchEvents(client, { from }),
    ]).catch(() => null);
    const summary = pages ? summarizeActivity(...pages) : '';
    runInAction(() => {
      this.isLoading = false;
      this.activity = summary === '' ? this.activity : { fromMs, summary };
    });
    return pages !== null;
  }
}
