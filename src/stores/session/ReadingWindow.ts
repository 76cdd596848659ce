import { makeAutoObservable, observableRef } from 'mobx';

import type { ProbeReading } from '../../domain/calibration/calibration';
import { calculateSteadyDurationMs, isReadingFresh } from '../../domain/calibration/stability';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import type { Sample } from '../../domain/trend/trend';
import type { MonotonicClock } from '../app/MonotonicClock';

const SAMPLE_HISTORY_MS = 2 * MINUTE_MS;

/** A probe's readings since the start of one calibration step. */
export class ReadingWindow {
  samples: readonly Sample[] = [];
  private isFresh = false;
  /** On the monotonic clock, so that no change of the controller's clock hides a frozen reading. */
  private receivedAtMs = -Infinity;
  private lastMeasuredAt: Timestamp | undefined;

  /** `initialReading` predates the step, and does not count. */
  constructor(
    initialReading: ProbeReading | null,
    private readonly monotonicClock: MonotonicClock,
  ) {
    this.lastMeasuredAt = initialReading?.measuredAt;
    makeAutoObservable(this, { samples: observableRef });
  }

  /** Null unless a new reading has arrived recently. */
  get currentRawReading(): number | null {
    return this.isFresh ? (this.samples.at(-1)?.value ?? null) : null;
  }

  getSteadyDurationMs(maxDrift: number): number {
    return this.isFresh ? calculateSteadyDurationMs(this.samples, maxDrift) : 0;
  }

  /** Call after each attempt to read the probe, with the last known reading. */
  recordReading(reading: ProbeReading | null): void {
    const monotonicTimeMs = this.monotonicClock.getTimeMs();
    if (reading === null) {
      this.samples = [];
    } else if (reading.measuredAt !== this.lastMeasuredAt) {
      this.lastMeasuredAt = reading.measuredAt;
      this.receivedAtMs = monotonicTimeMs;
      this.addSample({ timeMs: Date.parse(reading.measuredAt), value: reading.raw });
    }
    this.isFresh = isReadingFresh(this.receivedAtMs, monotonicTimeMs);
  }

  private addSample(sample: Sample): void {
    const wasClockSetBack = sample.timeMs < (this.samples.at(-1)?.timeMs ?? -Infinity);
    const recentSamples = this.samples.filter(
      ({ timeMs }) => sample.timeMs - timeMs <= SAMPLE_HISTORY_MS,
    );
    this.samples = wasClockSetBack ? [sample] : [...recentSamples, sample];
  }
}
