import { makeAutoObservable, observableShallow, runInAction, when } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { putParameterChange } from '../../api/parametersApi';
import { isWriteRejected } from '../../domain/errors/ApiError';
import type { Parameter, ParameterKey } from '../../domain/parameters/parameter';
import {
  isChangeApplied,
  type ParameterChange,
  type ParameterWrite,
} from '../../domain/parameters/parameterChange';
import { SECOND_MS } from '../../domain/time';
import type { TimerService } from '../../services/TimerService';
import { waitForDelay } from '../../services/waitForDelay';
import type { ControllerPoller } from './ControllerPoller';

/** Counts from the controller's 202 or, without one, from Confirm. */
const ECHO_TIMEOUT_MS = 5 * SECOND_MS;

/** Parameter changes from Confirm until the controller echoes them; at most one per parameter. */
export class ParameterWriteStore {
  private readonly writesByKey = new Map<ParameterKey, ParameterWrite>();

  constructor(
    private readonly client: ApiClient,
    private readonly poller: ControllerPoller,
    private readonly timers: TimerService,
    private readonly sessionSignal: AbortSignal,
  ) {
    makeAutoObservable<this, 'timers' | 'writesByKey'>(this, {
      timers: false,
      writesByKey: observableShallow,
    });
  }

  /** Whether any change is pending or unconfirmed. */
  get hasWrite(): boolean {
    return this.writesByKey.size > 0;
  }

  get hasPendingWrite(): boolean {
    return [...this.writesByKey.values()].some((write) => write.status === 'pending');
  }

  get sentChanges(): ParameterChange[] {
    return [...this.writesByKey.values()].map((write) => write.change);
  }

  findWrite(key: ParameterKey): ParameterWrite | undefined {
    return this.writesByKey.get(key);
  }

  /** Rejects only if the change is known not to be applied. Otherwise the echo decides. */
  async sendChange(key: ParameterKey, change: ParameterChange): Promise<void> {
    const previousWrite = this.findWrite(key);
    const write: ParameterWrite = { change, status: 'pending' };
    this.writesByKey.set(key, write);
    const sentAtMs = performance.now();
    try {
      await putParameterChange(this.client, key, change);
      void this.expireWrite(key, write, ECHO_TIMEOUT_MS);
    } catch (error) {
      if (isWriteRejected(error)) {
        this.restoreWrite(key, previousWrite);
        throw error;
      }
      void this.expireWrite(
        key,
        write,
        Math.max(0, sentAtMs + ECHO_TIMEOUT_MS - performance.now()),
      );
    }
    void this.poller.pollRoute('parameters');
  }

  /** Resolves with whether the pending change of `key` was echoed within the echo timeout. */
  async waitForEcho(key: ParameterKey): Promise<boolean> {
    await when(() => this.findWrite(key)?.status !== 'pending');
    return this.findWrite(key) === undefined;
  }

  /** `earlierChanges` is `sentChanges` at the poll's start; `parameters` may predate any other. */
  removeEchoedWrites(
    parameters: readonly Parameter[],
    earlierChanges: readonly ParameterChange[],
  ): void {
    for (const parameter of parameters) {
      const write = this.findWrite(parameter.key);
      if (
        write &&
        earlierChanges.includes(write.change) &&
        isChangeApplied(parameter, write.change)
      ) {
        this.removeWrite(parameter.key);
      }
    }
  }

  removeWrite(key: ParameterKey): void {
    this.writesByKey.delete(key);
  }

  private restoreWrite(key: ParameterKey, previousWrite: ParameterWrite | undefined): void {
    if (previousWrite) {
      this.writesByKey.set(key, { ...previousWrite, status: 'unconfirmed' });
    } else {
      this.removeWrite(key);
    }
  }

  private async expireWrite(
    key: ParameterKey,
    write: ParameterWrite,
    delayMs: number,
  ): Promise<void> {
    await waitForDelay(this.timers, delayMs, this.sessionSignal);
    if (this.findWrite(key) === write) {
      runInAction(() => this.writesByKey.set(key, { ...write, status: 'unconfirmed' }));
    }
  }
}
