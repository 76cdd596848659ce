import type { AlarmState, Parameter } from '../../../src/domain/parameters/parameter';
import { getCalibratingUserName, isProbeKey } from '../calibration/probe';
import { readPumpFields } from '../pumps/readPumpFields';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';
import type { ControlLoop } from './controlLoop';
import { calculateOutput } from './output';
import { PARAMETER_MODELS } from './parameterModels';
import { readSensor } from './sensor';

/** Returns the control loop in the wire format. */
export function readParameter(
  state: ControllerState,
  controlLoop: ControlLoop,
): Parameter & { calibratingUserName?: string | null; manualOutput?: number } {
  const { key, setpoint, min, max, mode, readingOverride, doseTimeSec, pump } = controlLoop;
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
    ...(pump && readPumpFields(pump)),
  };
}

function getMostSevereAlarmState({ alarmMonitors }: ControlLoop): AlarmState {
  return alarmMonitors.find(({ activeAlarm }) => activeAlarm !== null)?.type ?? 'none';
}
