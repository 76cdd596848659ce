import type { Dose, Parameter } from '../../../src/domain/parameters/parameter';
import { formatTimestamp, HOUR_MS, SECOND_MS } from '../time';
import type { DoseRecord, PumpState } from './pump';

/** Returns the fields that only a substrate pump has, in the wire format. */
export function readPumpFields(pump: PumpState): Partial<Parameter> {
  const { totalVolumeMl, maxFlowMlPerHour, profileElapsedMs, lastDose } = pump;
  return {
    totalVolumeMl,
    maxFlowMlPerHour,
    profileElapsedSec: profileElapsedMs / SECOND_MS,
    lastDose: lastDose && serializeDose(lastDose),
  };
}

function serializeDose({ startedAtMs, endsAtMs, flowMlPerHour }: DoseRecord): Dose {
  return {
    startedAt: formatTimestamp(startedAtMs),
    endsAt: formatTimestamp(endsAtMs),
    volumeMl: (flowMlPerHour * (endsAtMs - startedAtMs)) / HOUR_MS,
  };
}
