import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { fetchStatus } from '../../api/statusApi';
import type { Controller } from '../../domain/connection/controller';
import type { Session } from '../../domain/connection/session';
import { MINUTE_MS } from '../../domain/time';
import { hasRole, type Role } from '../../domain/users/role';
import { authenticateUser } from '../app/authentication';
import type { ControllerClock } from './ControllerClock';
import type { ControllerPoller } from './ControllerPoller';

const EXPIRY_WARNING_MS = 15 * MINUTE_MS;

interface AccountDependencies {
  controller: Controller;
  /** Ends with the session as `client` does, but the 401 for a wrong password ends nothing. */
  loginClient: ApiClient;
  client: ApiClient;
  controllerClock: ControllerClock;
  poller: ControllerPoller;
}

/** Who is signed in, and until when. */
export class AccountStore {
  /** On the phone's clock. */
  readonly signedInAtMs = Date.now();
  /** Whether the user is being asked for the password. */
  isRenewing = false;

  constructor(
    public session: Session,
    private readonly dependencies: AccountDependencies,
  ) {
    makeAutoObservable<this, 'dependencies'>(this, { session: observableRef, dependencies: false });
  }

  /** On the phone's clock, by which the user plans.  */
  get expiresAtMs(): number {
    const { offsetMinutes } = this.dependencies.controllerClock;
    return Date.parse(this.session.expiresAt) - offsetMinutes * MINUTE_MS;
  }

  /** Null until a poll has reported the controller's time. */
  get timeUntilExpiryWarningMs(): number | null {
    const { isSynchronized, timeMs } = this.dependencies.controllerClock;
    return isSynchronized ? Date.parse(this.session.expiresAt) - EXPIRY_WARNING_MS - timeMs : null;
  }

  get isExpiringSoon(): boolean {
    return this.timeUntilExpiryWarningMs !== null && this.timeUntilExpiryWarningMs <= 0;
  }

  hasRole(requiredRole: Role): boolean {
    return hasRole(this.session.role, requiredRole);
  }

  setIsRenewing(isRenewing: boolean): void {
    this.isRenewing = isRenewing;
  }

  async renewSession(password: string): Promise<void> {
    const { controller, loginClient, client, poller } = this.dependencies;
    const { session } = await authenticateUser(loginClient, controller, {
      userName: this.session.userName,
      password,
    });
    // Uses the old token once more, so that the new one cannot hide a reboot since the last poll.
    await fetchStatus(client);
    runInAction(() => {
      this.session = { ...this.session, token: session.token, expiresAt: session.expiresAt };
    });
    void poller.pollAllRoutes();
  }
}
