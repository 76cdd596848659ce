import { compareShallow, compareStructural, reaction, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import {
  getPollIntervalMs,
  POLLED_ROUTES,
  type PolledRoute,
} from '../../domain/connection/connection';
import { ApiError } from '../../domain/errors/ApiError';
import type { TimerService } from '../../services/TimerService';
import type { DeviceStore } from '../app/DeviceStore';
import { Poller } from '../loading/Poller';
import { type PolledStores, ROUTE_READERS } from './routeReaders';

interface ControllerPollerOptions {
  client: ApiClient;
  /** A function, because these stores need the poller for their construction. */
  getStores: () => PolledStores;
  deviceStore: DeviceStore;
  timers: TimerService;
  signal: AbortSignal;
}

/** Undefined for a poll that was aborted. */
type PollResult = PromiseSettledResult<unknown> | undefined;

/** Polls each route on its own schedule, so that a failure of one does not delay the others. */
export class ControllerPoller {
  private readonly pollers: Record<PolledRoute, Poller<PollResult>>;

  constructor(private readonly options: ControllerPollerOptions) {
    this.pollers = {
      parameters: this.createPoller('parameters'),
      alarms: this.createPoller('alarms'),
      status: this.createPoller('status'),
    };
  }

  startPolling(): void {
    const { getStores, deviceStore, signal } = this.options;
    const { accountStore, connectionStore, parameterStore } = getStores();
    reaction(
      () => [deviceStore.isForeground, accountStore.token],
      () => POLLED_ROUTES.forEach((route) => this.pollers[route].restartPolling()),
      { signal, fireImmediately: true, equals: compareShallow },
    );
    // The values reveal an alarm, the end of a run, a reconnect and a jump of the clock first.
    reaction(
      () => ({
        states: parameterStore.parameters.map(({ alarmState, mode, unreadableFields }) => [
          alarmState,
          mode,
          unreadableFields,
        ]),
        hasFreshValue: parameterStore.hasFreshValue,
        isLost: connectionStore.status === 'lost',
      }),
      ({ isLost }, previous) => {
        if (!isLost && (previous.isLost || previous.states.length > 0)) {
          void this.pollers.alarms.pollNow();
          void this.pollers.status.pollNow();
        }
      },
      { signal, equals: compareStructural },
    );
  }

  pollAllRoutes(): void {
    POLLED_ROUTES.forEach((route) => void this.pollers[route].pollNow());
  }

  /** Resolves once the stores hold the response to a request that was sent after this call. */
  async refreshRoute(route: PolledRoute): Promise<void> {
    const result = await this.pollers[route].pollNow();
    if (!result) {
      throw new ApiError('aborted', `The poll of /${route} was aborted`);
    }
    if (result.status === 'rejected') {
      throw result.reason;
    }
  }

  private createPoller(route: PolledRoute): Poller<PollResult> {
    const { getStores, deviceStore, timers, signal } = this.options;
    return new Poller({
      poll: (pollSignal) => this.runPoll(route, pollSignal),
      getIntervalMs: () =>
        getPollIntervalMs(route, {
          connectionStatus: getStores().connectionStore.pollStates[route].status,
          isForeground: deviceStore.isForeground,
        }),
      timers,
      signal,
    });
  }

  private async runPoll(route: PolledRoute, signal: AbortSignal): Promise<PollResult> {
    const stores = this.options.getStores();
    const [result] = await Promise.allSettled([
      ROUTE_READERS[route](this.options.client, stores, signal),
    ]);
    if (signal.aborted) {
      return undefined;
    }
    runInAction(() => {
      if (result.status === 'fulfilled') {
        const applyResponse = result.value;
        applyResponse();
        stores.connectionStore.recordPollSuccess(route);
      } else {
        stores.connectionStore.recordPollFailure(route, result.reason);
      }
      stores.controllerClock.advanceTime();
    });
    return result;
  }
}
