import { SESSION_END_MESSAGES } from '../../../domain/connection/sessionEnd';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';

export const MONITORING_TIMEOUT_MS = 3 * MINUTE_MS;
/** After a suspension the data is old although nothing has failed, so the polls get this long. */
const RESUME_GRACE_MS = 8 * SECOND_MS;
/** How long iOS lets an app run for a press on its notification. */
const BRIEF_WAKE_MS = 30 * SECOND_MS;
const WATCHDOG_RESCHEDULE_INTERVAL_MS = 30 * SECOND_MS;
/** Late enough that an app that still runs reports the loss first. */
const WATCHDOG_DELAY_MS = MONITORING_TIMEOUT_MS + WATCHDOG_RESCHEDULE_INTERVAL_MS + 20 * SECOND_MS;

/**
 * Reports that fresh values or readable alarms have stopped arriving. Until then it keeps a
 * watchdog notification scheduled ahead, which the phone shows if this code stops running.
 */
export class MonitoringLossRule implements AlertRule {
  private freshValuesAtMs = -Infinity;
  private monitoredAtMs = -Infinity;
  private overdueSinceMs: number | null = null;
  private hasTimedOut = false;
  /** A restart after a silenced outage rings again, because it can leave control loops off. */
  private silencedCause: 'timeout' | 'restart' | null = null;
  private earliestResumeMs = -Infinity;
  private watchdog = { count: 0, monitoredAtMs: -Infinity, phoneTimeMs: -Infinity };

  constructor(private readonly state: MonitoredState) {}

  get isSilenced(): boolean {
    return this.silencedCause !== null;
  }

  get canRing(): boolean {
    return this.state.runStore.isRunInProgress && this.silencedCause !== this.cause;
  }

  private get cause(): 'timeout' | 'restart' {
    return this.state.accountStore.endReason === 'restarted' ? 'restart' : 'timeout';
  }

  get isUrgent(): boolean {
    return this.canRing && (this.hasTimedOut || this.cause === 'restart');
  }

  evaluateAlerts(timeMs: number): Alert[] {
    const { accountStore, controller, parameterStore } = this.state;
    this.updateTimeout(timeMs);
    const alert = {
      id: 'monitoringStopped',
      category: 'status',
      title: `${controller.name} is no longer being monitored`,
      body: 'This phone is not receiving values or alarms, so it cannot alert you. Open the app.',
    } as const;

    if (accountStore.endReason !== null && accountStore.token === null) {
      const { title, detail } = SESSION_END_MESSAGES[accountStore.endReason];
      return [
        {
          ...alert,
          id: 'sessionEnded',
          body: `${title}. ${detail}`,
          chimeCount: 1,
          isUrgent: this.isUrgent,
        },
      ];
    }
    if (!parameterStore.isProcessActive) {
      return [];
    }
    if (this.hasTimedOut) {
      return [{ ...alert, chimeCount: 1, isUrgent: this.isUrgent }];
    }
    this.postponeWatchdog();
    return [
      {
        ...alert,
        chimeCount: this.watchdog.count,
        isUrgent: this.canRing,
        delayMs: WATCHDOG_DELAY_MS,
      },
    ];
  }

  silenceAlerts(timeMs: number): void {
    if (this.isUrgent) {
      this.silencedCause = this.cause;
    } else if (timeMs - this.monitoredAtMs >= MONITORING_TIMEOUT_MS) {
      // The press is on the watchdog, and wakes a suspended app for a poll that resumes nothing.
      this.silencedCause = this.cause;
      this.earliestResumeMs = timeMs + BRIEF_WAKE_MS;
    }
  }

  private updateTimeout(timeMs: number): void {
    const { accountStore, connectionStore, parameterStore } = this.state;
    const { parameters, alarms } = connectionStore.pollStates;
    if (parameterStore.hasFreshValue) {
      this.freshValuesAtMs = parameters.succeededAtMs ?? -Infinity;
    }
    // A sign-in gets the whole timeout for its first polls.
    this.monitoredAtMs = Math.max(
      accountStore.signedInAtMs,
      Math.min(this.freshValuesAtMs, alarms.succeededAtMs ?? -Infinity),
    );

    if (timeMs - this.monitoredAtMs >= MONITORING_TIMEOUT_MS) {
      if (this.overdueSinceMs === null) {
        this.overdueSinceMs = timeMs;
        this.state.poller.pollAllRoutes();
      }
      this.hasTimedOut = timeMs - this.overdueSinceMs >= RESUME_GRACE_MS;
    } else if (accountStore.token !== null) {
      this.overdueSinceMs = null;
      this.hasTimedOut = false;
      this.silencedCause = this.monitoredAtMs < this.earliestResumeMs ? this.silencedCause : null;
    }
  }

  private postponeWatchdog(): void {
    const { count, monitoredAtMs, phoneTimeMs } = this.watchdog;
    // The phone schedules by its own clock, so a jump in either direction makes this due.
    if (
      this.monitoredAtMs > monitoredAtMs &&
      Math.abs(Date.now() - phoneTimeMs) >= WATCHDOG_RESCHEDULE_INTERVAL_MS
    ) {
      this.watchdog = {
        count: count + 1,
        monitoredAtMs: this.monitoredAtMs,
        phoneTimeMs: Date.now(),
      };
    }
  }
}
