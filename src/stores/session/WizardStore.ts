import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { fetchProbeState, putCalibration } from '../../api/calibrationApi';
import type {
  CalibrationResult,
  ProbeKey,
  ProbeReading,
  ProbeState,
} from '../../domain/calibration/calibration';
import { calculateSteadyDurationMs, isReadingFresh } from '../../domain/calibration/stability';
import { MINUTE_MS } from '../../domain/time';
import type { Sample } from '../../domain/trend/trend';
import type { Resource } from '../loading/Resource';
import type { ConnectionStore } from './ConnectionStore';
import type { ControllerClock } from './ControllerClock';

const SAMPLE_HISTORY_MS = 2 * MINUTE_MS;

interface WizardDependencies {
  client: ApiClient;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  userName: string;
  cancelCalibration: () => Promise<void>;
}

/** One attempt to calibrate a probe. The previous calibration stays in force until `saveResult`. */
export class WizardStore {
  /** The latest readings of the current step. */
  samples: readonly Sample[] = [];
  /** On the controller's clock; null until the controller has accepted a step. */
  private stepStartedAtMs: number | null = null;
  /** Whether the controller may hold a calibration in progress that this wizard began. */
  private needsCancel = false;

  constructor(
    readonly probeKey: ProbeKey,
    readonly probe: Resource<ProbeState>,
    private readonly dependencies: WizardDependencies,
  ) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, samples: observableRef });
  }

  /** Why this user cannot continue, or null. */
  get restriction(): string | null {
    const calibratingUserName = this.probe.value?.calibratingUserName ?? null;
    if (calibratingUserName === null) {
      return this.stepStartedAtMs === null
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

  /** The newest reading of the current step; null unless it is fresh. */
  get currentRawReading(): number | null {
    const { isLive } = this.dependencies.connectionStore;
    const controllerTimeMs = this.dependencies.controllerClock.timeMs;
    const sample = this.samples.at(-1);
    return isLive && sample && isReadingFresh(sample.timeMs, controllerTimeMs)
      ? sample.value
      : null;
  }

  getSteadyDurationMs(maxDrift: number): number {
    const { isLive } = this.dependencies.connectionStore;
    const controllerTimeMs = this.dependencies.controllerClock.timeMs;
    return isLive ? calculateSteadyDurationMs(this.samples, maxDrift, controllerTimeMs) : 0;
  }

  /** Reads the probe after each poll. The returned function ends the attempt. */
  startUpdates(): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    const readProbe = (): void => {
      if (!this.probe.isLoading) {
        void this.probe.loadValue();
      }
    };
    readProbe();
    this.dependencies.connectionStore.onPollSuccess(readProbe, signal);
    reaction(
      () => this.probe.value?.reading,
      (reading) => this.addReading(reading),
      { signal },
    );
    return () => {
      abortController.abort();
      void this.endAttempt();
    };
  }

  /** Begins a new stability window for the reference value `ref`. */
  async startStep(ref: number): Promise<void> {
    const { client, controllerClock } = this.dependencies;
    this.needsCancel = true;
    const probeState = await putCalibration(client, this.probeKey, { status: 'inProgress', ref });
    runInAction(() => {
      this.stepStartedAtMs = Date.now() + controllerClock.offsetMs;
      this.samples = [];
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

  async saveResult(result: CalibrationResult): Promise<void> {
    const probeState = await putCalibration(this.dependencies.client, this.probeKey, {
      status: 'saved',
      ...result,
    });
    runInAction(() => {
      this.needsCancel = false;
      this.probe.setValue(probeState);
    });
  }

  private async endAttempt(): Promise<void> {
    if (!this.needsCancel) {
      return;
    }
    try {
      await this.dependencies.cancelCalibration();
    } catch {
      // The controller cancels it by itself after 10 min, and the list shows it until then.
    }
  }

  private addReading(reading: ProbeReading | null | undefined): void {
    if (!reading || this.stepStartedAtMs === null) {
      return;
    }
    const timeMs = Date.parse(reading.measuredAt);
    if (timeMs > (this.samples.at(-1)?.timeMs ?? this.stepStartedAtMs)) {
      const recentSamples = this.samples.filter(
        (sample) => timeMs - sample.timeMs <= SAMPLE_HISTORY_MS,
      );
      this.samples = [...recentSamples, { timeMs, value: reading.raw }];
    }
  }
}
