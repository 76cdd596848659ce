import { isProbeKey } from '../../domain/calibration/calibration';
import { type ChecklistItem, createChecklist } from '../../domain/run/runChecklist';
import type { Resource } from '../../stores/loading/Resource';
import { useSessionStores } from '../shared/storeContexts';

/** `items` is null until all `resources` have loaded. The calling component must be an observer. */
export function useChecklist(): { items: ChecklistItem[] | null; resources: Resource<unknown>[] } {
  const {
    alertStore,
    calibrationStore,
    parameterStore,
    runRecordStore,
    runStore,
    setupStore,
    vesselStore,
  } = useSessionStores();
  const probeEntries = parameterStore.keys
    .filter(isProbeKey)
    .map((key) => [key, calibrationStore.probes.getResource(key)] as const);
  const resources = [
    vesselStore.selection,
    ...setupStore.resources,
    ...probeEntries.map(([, probe]) => probe),
    ...(runRecordStore.latestRun ? [runRecordStore.latestRun] : []),
  ];
  if (resources.some(({ value }) => value === null)) {
    return { items: null, resources };
  }

  const items = createChecklist({
    ...setupStore.state,
    vessel: vesselStore.currentVessel,
    probes: Object.fromEntries(probeEntries.map(([key, probe]) => [key, probe.value])),
    lastRunEndedAt: runStore.run?.endedAt ?? null,
    lastSetup: runRecordStore.latestRun?.value?.setup,
    alertStatus: alertStore.status,
  });
  return { items, resources };
}
