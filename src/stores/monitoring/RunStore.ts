import { makeAutoObservable, observableStruct } from 'mobx';

import { putRunChange, type RunChange } from '../../api/runApi';
import { formatRunSummary } from '../../domain/run/runFormat';
import type { ControllerStatus, Run } from '../../domain/run/status';
import type { Timestamp } from '../../domain/time';
import type { WriteOperation } from '../writes/WriteOperation';
import type { ControllerClock } from './ControllerClock';
import type { ControllerPoller } from './ControllerPoller';

export class RunStore {
  /** Undefined until the controller has reported its status. */
  run: Run | undefined = undefined;
  bootedAt: Timestamp | undefined = undefined;
  /** Changes when a setting may have changed: with each poll, if the controller has no revision. */
  settingsVersion: number | Timestamp | undefined = undefined;

  constructor(
    private readonly poller: ControllerPoller,
    private readonly controllerClock: ControllerClock,
  ) {
    makeAutoObservable(this, { run: observableStruct });
  }

  /** Also true while the run's state is unknown, so that no warning is lost. */
  get isRunInProgress(): boolean {
    return this.run?.state !== 'idle';
  }

  get runSummary(): string {
    return this.run ? formatRunSummary(this.run, this.controllerClock.timeMs) : 'Run state unknown';
  }

  setStatus({ run, bootedAt, settingsRevision, currentTime }: ControllerStatus): void {
    this.run = run;
    this.settingsVersion = settingsRevision ?? currentTime;
    this.bootedAt = bootedAt;
  }

  createChangeOperation(change: RunChange): WriteOperation {
    const { state } = change;
    return {
      action: 'changeRun',
      setting: 'Run',
      valueText: state === 'running' ? 'Start' : 'End',
      value: change,
      isStop: state === 'idle',
      sendRequests: (client) => putRunChange(client, change),
      refreshState: () =>
        Promise.all([this.poller.refreshRoute('status'), this.poller.refreshRoute('parameters')]),
      getBasis: () => this.run,
      isApplied: () => this.run?.state === state,
    };
  }
}
