import { makeAutoObservable, reaction, when } from 'mobx';

import { HttpClient } from '../../api/HttpClient';
import { isSameAddress } from '../../domain/connection/address';
import {
  type Controller,
  type ControllerInfo,
  createController,
} from '../../domain/connection/controller';
import { getEntryKey } from '../../domain/connection/controllerList';
import type { Credentials, Session } from '../../domain/connection/session';
import type { SignInPrompt } from '../../domain/connection/sessionEnd';
import { toTimestamp } from '../../domain/time';
import { Resource } from '../loading/Resource';
import {
  createMonitoringStores,
  type MonitoringStores,
} from '../monitoring/createMonitoringStores';
import {
  createSessionStores,
  type SessionDependencies,
  type SessionStores,
} from '../session/createSessionStores';
import { authenticateUser, fetchVerifiedInfo, revokeToken } from './authentication';

/** Signs in and out, and owns the stores of the monitoring and of the current session. */
export class AuthenticationStore {
  /** From sign-in until sign-out, also after the controller has ended the session. */
  monitoringStores: MonitoringStores | null = null;
  sessionStores: SessionStores | null = null;
  /** The Sign-in screen to open without a session; null opens Connect. */
  signInPrompt: SignInPrompt | null = null;
  private monitoringAbortController = new AbortController();
  private sessionAbortController = new AbortController();

  constructor(private readonly dependencies: SessionDependencies) {
    makeAutoObservable(this, {}, { deep: false });
    reaction(
      () => dependencies.notificationStore.unhandledTap,
      (tap) => this.promptForController(tap?.controllerId),
      { fireImmediately: true },
    );
  }

  createInfoResource(controller: Controller): Resource<ControllerInfo> {
    return new Resource(() => fetchVerifiedInfo(this.createClient(controller), controller));
  }

  /** Starts no session if `isCancelled` returns true by the time the controller has responded. */
  async signIn(
    controller: Controller,
    credentials: Credentials,
    isCancelled: () => boolean,
  ): Promise<void> {
    const httpClient = this.createClient(controller);
    const { session, info } = await authenticateUser(httpClient, controller, credentials);
    if (isCancelled()) {
      await revokeToken(httpClient, session.token);
    } else {
      this.startSession(
        createController(controller, info, toTimestamp(Date.now())),
        session,
        httpClient,
      );
    }
  }

  /** Ends all alerts and opens Sign-in for `nextController` immediately, then revokes the tokens. */
  async signOut(nextController: Controller): Promise<void> {
    if (this.sessionStores) {
      const { controller, accountStore } = this.sessionStores;
      const hasMoved =
        nextController.id === controller.id && !isSameAddress(nextController, controller);
      this.endSession({
        controller: nextController,
        userName: hasMoved ? accountStore.session.userName : undefined,
      });
    }
    await this.stopMonitoring();
  }

  async stopMonitoring(): Promise<void> {
    const accountStore = this.monitoringStores?.accountStore;
    this.monitoringAbortController.abort();
    this.monitoringStores = null;
    await accountStore?.revokeTokens();
  }

  switchToNewAddress(movedController: Controller): void {
    this.dependencies.savedControllerStore.saveController(movedController);
    void this.signOut(movedController);
  }

  private startSession(controller: Controller, session: Session, httpClient: HttpClient): void {
    this.sessionAbortController.abort();
    this.sessionAbortController = new AbortController();
    const { signal } = this.sessionAbortController;
    this.dependencies.savedControllerStore.saveController(controller);
    const monitoringStores = this.startMonitoring(controller, session, httpClient);
    this.sessionStores = createSessionStores(this.dependencies, monitoringStores, signal);
    when(
      () => monitoringStores.accountStore.endReason !== null,
      () => this.endSession({ controller, userName: session.userName }),
      { signal },
    );
  }

  /** Continues the monitoring of the same controller, which keeps its alerts and silences. */
  private startMonitoring(
    controller: Controller,
    session: Session,
    httpClient: HttpClient,
  ): MonitoringStores {
    const stores = this.monitoringStores;
    if (stores && getEntryKey(stores.controller) === getEntryKey(controller)) {
      stores.accountStore.startSession(session);
      stores.connectionStore.forgetFailures();
      stores.alarmStore.forgetRevision();
      return { ...stores, controller };
    }
    void this.stopMonitoring();
    this.monitoringAbortController = new AbortController();
    const { signal } = this.monitoringAbortController;
    const newStores = createMonitoringStores(this.dependencies, {
      controller,
      session,
      httpClient,
      signal,
    });
    newStores.connectionStore.onPollSuccess(
      () => this.dependencies.savedControllerStore.markSeen(controller),
      signal,
    );
    this.monitoringStores = newStores;
    return newStores;
  }

  private endSession(signInPrompt: SignInPrompt): void {
    this.sessionAbortController.abort();
    this.signInPrompt = signInPrompt;
    this.sessionStores = null;
  }

  private promptForController(controllerId: string | undefined): void {
    if (controllerId === undefined || this.sessionStores) {
      return;
    }
    const stores =
      this.monitoringStores?.controller.id === controllerId ? this.monitoringStores : null;
    const controller =
      stores?.controller ?? this.dependencies.savedControllerStore.listAddresses(controllerId)[0];
    if (controller) {
      this.signInPrompt = { controller, userName: stores?.accountStore.session.userName };
    }
  }

  private createClient(controller: Controller): HttpClient {
    return new HttpClient(controller, this.dependencies.services);
  }
}
