import { compareShallow, makeAutoObservable, observableStruct, reaction } from 'mobx';

import { type AlertStatus, getAlertStatus } from '../../../domain/alarms/alertStatus';
import { isActiveAndCritical } from '../../../domain/alarms/severity';
import { SECOND_MS } from '../../../domain/time';
import { repeatCallback } from '../../../services/repeatCallback';
import type { Services } from '../../../services/Services';
import type { BackgroundStore } from '../../app/BackgroundStore';
import type { DeviceStore } from '../../app/DeviceStore';
import type { MonotonicClock } from '../../app/MonotonicClock';
import type { NotificationStore } from '../../app/NotificationStore';
import type { PreferenceStore } from '../../app/PreferenceStore';
import type { RingerStore } from '../../app/RingerStore';
import type { WriteStore } from '../../writes/WriteStore';
import { AcknowledgedAlarmRule } from './AcknowledgedAlarmRule';
import type { AlertRule } from './Alert';
import { AlertPresenter } from './AlertPresenter';
import { ExpiryRule } from './ExpiryRule';
import { ForecastRule } from './ForecastRule';
import { FrozenValueRule } from './FrozenValueRule';
import type { MonitoredState } from './MonitoredState';
import { MonitoringLossRule } from './MonitoringLossRule';
import { TestAlertRule } from './TestAlertRule';
import { UnacknowledgedAlarmRule } from './UnacknowledgedAlarmRule';
import { WriteFailureRule } from './WriteFailureRule';

/** Rules also depend on time alone, and the ringer needs repeated calls to resume. */
const UPDATE_INTERVAL_MS = 4 * SECOND_MS;

export interface AlertDependencies {
  backgroundStore: BackgroundStore;
  deviceStore: DeviceStore;
  monotonicClock: MonotonicClock;
  notificationStore: NotificationStore;
  preferenceStore: PreferenceStore;
  ringerStore: RingerStore;
  writeStore: WriteStore;
  services: Pick<Services, 'timers'>;
}

/** Turns the alert rules into notifications and ringing, and keeps the app running for them. */
export class AlertStore {
  /** Empty unless the phone is ringing. */
  ringingTitles: readonly string[] = [];
  /** From when the user silences a loss of monitoring until it ends or the offer is dismissed. */
  isOnCallOffered = false;
  /** False once the controller has ended the monitoring and nothing is left to ring for. */
  private needsExecution = true;
  private readonly presenter: AlertPresenter;
  private readonly lossRule: MonitoringLossRule;
  private readonly testRule = new TestAlertRule();
  private readonly rules: readonly AlertRule[];

  constructor(
    private readonly state: MonitoredState,
    private readonly dependencies: AlertDependencies,
  ) {
    this.presenter = new AlertPresenter(state.controller.id, dependencies.notificationStore);
    this.lossRule = new MonitoringLossRule(state);
    this.rules = [
      new UnacknowledgedAlarmRule(state),
      new AcknowledgedAlarmRule(state),
      this.lossRule,
      new FrozenValueRule(state),
      new ExpiryRule(state),
      new ForecastRule(state),
      new WriteFailureRule(state.controller, dependencies),
      this.testRule,
    ];
    makeAutoObservable(this, { ringingTitles: observableStruct }, { deep: false });
  }

  get status(): AlertStatus {
    const { backgroundStore, notificationStore, preferenceStore, ringerStore } = this.dependencies;
    return getAlertStatus({
      ...preferenceStore.preferences,
      isPermissionGranted: notificationStore.permission === 'granted',
      isSoundEnabled: notificationStore.isSoundEnabled,
      ringVolume: ringerStore.volume,
      hasFailure:
        notificationStore.hasFailure || backgroundStore.hasFailure || ringerStore.hasFailure,
      canRunInBackground: backgroundStore.isSupported,
      isBatteryRestricted: backgroundStore.isBatteryRestricted,
      isConnectionLost: this.state.connectionStore.status === 'lost',
      areAlarmsLost: this.state.connectionStore.pollStates.alarms.status === 'lost',
      frozenLabels: this.state.parameterStore.frozenLabels,
      alertsEndAtMs: this.state.accountStore.alertsEndAtMs,
    });
  }

  /** Whether this phone can still notify or ring. */
  get isActive(): boolean {
    return this.isEnabled && this.needsExecution;
  }

