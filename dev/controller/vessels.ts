import type { AlarmLimit } from '../../src/domain/alarms/alarmLimit';
import type { ParameterKey } from '../../src/domain/parameters/parameter';
import type { Vessel } from '../../src/domain/settings/vessel';
import vessels from '../../src/domain/vessels.json';

const ML_PER_LITRE = 1000;

export const INITIAL_VESSEL_ID = 'microbial-2l';
export const VESSEL_IDS: readonly string[] = vessels.map(({ id }) => id);

export function getVessel(vesselId: string): Vessel {
  const vessel = vessels.find(({ id }) => id === vesselId);
  if (!vessel) {
    throw new Error(`vesselId must be an id in vessels.json, got "${vesselId}"`);
  }
  return vessel;
}

export function getVesselVolumeMl(vesselId: string): number {
  return getVessel(vesselId).volumeL * ML_PER_LITRE;
}

/** Returns the setpoint range and the default alarm limit that `vessel` gives the parameter. */
export function getVesselLimits(
  vessel: Vessel,
  key: ParameterKey,
): { min: number; max: number; alarmLimit: AlarmLimit } {
  const { min, max, low, high, overshootBand = 0 } = vessel.defaults[key];
  const alarmLimit = {
    parameterKey: key,
    low: low ?? min,
    high: high ?? max,
    lowEnabled: low !== undefined,
    highEnabled: high !== undefined,
    overshootBand,
  };
  return { min, max, alarmLimit };
}
