import type {
  ProbeKey,
  ProbeReading,
  ProbeState,
} from '../../../src/domain/calibration/calibration';
import { getNoise } from '../simulation/noise';
import { isPumpKey } from '../simulation/parameterModels';
import { readSensorWithoutNoise } from '../simulation/sensor';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';
import { type CalibrationInProgress, getCalibratingUserName, type Probe } from './probe';
import { PROBE_MODELS, type SensorKey } from './probeModels';

const BUFFER_TEMPERATURE_CELSIUS = 25;
const SETTLING_TIME_CONSTANT_MS = 1200;

/** Returns the probe in the wire format. */
export function readProbe(
  state: ControllerState,
  key: ProbeKey,
): ProbeState & Pick<Probe, 'calibratedAt'> {
  return {
    saved: state.probes[key].saved,
    calibratedAt: state.probes[key].calibratedAt,
    calibratingUserName: getCalibratingUserName(state, key),
    reading: isPumpKey(key) ? null : getRawReading(state, key),
  };
}

function getRawReading(state: ControllerState, key: SensorKey): ProbeReading | null {
  const controlLoop = state.controlLoops[key];
  const value = readSensorWithoutNoise(controlLoop);
  if (value === null) {
    return null;
  }
  return {
    raw: state.probes[key].heldRaw ?? simulateRaw(state, key, value),
    unit: PROBE_MODELS[key].unit,
    measuredAt: formatTimestamp(controlLoop.readingOverride?.frozenAtMs ?? state.currentTimeMs),
  };
}

/** The probe measures the step's reference during a calibration, and otherwise `processValue`. */
function simulateRaw(state: ControllerState, key: SensorKey, processValue: number): number {
  const { calculateRaw, peakNoise } = PROBE_MODELS[key];
  const { inProgress } = state.probes[key];
  const raw = inProgress
    ? calculateSettlingRaw(key, inProgress, state.currentTimeMs)
    : calculateRaw(processValue, state.controlLoops.temp.processValue);
  return raw + peakNoise * getNoise(key, state.currentTimeMs - state.createdAtMs);
}

function calculateSettlingRaw(
  key: SensorKey,
  { ref, stepStartedAtMs, stepStartRaw }: CalibrationInProgress,
  timeMs: number,
): number {
  const targetRaw = PROBE_MODELS[key].calculateRaw(ref, BUFFER_TEMPERATURE_CELSIUS);
  // The level sensor is binary, so it has no intermediate readings.
  if (key === 'level' || stepStartRaw === null) {
    return targetRaw;
  }
  const elapsedMs = Math.max(timeMs - stepStartedAtMs, 0);
  return targetRaw + (stepStartRaw - targetRaw) * Math.exp(-elapsedMs / SETTLING_TIME_CONSTANT_MS);
}
