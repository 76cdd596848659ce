import type { ProbeKey, ProbeState } from '../../domain/calibration/calibration';
import { type ChecklistItem, createChecklist } from '../../domain/run/runChecklist';
import type { Resource } from '../../stores/loading/Resource';
import { useReloadWhenLive } from '../shared/loading/useReloadWhenLive';
import { useSessionStores } from '../shared/storeContexts';

/** `items` is null until all `resources` have loaded. The calling component must be an observer. */
export function useChecklist(): { items: ChecklistItem[] | null; resources: Resource<unknown>[] } {
  const { alarmLimitStore, calibrationStore, parameterStore, runStore, vesselStore } =
    useSessionStores();
  const { selection } = vesselStore;
  const { limits } = alarmLimitStore;
  const findProbe = (key: ProbeKey): Resource<ProbeState> | null =>
    parameterStore.isAbsent(key) ? null : calibrationStore.probes.getResource(key);
  const phProbe = findProbe('pH');
  const oxygenProbe = findProbe('DO');
  useReloadWhenLive(selection);
  useReloadWhenLive(limits);
  useReloadWhenLive(phProbe);
  useReloadWhenLive(oxygenProbe);

  const resources = [selection, limits, phProbe, oxygenProbe].filter(
    (resource) => resource !== null,
  );
  if (!limits.value || resources.some(({ value }) => value === null)) {
    return { items: null, resources };
  }
  const items = createChecklist({
    vessel: vesselStore.currentVessel,
    probes: { pH: phProbe?.value ?? null, DO: oxygenProbe?.value ?? null },
    lastRunEndedAt: runStore.run?.endedAt ?? null,
    parameters: parameterStore.parameters,
    alarmLimits: limits.value,
  });
  return { items, resources };
}
