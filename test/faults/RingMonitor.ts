import { MINUTE_MS } from '../../src/domain/time';
import type { AuthenticationStore } from '../../src/stores/app/AuthenticationStore';
import type { TestEnvironment } from '../createTestEnvironment';
import type { FaultInjector } from './FaultInjector';
import type { PhoneClock } from './PhoneClock';
import type { TrafficMonitor } from './TrafficMonitor';

const MAX_ALARM_DELAY_MS = 35_000;
const MAX_LOSS_DELAY_MS = 4 * MINUTE_MS;
const SILENCE_DURATION_MS = 10 * MINUTE_MS;

interface RingMonitorDependencies extends Pick<TestEnvironment, 'controller' | 'ringer'> {
  authenticationStore: AuthenticationStore;
  clock: PhoneClock;
  injector: FaultInjector;
  monitor: TrafficMonitor;
}

/** Samples whether the phone rings when the controller's state and the traffic require it. */
export class RingMonitor {
  /** Whether the phone rang, for each sample at which it had to for an alarm. */
  readonly alarmSamples: boolean[] = [];
  /** The same for a loss of monitoring. */
  readonly lossSamples: boolean[] = [];
  private signedOutAtMs: number;
  private unreachableAtMs = -Infinity;
  private silencedAtMs = -Infinity;
  private faultActivityCount = 0;

  constructor(private readonly dependencies: RingMonitorDependencies) {
    this.signedOutAtMs = dependencies.clock.controllerTimeMs;
  }

  silencePhone() {
    const { authenticationStore, clock, ringer } = this.dependencies;
    if (ringer.isRinging) {
      this.silencedAtMs = clock.controllerTimeMs;
      authenticationStore.monitoringStores!.alertStore.silenceAlerts();
    }
  }

  takeSample() {
    const { authenticationStore, clock, controller, injector, monitor, ringer } = this.dependencies;
    const timeMs = clock.controllerTimeMs;
    const stores = authenticationStore.monitoringStores;
    if (!stores) {
      this.signedOutAtMs = timeMs;
    }
    if (
      !stores?.accountStore.token ||
      controller.state.connectionMode !== 'online' ||
      injector.activityCount !== this.faultActivityCount
    ) {
      this.unreachableAtMs = timeMs;
    }
    this.faultActivityCount = injector.activityCount;

    if (
      timeMs -
        Math.max(
          this.getCriticalSinceMs(),
          this.unreachableAtMs,
          this.silencedAtMs + SILENCE_DURATION_MS,
        ) >
      MAX_ALARM_DELAY_MS
    ) {
      this.alarmSamples.push(ringer.isRinging);
    }
    const receivedAtMs = Math.min(
      ...['/parameters', '/alarms'].map(
        (path) => monitor.receivedAtMsByPath.get(path) ?? -Infinity,
      ),
    );
    const lostAtMs = Math.max(
      receivedAtMs,
      this.signedOutAtMs,
      monitor.receivedAtMsByPath.get('/login')!,
    );
    if (timeMs - lostAtMs > MAX_LOSS_DELAY_MS && this.silencedAtMs < receivedAtMs) {
      this.lossSamples.push(ringer.isRinging);
    }
  }

  /** Returns `Infinity` without an active, unacknowledged critical alarm. */
  private getCriticalSinceMs() {
    const { clock, controller } = this.dependencies;
    // Reading a parameter advances the simulation.
    clock.runAtControllerTime(() => controller.getParameter('pH'));
    const alarms = controller.state.alarmLog
      .listOpenAlarms()
      .filter(
        ({ type, clearedAt, acknowledgedAt }) =>
          type !== 'overshoot' && clearedAt === null && acknowledgedAt === null,
      );
    return Math.min(...alarms.map(({ raisedAt }) => Date.parse(raisedAt)));
  }
}
