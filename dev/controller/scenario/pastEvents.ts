import type { TimeRange } from '../../../src/domain/trend/trend';
import { type EventOptions, recordEvent } from '../records/events';
import { recordSample } from '../records/sampleEvents';
import type { ControllerState, StoredRun } from '../state';
import { formatTimestamp } from '../time';

const SAMPLE_VOLUME_ML = 5;

/** An event or a sample of the operator. `progress` goes from 0 to 1 over the run. */
export type TimelineEntry = { progress: number } & (
  ({ text: string } & EventOptions) | { od600: number; dilutionFactor: number; glucose: number }
);

/** `entries` must be in ascending order of `progress`. */
export function addTimeline(
  state: ControllerState,
  run: StoredRun,
  { fromMs, toMs }: TimeRange,
  entries: TimelineEntry[],
): void {
  for (const { progress, ...entry } of entries) {
    const pastState = { ...state, currentTimeMs: fromMs + Math.round(progress * (toMs - fromMs)) };
    if ('text' in entry) {
      const { text, ...options } = entry;
      recordEvent(pastState, 'operator', text, options);
    } else {
      const drawnAt = formatTimestamp(pastState.currentTimeMs);
      const sample = { drawnAt, ...entry, cellDensity: null, volumeMl: SAMPLE_VOLUME_ML };
      recordSample(pastState, 'operator', run, sample);
    }
  }
}
