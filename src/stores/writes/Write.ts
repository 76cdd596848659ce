import { compareStructural, makeAutoObservable, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import type { Controller } from '../../domain/connection/controller';
import {
  formatWriteStatus,
  isWriteRejected,
  type WriteStatus,
} from '../../domain/connection/writeStatus';
import { isApiError } from '../../domain/errors/ApiError';
import { ConcurrentChangeError } from '../../domain/errors/ConcurrentChangeError';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { UserMessage } from '../../domain/userMessage';
import type { Services } from '../../services/Services';
import { waitForDelay } from '../../services/waitForDelay';
import { Poller } from '../loading/Poller';
import type { WriteOperation } from './WriteOperation';

/** Counts from the controller's 202 or, without one, from sending. */
const ECHO_TIMEOUT_MS = 5 * SECOND_MS;

/** A matching state after this is more likely the result of another write. */
const LATE_ECHO_TIMEOUT_MS = MINUTE_MS;

/** The connection to the controller that a write belongs to. */
export interface WriteContext {
  controller: Controller;
  client: ApiClient;
  getUserName: () => string;
  isConnectionLost: () => boolean;
  services: Pick<Services, 'device' | 'timers'>;
  /** Aborts at sign-out. */
  signal: AbortSignal;
}

/** One change from Confirm until its outcome is known, including any repeated Confirm. */
export class Write {
  status: WriteStatus = 'pending';
  /** The failure of the last request, or null. */
  error: unknown = null;
  /** Whether it ever had an outcome other than `applied`, so that success must be reported too. */
  hasFailed = false;
  /** Whether a request may have reached the controller, but no response has reached the app. */
  isResponseMissing = false;
  readonly userName: string;
  private idempotencyKeys: string[] = [];
  private checkAbortController = new AbortController();

  constructor(
    readonly operation: WriteOperation,
    readonly context: WriteContext,
  ) {
    this.userName = context.getUserName();
    makeAutoObservable(this, {}, { deep: false });
  }

  get message(): Required<UserMessage> {
    const { operation, context, status, error } = this;
    return formatWriteStatus({
      ...operation,
      controllerName: context.controller.name,
      status,
      error,
    });
  }

  /** `operation` is the same change, as displayed now. Resolves before an echo, and never rejects. */
  async sendOperation(operation: WriteOperation): Promise<void> {
    const isRepetition = this.isResponseMissing;
    this.stopChecks();
    this.setStatus('pending');
    const basisError = await captureError(requireUnchangedBasis(operation));
    const sentAtMs = performance.now();
    const error =
      basisError ?? (await captureError(operation.sendRequests(this.createKeyedClient())));
    const wasSent = basisError === null && !isApiError(error, 'notSent');
    runInAction(() => {
      this.error = error;
      this.isResponseMissing = wasSent ? error !== null && !isWriteRejected(error) : isRepetition;
    });

    if (error !== null && !this.isResponseMissing) {
      this.setStatus('rejected');
    } else if (operation.parameterChange) {
      void this.startChecks((error === null ? performance.now() : sentAtMs) + ECHO_TIMEOUT_MS);
    } else if (error === null) {
      await this.verifyResponse(operation, isRepetition);
    } else {
      await this.startChecks(null);
    }
  }

  /** Makes this the repetition of `write`, which was sent before the last sign-out. */
  continueWrite(write: Write): void {
    this.idempotencyKeys = write.idempotencyKeys;
    this.isResponseMissing = true;
  }

  stopChecks(): void {
    this.checkAbortController.abort();
  }

  /** Gives each request of the operation the key that it had at the first Confirm. */
  private createKeyedClient(): ApiClient {
    const { client, services } = this.context;
    let requestIndex = 0;
    return {
      sendRequest: (request) => {
        const idempotencyKey = (this.idempotencyKeys[requestIndex] ??=
          services.device.createUuid());
        requestIndex += 1;
        return client.sendRequest({ ...request, idempotencyKey });
      },
    };
  }

  /** A successful response stands unless the controller's state contradicts it. */
  private async verifyResponse(operation: WriteOperation, isRepetition: boolean): Promise<void> {
    const error = await captureError(operation.refreshState());
    const isContradicted =
      error === null && operation.isApplied() === false && !this.operation.isApplied();
    if (!isContradicted) {
      this.setStatus('applied');
    } else if (operation.isAddition) {
      // Reporting an accepted dose as not applied would invite a second one.
      this.setStatus(isRepetition ? 'appliedEarlier' : 'applied');
    } else {
      await this.startChecks(null);
    }
  }

  /** Reads the controller back until it reports the change. Resolves after the first attempt. */
  private async startChecks(echoDeadlineMs: number | null): Promise<void> {
    const { timers } = this.context.services;
    this.checkAbortController = new AbortController();
    const checkSignal = this.checkAbortController.signal;
    const signal = AbortSignal.any([this.context.signal, checkSignal]);
    const startedAtMs = performance.now();
    const poller = new Poller({
      poll: () => this.checkOutcome(performance.now() - (echoDeadlineMs ?? startedAtMs), signal),
      getIntervalMs: () => getCheckIntervalMs(this.status, performance.now() - startedAtMs),
      timers,
      signal,
    });

    const firstCheck = poller.pollNow();
    await (echoDeadlineMs === null
      ? firstCheck
      : waitForDelay(timers, Math.max(0, echoDeadlineMs - startedAtMs), signal));
    if (this.status === 'pending' && !checkSignal.aborted) {
      this.setStatus('unknown');
      void poller.pollNow();
    }
  }

  private async checkOutcome(overdueMs: number, signal: AbortSignal): Promise<void> {
    if (this.context.isConnectionLost()) {
      return;
    }
    const error = await captureError(this.operation.refreshState());
    if (error !== null || signal.aborted) {
      return;
    }
    const isApplied = this.operation.isApplied();
    // After a 202, a missing echo does not show that the controller has dropped the change.
    const isQueued = this.error === null && this.operation.parameterChange !== undefined;
    if (isApplied === true) {
      this.setStatus('applied');
    } else if (isApplied === false && overdueMs >= (isQueued ? LATE_ECHO_TIMEOUT_MS : 0)) {
      this.setStatus('notApplied');
    } else if (isApplied === null && this.status === 'pending') {
      this.setStatus('unknown');
    }
    if (isApplied !== false || overdueMs >= LATE_ECHO_TIMEOUT_MS) {
      this.stopChecks();
    }
  }

  private setStatus(status: WriteStatus): void {
    const hasChanged = status !== this.status;
    this.status = status;
    this.hasFailed ||= status !== 'pending' && status !== 'applied';
    if (hasChanged && this.hasFailed && status !== 'pending') {
      this.context.services.device.announceToScreenReader(this.message.title);
    }
  }
}

/** A stop is safe in any state, and must not wait for a request. */
async function requireUnchangedBasis({
  setting,
  isStop,
  getBasis,
  refreshState,
}: WriteOperation): Promise<void> {
  if (isStop || !getBasis) {
    return;
  }
  const displayedBasis = getBasis();
  await refreshState();
  if (!compareStructural(getBasis(), displayedBasis)) {
    throw new ConcurrentChangeError(setting);
  }
}

function getCheckIntervalMs(status: WriteStatus, elapsedMs: number): number {
  if (status === 'pending') {
    return SECOND_MS;
  }
  return elapsedMs < MINUTE_MS ? 2 * SECOND_MS : 10 * SECOND_MS;
}

/** Resolves with the reason for `promise`'s rejection, or with null. */
function captureError(promise: Promise<unknown>): Promise<unknown> {
  return promise.then(
    () => null,
    (error: unknown) => error,
  );
}
