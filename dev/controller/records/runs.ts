import type { RunStart } from '../../../src/domain/run/runForm';
import type { RunRecord } from '../../../src/domain/run/runRecord';
import { PUMP_KEYS } from '../parameters';
import type { ControllerState, StoredRun } from '../state';
import { formatTimestamp } from '../time';
import { getVesselVolumeMl } from '../vessels';

const DEFAULT_FILL_FRACTION = 0.75;

/** Returns a run that starts in `state`. Its feed is added by `readRunRecord`. */
export function createRun(
  { runs, currentTimeMs, currentVesselId, controlLoops, probes }: ControllerState,
  userName: string,
  { name, startVolumeMl }: Partial<RunStart>,
): StoredRun {
  const id = String(runs.length + 1);
  const loops = Object.values(controlLoops);
  const record = {
    id,
    name: name ?? `Run ${id}`,
    userName,
    startedAt: formatTimestamp(currentTimeMs),
    endedAt: null,
    vesselId: currentVesselId,
    startVolumeMl: startVolumeMl ?? DEFAULT_FILL_FRACTION * getVesselVolumeMl(currentVesselId),
    fedVolumesMl: {},
    setup: {
      parameters: loops.map(({ key, setpoint, mode }) => ({ key, setpoint, mode })),
      alarmLimits: loops.map(({ alarmLimit }) => alarmLimit),
      feedProfiles: [],
    },
  };
  const calibrations = Object.values(probes).flatMap(({ saved }) => saved ?? []);
  return { record, calibrations, sampleEvents: [] };
}

/** Until the run ends, its fed volumes and feed profiles are those of the pumps. */
export function readRunRecord({ controlLoops }: ControllerState, { record }: StoredRun): RunRecord {
  if (record.endedAt !== null) {
    return record;
  }
  const pumps = PUMP_KEYS.map((key) => ({ key, ...controlLoops[key].pump }));
  const fedVolumesMl = Object.fromEntries(pumps.map((pump) => [pump.key, pump.totalVolumeMl]));
  const feedProfiles = pumps.map((pump) => ({ pumpKey: pump.key, steps: pump.feedSteps }));
  return { ...record, fedVolumesMl, setup: { ...record.setup, feedProfiles } };
}

export function findRunInProgress({ runs }: ControllerState): StoredRun | undefined {
  return runs.find(({ record }) => record.endedAt === null);
}

export function isRunInProgress(state: ControllerState): boolean {
  return findRunInProgress(state) !== undefined;
}
