import type {
  AlarmState,
  Dose,
  Parameter,
  ParameterKey,
  PumpKey,
} from '../../../src/domain/parameters/parameter';
import type { ControllerState } from '../state';
import { formatTimestamp, HOUR_MS, SECOND_MS } from '../time';
import { getCalibratingUserName } from './calibration';
import type { ControlLoop, DoseRecord } from './controlLoop';
import { calculateOutput } from './output';
import { isProbeKey, isPumpKey, PARAMETER_MODELS } from './parameterModels';
import { readSensor } from './sensor';

interface PumpFields extends Partial<Parameter> {
  bottleVolumeMl: number | null;
  isCalibrated: boolean;
}

/** Returns the control loop in the wire format. */
export function readParameter(state: ControllerState, key: ParameterKey): Parameter {
  const controlLoop: ControlLoop = state.controlLoops[key];
  const { setpoint, min, max, mode, readingOverride, doseTimeSec } = controlLoop;
  const { label, unit } = PARAMETER_MODELS[key];
  const value = readSensor(state, controlLoop);
  const output = calculateOutput(controlLoop, value);
  return {
    key,
    label,
    unit,
    value,
    setpoint,
    min,
    max,
    mode,
    output: output.percent,
    outputLabel: output.label,
    // A sensor fault is reported even when the parameter is not monitored and has no alarm.
    alarmState: value === null ? 'sensorFault' : getMostSevereAlarmState(controlLoop),
    updatedAt: formatTimestamp(readingOverride?.frozenAtMs ?? state.currentTimeMs),
    doseTimeSec,
    ...(mode === 'manual' && { manualOutput: controlLoop.manualOutput }),
    ...(isProbeKey(key) && { calibratingUserName: getCalibratingUserName(state, key) }),
    ...(isPumpKey(key) && readPumpFields(state, key)),
  };
}

function getMostSevereAlarmState({ alarmMonitors }: ControlLoop): AlarmState {
  return alarmMonitors.find(({ activeAlarm }) => activeAlarm !== null)?.type ?? 'none';
}

function readPumpFields({ controlLoops, probes }: ControllerState, key: PumpKey): PumpFields {
  const { totalVolumeMl, bottleVolumeMl, maxFlowMlPerHour, profileElapsedMs, lastDose } =
    controlLoops[key].pump;
  return {
    totalVolumeMl,
    bottleVolumeMl,
    maxFlowMlPerHour,
    isCalibrated: probes[key].saved !== null,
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
