import { StandInController } from '../../dev/controller/StandInController';
import { createAppStores } from '../../src/stores/app/createAppStores';
import {
  CONTROLLER_ADDRESS,
  CONTROLLER_ORIGIN,
  createTestEnvironment,
} from '../createTestEnvironment';
import { FaultInjector } from './FaultInjector';
import { Operator } from './Operator';
import { PhoneClock } from './PhoneClock';
import { RingMonitor } from './RingMonitor';
import { TrafficMonitor } from './TrafficMonitor';

/** A signed-in phone whose requests pass through `monitor`, then `injector`, to the stand-in. */
export async function createFaultEnvironment() {
  const environment = createTestEnvironment(new StandInController({ openAlarmCount: 2 }));
  const { controller, device, http } = environment;
  const { discoveryStore, authenticationStore } = await createAppStores(environment);

  const clock = new PhoneClock();
  const injector = new FaultInjector({
    fetch: (url, options) => clock.runAtControllerTime(() => controller.fetch(url, options)),
  });
  const monitor = new TrafficMonitor(injector, {
    clock,
    device,
    isShownAsLive: () => authenticationStore.sessionStores?.connectionStore.status === 'live',
  });
  http.serversByOrigin.set(CONTROLLER_ORIGIN, monitor);

  const operator = new Operator(
    authenticationStore,
    await discoveryStore.identifyController(CONTROLLER_ADDRESS),
    monitor,
  );
  await operator.signIn();
  const ringMonitor = new RingMonitor({
    ...environment,
    authenticationStore,
    clock,
    injector,
    monitor,
  });
  return { ...environment, ringMonitor, clock, injector, monitor, operator, authenticationStore };
}

export type FaultEnvironment = Awaited<ReturnType<typeof createFaultEnvironment>>;
