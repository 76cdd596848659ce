import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import { HOUR_MS } from '../time';

const NOMINAL_MAX_FLOW_ML_PER_HOUR = 100;

export interface DoseRecord {
  startedAtMs: number;
  endsAtMs: number;
  /** The flow into the vessel, which is 0 during a calibration. */
  flowMlPerHour: number;
  isRunning: boolean;
}

/** The state that a substrate pump has in addition to its control loop. */
export interface PumpState {
  totalVolumeMl: number;
  maxFlowMlPerHour: number;
  feedSteps: FeedStep[];
  profileElapsedMs: number;
  lastDose: DoseRecord | null;
}

export function createPumpState(totalVolumeMl: number): PumpState {
  return {
    totalVolumeMl,
    maxFlowMlPerHour: NOMINAL_MAX_FLOW_ML_PER_HOUR,
    feedSteps: [],
    profileElapsedMs: 0,
    lastDose: null,
  };
}

/** `outputFraction` must have been constant during `elapsedMs`. */
export function addDosedVolume(pump: PumpState, outputFraction: number, elapsedMs: number): void {
  const { lastDose, maxFlowMlPerHour } = pump;
  const fullFlowMlPerHour = lastDose?.isRunning ? lastDose.flowMlPerHour : maxFlowMlPerHour;
  pump.totalVolumeMl += outputFraction * fullFlowMlPerHour * (elapsedMs / HOUR_MS);
}
