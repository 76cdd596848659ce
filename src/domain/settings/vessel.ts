import type { ParameterKey } from '../parameters/parameter';
import vessels from '../vessels.json';

export interface ParameterDefaults {
  min: number;
  max: number;
  setpoint: number;
  /** `low`, `high` and `overshootBand` are alarm limits; one that is absent is disabled. */
  low?: number;
  high?: number;
  overshootBand?: number;
}

export interface Vessel {
  id: string;
  volumeL: number;
  label: string;
  isCellCulture: boolean;
  defaults: Record<ParameterKey, ParameterDefaults>;
}

export interface VesselSelection {
  currentVesselId: string;
}

export const VESSELS: readonly Vessel[] = vessels;

export function findVessel(vesselId: string | undefined): Vessel | undefined {
  return VESSELS.find(({ id }) => id === vesselId);
}

export function getCapacityMl({ volumeL }: Vessel): number {
  return 1000 * volumeL;
}