  private get isEnabled(): boolean {
    return this.dependencies.preferenceStore.preferences.areNotificationsEnabled;
  }

  /** Alerts until `signal` aborts, which also removes every notification. */
  startAlerts(signal: AbortSignal): void {
    const {
      backgroundStore,
      deviceStore,
      notificationStore,
      preferenceStore,
      ringerStore,
      services,
    } = this.dependencies;
    const options = { signal, fireImmediately: true, equals: compareShallow };
    // iOS drops what was scheduled before the permission was granted.
    reaction(
      () => [this.isEnabled, notificationStore.permission],
      () => this.restartNotifications(),
      options,
    );
    reaction(
      () => [this.isActive, deviceStore.isForeground],
      () => this.updateBackgroundExecution(),
      options,
    );
    reaction(
      () => [
        preferenceStore.preferences.isOnCall,
        this.state.accountStore.token,
        deviceStore.isForeground,
        ...this.dependencies.writeStore.visibleWrites.map(({ status }) => status),
      ],
      () => this.updateAlerts(),
      options,
    );
    reaction(
      () => notificationStore.silencePressCount,
      () => this.silenceAlerts(),
      { signal },
    );
    this.state.connectionStore.onPollSuccess(() => this.updateAlerts(), signal);
    repeatCallback(services.timers, () => this.runPeriodicUpdate(), UPDATE_INTERVAL_MS, signal);
    signal.addEventListener('abort', () => {
      ringerStore.stopRinging();
      this.presenter.removeAllNotifications();
      void backgroundStore.stopExecution();
    });
  }

  silenceAlerts(): void {
    const timeMs = this.dependencies.monotonicClock.getTimeMs();
    this.isOnCallOffered ||= this.lossRule.isUrgent;
    this.rules.forEach((rule) => rule.silenceAlerts?.(timeMs));
    this.updateAlerts();
  }

  dismissOnCallOffer(): void {
    this.isOnCallOffered = false;
  }

  startTest(): void {
    this.testRule.startTest(this.dependencies.monotonicClock.getTimeMs());
    this.updateAlerts();
  }

  private restartNotifications(): void {
    const { notificationStore } = this.dependencies;
    this.presenter.removeAllNotifications();
    this.updateAlerts();
    if (this.isEnabled && notificationStore.permission === 'undetermined') {
      void notificationStore.requestPermission();
    }
  }

  private runPeriodicUpdate(): void {
    const { deviceStore, notificationStore, ringerStore } = this.dependencies;
    notificationStore.retryFailedDeliveries();
    this.updateAlerts();
    if (deviceStore.isForeground) {
      void ringerStore.refreshVolume();
    }
  }

  private updateAlerts(): void {
    const { monotonicClock, preferenceStore, ringerStore } = this.dependencies;
    const { isOnCall } = preferenceStore.preferences;
    const timeMs = monotonicClock.getTimeMs();
    const dueAlerts = this.rules.flatMap((rule) => rule.evaluateAlerts(timeMs));
    const alerts = this.isEnabled ? dueAlerts : [];
    this.presenter.presentAlerts(alerts, isOnCall);

    this.ringingTitles = alerts
      .filter(({ isUrgent, delayMs }) => isOnCall && isUrgent && delayMs === undefined)
      .map(({ title }) => title);
    if (this.ringingTitles.length > 0) {
      void ringerStore.startRinging();
    } else {
      ringerStore.stopRinging();
    }
    this.isOnCallOffered &&= this.lossRule.isSilenced;
    const canRingLater =
      this.lossRule.canRing ||
      this.state.alarmStore.unacknowledgedGroups.some(({ leadAlarm }) =>
        isActiveAndCritical(leadAlarm),
      );
    this.needsExecution =
      this.state.accountStore.token !== null ||
      this.ringingTitles.length > 0 ||
      (isOnCall && canRingLater);
  }

  /** Android refuses to start the service from the background, so that start is deferred. */
  private updateBackgroundExecution(): void {
    const { backgroundStore, deviceStore } = this.dependencies;
    if (!this.isActive) {
      void backgroundStore.stopExecution();
    } else if (deviceStore.isForeground) {
      void backgroundStore.startExecution(this.state.controller.name);
    }
  }
}
