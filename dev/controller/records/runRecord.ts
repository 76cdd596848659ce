import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { Calibration } from '../../../src/domain/calibration/calibration';
import type { FeedProfile } from '../../../src/domain/feed/feedProfile';
import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import type { ControlLoops } from '../simulation/controlLoop';
import { PUMP_KEYS } from '../simulation/parameterModels';
import { getVesselVolumeMl } from '../simulation/vessels';
import type { ControllerState } from '../state';
import type { EventRecord } from './EventLog';

const DEFAULT_START_VOLUME_FRACTION = 0.75;

export interface RunOptions {
  name?: string;
  startVolumeMl?: number;
}

interface Feed {
  fedVolumesMl: Record<PumpKey, number>;
  feedProfiles: FeedProfile[];
}

export interface RunRecord extends Required<RunOptions> {
  /** Sequential, starting at 1. */
  id: number;
  userName: string;
  startedAtMs: number;
  endedAtMs: number | null;
  vesselId: string;
  startSetup: {
    parameters: { key: ParameterKey; setpoint: number; mode: ControlMode }[];
    alarmLimits: AlarmLimit[];
  };
  /** Null until the run ends. */
  finalFeed: Feed | null;
  /** Those in force at the start, then those saved during the run. */
  calibrations: Calibration[];
  /** Oldest first, including replaced events and withdrawals. */
  sampleEvents: EventRecord[];
}

/** Returns the record of a run that starts in `state`. */
export function createRunRecord(
  { runs, currentTimeMs, currentVesselId, controlLoops, probes }: ControllerState,
  userName: string,
  { name, startVolumeMl }: RunOptions = {},
): RunRecord {
  const id = runs.length + 1;
  const loops = Object.values(controlLoops);
  return {
    id,
    name: name ?? `Run ${id}`,
    userName,
    startedAtMs: currentTimeMs,
    endedAtMs: null,
    vesselId: currentVesselId,
    startVolumeMl:
      startVolumeMl ?? DEFAULT_START_VOLUME_FRACTION * getVesselVolumeMl(currentVesselId),
    startSetup: {
      parameters: loops.map(({ key, setpoint, mode }) => ({ key, setpoint, mode })),
      alarmLimits: loops.map(({ alarmLimit }) => alarmLimit),
    },
    finalFeed: null,
    calibrations: Object.values(probes).flatMap(({ saved }) => saved ?? []),
    sampleEvents: [],
  };
}

export function findRunInProgress({ runs }: ControllerState): RunRecord | undefined {
  const latestRun = runs.at(-1);
  return latestRun?.endedAtMs === null ? latestRun : undefined;
}

export function isRunInProgress(state: ControllerState): boolean {
  return findRunInProgress(state) !== undefined;
}

export function readFeed(controlLoops: ControlLoops): Feed {
  return {
    fedVolumesMl: {
      substrateA: controlLoops.substrateA.pump.totalVolumeMl,
      substrateB: controlLoops.substrateB.pump.totalVolumeMl,
    },
    feedProfiles: PUMP_KEYS.map((pumpKey) => ({
      pumpKey,
      steps: controlLoops[pumpKey].pump.feedSteps,
    })),
  };
}
