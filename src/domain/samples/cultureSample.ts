import type { ControllerEvent } from '../run/event';
import { findVessel } from '../settings/vessel';
import type { Timestamp } from '../time';
import type { Sample } from '../trend/trend';

/** Measurements of liquid drawn from the vessel. Null is not measured. */
export interface CultureSample {
  drawnAt: Timestamp;
  /** As measured, before `dilutionFactor` is applied. */
  od600: number | null;
  dilutionFactor: number;
  /** Million cells per mL. */
  cellDensity: number | null;
  /** g/L. */
  glucose: number | null;
  volumeMl: number | null;
}

export interface RecordedSample {
  eventId: string;
  sample: CultureSample;
  status: 'current' | 'replaced' | 'withdrawn';
}

export const SAMPLE_KEYS = ['od600', 'cellDensity', 'glucose'] as const;

export type SampleKey = (typeof SAMPLE_KEYS)[number];
export type GrowthKey = Exclude<SampleKey, 'glucose'>;

export const SAMPLE_QUANTITIES: Record<SampleKey, { label: string; unit: string }> = {
  od600: { label: 'OD600', unit: '' },
  cellDensity: { label: 'Cell density', unit: '10⁶/mL' },
  glucose: { label: 'Glucose', unit: 'g/L' },
};

export const SAMPLE_STATUS_LABELS = {
  current: undefined,
  replaced: 'Replaced',
  withdrawn: 'Withdrawn',
};

export function isGrowthKey(key: string): key is GrowthKey {
  return key === 'od600' || key === 'cellDensity';
}

export function getGrowthKey(vesselId: string): GrowthKey {
  return findVessel(vesselId)?.isCellCulture ? 'cellDensity' : 'od600';
}

/** Returns the culture's value, with the dilution applied. */
export function getSampleValue(sample: CultureSample, key: SampleKey): number | null {
  return key === 'od600' && sample.od600 !== null
    ? sample.od600 * sample.dilutionFactor
    : sample[key];
}

/** Returns the samples among `events` in the order in which they were drawn. */
export function listSamples(events: readonly ControllerEvent[]): RecordedSample[] {
  const statusesById = new Map(
    events.map(
      ({ replacesId, sample }) => [replacesId, sample ? 'replaced' : 'withdrawn'] as const,
    ),
  );
  return events
    .toReversed()
    .flatMap(({ id, sample }) =>
      sample ? { eventId: id, sample, status: statusesById.get(id) ?? ('current' as const) } : [],
    )
    .sort((first, second) => Date.parse(first.sample.drawnAt) - Date.parse(second.sample.drawnAt));
}

export function listCurrentSamples(events: readonly ControllerEvent[]): RecordedSample[] {
  return listSamples(events).filter(({ status }) => status === 'current');
}

/** Returns the values of `key` that are in force. */
export function listSamplePoints(
  events: readonly ControllerEvent[],
  key: SampleKey,
): (Sample & { eventId: string })[] {
  return listCurrentSamples(events).flatMap(({ eventId, sample }) => {
    const value = getSampleValue(sample, key);
    return value !== null ? { eventId, timeMs: Date.parse(sample.drawnAt), value } : [];
  });
}
