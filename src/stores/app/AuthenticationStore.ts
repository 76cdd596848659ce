import { makeAutoObservable, observableRef } from 'mobx';

import { HttpClient } from '../../api/HttpClient';
import { postLogout } from '../../api/sessionApi';
import { isSameAddress } from '../../domain/connection/address';
import {
  type Controller,
  type ControllerInfo,
  createController,
} from '../../domain/connection/controller';
import type { Credentials, Session } from '../../domain/connection/session';
import type { SignInPrompt } from '../../domain/connection/sessionEnd';
import { toTimestamp } from '../../domain/time';
import { Resource } from '../loading/Resource';
import {
  createSessionStores,
  type SessionDependencies,
  type SessionStores,
} from '../session/createSessionStores';
import { authenticateUser, fetchVerifiedInfo } from './authentication';
import type { SavedControllerStore } from './SavedControllerStore';

/** Signs in and out, and owns the stores of the current session. */
export class AuthenticationStore {
  sessionStores: SessionStores | null = null;
  /** The Sign-in screen to open after the last session; null opens Connect. */
  signInPrompt: SignInPrompt | null = null;
  private sessionAbortController = new AbortController();

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly savedControllerStore: SavedControllerStore,
  ) {
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      sessionStores: observableRef,
      signInPrompt: observableRef,
    });
  }

  createInfoResource(controller: Controller): Resource<ControllerInfo> {
    return new Resource(() => fetchVerifiedInfo(this.createClient(controller), controller));
  }

  /** Starts no session if `isCancelled` returns true by the time the controller has answered. */
  async signIn(
    controller: Controller,
    credentials: Credentials,
    isCancelled: () => boolean,
  ): Promise<void> {
    const httpClient = this.createClient(controller);
    const { session, info } = await authenticateUser(httpClient, controller, credentials);
    if (isCancelled()) {
      await this.revokeToken(controller, session.token);
    } else {
      this.startSession(
        createController(controller, info, toTimestamp(Date.now())),
        session,
        httpClient,
      );
    }
  }

  /** Opens Sign-in for `nextController` at once, then revokes the session's token. */
  async signOut(nextController: Controller): Promise<void> {
    if (this.sessionStores === null) {
      return;
    }
    const { controller, accountStore } = this.sessionStores;
    const userName =
      nextController.id === controller.id && !isSameAddress(nextController, controller)
        ? accountStore.session.userName
        : undefined;
    this.endSession({ controller: nextController, userName });
    await this.revokeToken(controller, accountStore.session.token);
  }

  switchToNewAddress(movedController: Controller): void {
    this.savedControllerStore.saveController(movedController);
    void this.signOut(movedController);
  }

  /** If the controller is unreachable, the token expires there; the app has already discarded it. */
  private async revokeToken(controller: Controller, token: string): Promise<void> {
    await postLogout(this.createClient(controller), token).catch(() => undefined);
  }

  private startSession(controller: Controller, session: Session, httpClient: HttpClient): void {
    this.sessionAbortController.abort();
    this.sessionAbortController = new AbortController();
    this.savedControllerStore.saveController(controller);
    this.sessionStores = createSessionStores(this.dependencies, {
      controller,
      session,
      httpClient,
      signal: this.sessionAbortController.signal,
      onSessionEnd: (reason) =>
        this.endSession({
          controller,
          userName: session.userName,
          reason,
        }),
    });
  }

  private endSession(signInPrompt: SignInPrompt): void {
    this.sessionAbortController.abort();
    void this.sessionStores?.alertStore.stopAlerts(signInPrompt.reason);
    const hasUnconfirmedWrite = this.sessionStores?.parameterWriteStore.hasWrite;
    this.signInPrompt = { ...signInPrompt, hasUnconfirmedWrite };
    this.sessionStores = null;
  }

  private createClient(controller: Controller): HttpClient {
    return new HttpClient(controller, this.dependencies.services);
  }
}
