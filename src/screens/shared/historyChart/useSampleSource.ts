import { useMemo } from 'react';

import { listSamplePoints, SAMPLE_KEYS } from '../../../domain/samples/cultureSample';
import { createSeries, shiftSeries } from '../../../domain/trend/trendSeries';
import { useReloadWhenLive } from '../loading/useReloadWhenLive';
import { useSessionStores } from '../storeContexts';
import type { TraceSource } from './chartState';

/** Keeps a run's samples loaded, and moves them by `offsetMs`. The calling component must be an observer. */
export function useSampleSource(runId: string | undefined, offsetMs: number): TraceSource {
  const { runRecordStore } = useSessionStores();
  const resource = runId === undefined ? null : runRecordStore.details.getResource(runId);
  useReloadWhenLive(resource);
  const events = resource?.value?.sampleEvents;
  const seriesByKey = useMemo(
    () =>
      Object.fromEntries(
        SAMPLE_KEYS.map((key) => [
          key,
          shiftSeries(createSeries(listSamplePoints(events ?? [], key)), offsetMs),
        ]),
      ),
    [events, offsetMs],
  );
  return { seriesByKey, bucketMs: 1, isLoaded: resource === null || events !== undefined };
}
