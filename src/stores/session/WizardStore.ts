import { makeAutoObservable, reaction, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { fetchProbeState, putCalibration } from '../../api/calibrationApi';
import type { ProbeKey, ProbeState } from '../../domain/calibration/calibration';
import { isReadingFresh } from '../../domain/calibration/stability';
import { getValuePollIntervalMs } from '../../domain/connection/connection';
import { MINUTE_MS } from '../../domain/time';
import type { TimerService } from '../../services/TimerService';
import type { DeviceStore } from '../app/DeviceStore';
import type { MonotonicClock } from '../app/MonotonicClock';
import { Poller } from '../loading/Poller';
import type { Resource } from '../loading/Resource';
import type { ControllerClock } from '../monitoring/ControllerClock';
import { ReadingWindow } from './ReadingWindow';

/** The controller ends a calibration 10 min after its last step was sent. */
const KEEP_ALIVE_INTERVAL_MS = 4 * MINUTE_MS;

export interface WizardDependencies {
  client: ApiClient;
  controllerClock: ControllerClock;
  deviceStore: DeviceStore;
  monotonicClock: MonotonicClock;
  timers: TimerService;
  userName: string;
  onStart: () => void;
  /** Called when the wizard is left after a step was sent. */
  onAbandon: () => void;
}

/** One attempt to calibrate a probe. */
export class WizardStore {
  /** Null until the controller has accepted a step. */
  readings: ReadingWindow | null = null;
  private consecutiveFailureCount = 0;
  /** The last step that was sent, with its monotonic time. */
  private lastStep: { ref: number; sentAtMs: number } | null = null;

  constructor(
    readonly probeKey: ProbeKey,
    readonly probe: Resource<ProbeState>,
    private readonly dependencies: WizardDependencies,
  ) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  /** Why this user cannot continue, or null. */
  get restriction(): string | null {
    const calibratingUserName = this.probe.value?.calibratingUserName ?? null;
    if (calibratingUserName === null) {
      return this.readings === null
        ? null
        : 'The controller has ended this calibration. Cancel it and start again.';
    }
    return this.isInProgress
      ? null
      : `${calibratingUserName} is calibrating this. Wait until they have finished.`;
  }

  get isInProgress(): boolean {
    return this.probe.value?.calibratingUserName === this.dependencies.userName;
  }

  /** Why the probe cannot be read, or null. A single failure interrupts nothing and is not reported. */
  get readError(): unknown {
    return this.consecutiveFailureCount > 1 ? this.probe.error : null;
  }

  /** Polls the probe as often as the values. The returned function ends the attempt. */
  startUpdates(): () => void {
    const { deviceStore, timers } = this.dependencies;
    const abortController = new AbortController();
    const poller = new Poller({
      poll: () => this.readProbe(),
      getIntervalMs: () => getValuePollIntervalMs(deviceStore.isForeground),
      timers,
      signal: abortController.signal,
    });
    reaction(
      () => deviceStore.isForeground,
      () => void poller.pollNow(),
      { signal: abortController.signal, fireImmediately: true },
    );
    return () => {
      abortController.abort();
      if (this.lastStep) {
        this.dependencies.onAbandon();
      }
    };
  }

  /** Begins a new stability window for the reference value `ref`. */
  async startStep(ref: number): Promise<void> {
    const { monotonicClock, onStart } = this.dependencies;
    onStart();
    const probeState = await this.sendStep(ref);
    runInAction(() => {
      this.readings = new ReadingWindow(probeState.reading, monotonicClock);
      this.probe.setValue(probeState);
    });
  }

  /** Resolves with null if the probe has no fresh reading. */
  async fetchRawReading(): Promise<number | null> {
    const { client, controllerClock } = this.dependencies;
    const probeState = await fetchProbeState(client, this.probeKey);
    this.probe.setValue(probeState);
    const { reading } = probeState;
    return reading && isReadingFresh(Date.parse(reading.measuredAt), controllerClock.timeMs)
      ? reading.raw
      : null;
  }

  private sendStep(ref: number): Promise<ProbeState> {
    const { client, monotonicClock } = this.dependencies;
    this.lastStep = { ref, sentAtMs: monotonicClock.getTimeMs() };
    return putCalibration(client, this.probeKey, { status: 'inProgress', ref });
  }

  /** A failure is ignored, because the next attempt still precedes the timeout. */
  private keepCalibrationAlive(): void {
    const { lastStep } = this;
    const isDue =
      lastStep &&
      this.dependencies.monotonicClock.getTimeMs() - lastStep.sentAtMs >= KEEP_ALIVE_INTERVAL_MS;
    if (isDue && this.isInProgress && this.probe.error === null) {
      this.sendStep(lastStep.ref).catch(() => undefined);
    }
  }

  private async readProbe(): Promise<void> {
    // After a suspension, this ends the freshness of the last reading before the response arrives.
    this.recordReading();
    await this.probe.refreshValue();
    runInAction(() => {
      this.consecutiveFailureCount =
        this.probe.error === null ? 0 : this.consecutiveFailureCount + 1;
      this.recordReading();
      this.keepCalibrationAlive();
    });
  }

  private recordReading(): void {
    this.readings?.recordReading(this.probe.value?.reading ?? null);
  }
}
