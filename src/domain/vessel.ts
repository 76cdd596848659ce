import type { ParameterKey } from './parameter';

export interface ParameterDefaults {
  min: number;
  max: number;
  setpoint: number;
}

export interface Vessel {
  id: string;
  volumeL: number;
  label: string;
  defaults: Record<ParameterKey, ParameterDefaults>;
}

export interface VesselSelection {
  currentVesselId: string;
}
