import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import type { HttpClient } from '../api/HttpClient';
import type { Controller } from '../domain/controller';
import type { Session } from '../domain/session';
import { MINUTE_MS } from '../domain/time';
import { authenticateUser } from './authentication';
import type { ConnectionStore } from './ConnectionStore';
import type { Poller } from './Poller';

const EXPIRY_WARNING_MS = 15 * MINUTE_MS;

/** Who is signed in, and until when. */
export class AccountStore {
  constructor(
    public session: Session,
    private readonly controller: Controller,
    private readonly httpClient: HttpClient,
    private readonly connectionStore: ConnectionStore,
    private readonly poller: Poller,
  ) {
    makeAutoObservable<this, 'controller'>(this, { session: observableRef, controller: false });
  }

  /** On the controller's clock. */
  get expiresAtMs(): number {
    return Date.parse(this.session.expiresAt);
  }

  /** Null until a poll has reported the controller's time. */
  get timeUntilExpiryWarningMs(): number | null {
    const { controllerStatus, controllerTimeMs } = this.connectionStore;
    return controllerStatus && this.expiresAtMs - EXPIRY_WARNING_MS - controllerTimeMs;
  }

  get isExpiringSoon(): boolean {
    return this.timeUntilExpiryWarningMs !== null && this.timeUntilExpiryWarningMs <= 0;
  }

  /** Bypasses the session's client, so that the 401 for a wrong password ends nothing. */
  async renewSession(password: string): Promise<void> {
    const { session } = await authenticateUser(this.httpClient, this.controller, {
      userName: this.session.userName,
      password,
    });
    runInAction(() => {
      this.session = { ...this.session, token: session.token, expiresAt: session.expiresAt };
    });
    this.poller.pollNow();
  }
}
