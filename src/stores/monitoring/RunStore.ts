import { makeAutoObservable, observableStruct } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { putRunState } from '../../api/runApi';
import { formatRunSummary } from '../../domain/run/runFormat';
import type { ControllerStatus, Run } from '../../domain/run/status';
import type { Timestamp } from '../../domain/time';
import type { ControllerClock } from './ControllerClock';
import type { ControllerPoller } from './ControllerPoller';

export class RunStore {
  /** Undefined until the controller has reported its status. */
  run: Run | undefined = undefined;
  bootedAt: Timestamp | undefined = undefined;

  constructor(
    private readonly client: ApiClient,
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
    return this.run ? formatRunSummary(this.run, this.controllerClock.timeMs) : 'Connecting…';
  }

  setStatus({ run, bootedAt }: ControllerStatus): void {
    this.run = run;
    this.bootedAt = bootedAt;
  }

  async setRunState(state: Run['state']): Promise<void> {
    await putRunState(this.client, state);
    await this.poller.pollAllRoutes();
  }
}
