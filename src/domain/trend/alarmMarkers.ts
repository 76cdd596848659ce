import { sort } from 'd3-array';

import { getAlarmSeverity, type Severity } from '../alarms/severity';
import type { AlarmMarkers } from './trend';

export const NO_MARKERS: AlarmMarkers = { critical: [], warning: [] };

export function mapMarkers(
  { critical, warning }: AlarmMarkers,
  mapTimes: (timesMs: number[], severity: Severity) => number[],
): AlarmMarkers {
  return { critical: mapTimes(critical, 'critical'), warning: mapTimes(warning, 'warning') };
}

/** Keeps one marker per bucket and severity, so their number does not depend on that of the alarms. */
export function addMarkers(
  markers: AlarmMarkers,
  timesByAlarmType: readonly [string, number[]][],
  bucketMs: number,
): AlarmMarkers {
  return mapMarkers(markers, (timesMs, severity) => {
    const newTimesMs = timesByAlarmType.flatMap(([type, typeTimesMs]) =>
      getAlarmSeverity(type) === severity ? typeTimesMs : [],
    );
    return sort(new Set(timesMs.concat(newTimesMs).map((timeMs) => timeMs - (timeMs % bucketMs))));
  });
}
