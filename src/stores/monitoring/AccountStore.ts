import { makeAutoObservable } from 'mobx';

import { type ApiClient, bindSignal } from '../../api/ApiClient';
import type { HttpClient } from '../../api/HttpClient';
import { fetchStatus } from '../../api/statusApi';
import type { Controller } from '../../domain/connection/controller';
import type { Session } from '../../domain/connection/session';
import type { SessionEndReason } from '../../domain/connection/sessionEnd';
import { MINUTE_MS } from '../../domain/time';
import { type Action, isPermitted } from '../../domain/users/permissions';
import { authenticateUser, revokeToken } from '../app/authentication';
import type { MonotonicClock } from '../app/MonotonicClock';
import type { ControllerClock } from './ControllerClock';

const EXPIRY_WARNING_MS = 15 * MINUTE_MS;

interface AccountDependencies {
  controller: Controller;
  /** Adds no token. */
  httpClient: HttpClient;
  client: ApiClient;
  controllerClock: ControllerClock;
  monotonicClock: MonotonicClock;
  /** Aborts at sign-out. */
  signal: AbortSignal;
}

/** Who is signed in, and which token the requests use. */
export class AccountStore {
  /** The session's token, after its expiry the monitor token, and null once that is refused too. */
  token: string | null;
  /** Why the controller refused the last token; null while the session lasts. */
  endReason: SessionEndReason | null = null;
  /** On the monotonic clock. A renewal does not change it. */
  signedInAtMs: number;
  /** Whether the user is being asked for the password. */
  isRenewing = false;
  /** Revoked only at sign-out, because a logout cancels the user's calibration. */
  private replacedTokens: readonly string[] = [];

  constructor(
    public session: Session,
    private readonly dependencies: AccountDependencies,
  ) {
    this.token = session.token;
    this.signedInAtMs = dependencies.monotonicClock.getTimeMs();
    makeAutoObservable(this, {}, { deep: false });
  }

  /** On the phone's clock, by which the user plans. */
  get expiresAtMs(): number {
    return (
      Date.parse(this.session.expiresAt) -
      this.dependencies.controllerClock.offsetMinutes * MINUTE_MS
    );
  }

  /** Null if alerts outlast the session. */
  get alertsEndAtMs(): number | null {
    return this.session.monitorToken === undefined ? this.expiresAtMs : null;
  }

  /** Null until a poll has reported the controller's time. */
  get timeUntilExpiryWarningMs(): number | null {
    const { isSynchronized, timeMs } = this.dependencies.controllerClock;
    return isSynchronized ? Date.parse(this.session.expiresAt) - EXPIRY_WARNING_MS - timeMs : null;
  }

  get isExpiringSoon(): boolean {
    return this.timeUntilExpiryWarningMs !== null && this.timeUntilExpiryWarningMs <= 0;
  }

  isPermitted(action: Action): boolean {
    return isPermitted(this.session.role, action);
  }

  setIsRenewing(isRenewing: boolean): void {
    this.isRenewing = isRenewing;
  }

  recordTokenRefusal(reason: SessionEndReason): void {
    const isSessionExpiry = this.endReason === null && reason === 'expired';
    this.token = isSessionExpiry ? (this.session.monitorToken ?? null) : null;
    this.endReason = reason;
    this.isRenewing = false;
  }

  /** For a sign-in after the controller has ended the previous session. */
  startSession(session: Session): void {
    this.signedInAtMs = this.dependencies.monotonicClock.getTimeMs();
    this.replaceSession(session);
  }

  async renewSession(password: string): Promise<void> {
    const { controller, httpClient, client, signal } = this.dependencies;
    const { session } = await authenticateUser(bindSignal(httpClient, signal), controller, {
      userName: this.session.userName,
      password,
    });
    // Uses the old token once more, so that the new one cannot hide a reboot since the last poll.
    await fetchStatus(client);
    if (this.endReason === null) {
      this.replaceSession(session);
    }
  }

  async revokeTokens(): Promise<void> {
    const { token, monitorToken } = this.session;
    const tokens = [...this.replacedTokens, token, monitorToken];
    await Promise.all(
      tokens.map((revokedToken) => revokeToken(this.dependencies.httpClient, revokedToken)),
    );
  }

  private replaceSession(session: Session): void {
    if (this.endReason === null) {
      this.replacedTokens = [...this.replacedTokens, this.session.token];
    }
    if (this.token !== null) {
      void revokeToken(
        this.dependencies.httpClient,
        this.session.monitorToken,
        this.dependencies.signal,
      );
    }
    this.session = session;
    this.token = session.token;
    this.endReason = null;
  }
}
