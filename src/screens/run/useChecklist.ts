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
  const phProbe = calibrationStore.probes.getResource('pH');
  const oxygenProbe = calibrationStore.probes.getResource('DO');
  useReloadWhenLive(selection);
  useReloadWhenLive(limits);
  useReloadWhenLive(phProbe);
  useReloadWhenLive(oxygenProbe);

  const resources = [selection, limits, phProbe, oxygenProbe];
  if (!selection.value || !limits.value || !phProbe.value || !oxygenProbe.value) {
    return { items: null, resources };
  }
  const items = createChecklist({
    vessel: vesselStore.currentVessel,
    phCalibration: phProbe.value.saved,
    oxygenCalibration: oxygenProbe.value.saved,
    lastRunEndedAt: runStore.run?.endedAt ?? null,
    parameters: parameterStore.parameters,
    alarmLimits: limits.value,
  });
  return { items, resources };
}
