import type { Parameter, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import { isProbeKey, isPumpKey, PARAMETERS } from '../parameters';
import type { ControllerState } from '../state';
import { formatTimestamp, HOUR_MS, SECOND_MS } from '../time';
import { getCalibratingUserName } from './calibration';
import { calculateOutput } from './output';
import { addNoise } from './sensor';

/** Returns the control loop in the wire format. */
export function readParameter(state: ControllerState, key: ParameterKey): Parameter {
  const controlLoop = state.controlLoops[key];
  const { setpoint, min, max, mode, processValue, readingOverride, alarmMonitors } = controlLoop;
  const value = readingOverride
    ? readingOverride.value
    : addNoise(state, key, processValue, state.currentTimeMs);
  const activeAlarmType = alarmMonitors.find(({ activeAlarm }) => activeAlarm)?.type ?? 'none';
  return {
    key,
    label: PARAMETERS[key].label,
    unit: PARAMETERS[key].unit,
    value,
    setpoint,
    min,
    max,
    mode,
    ...calculateOutput(controlLoop, value),
    // A sensor fault is reported even when the parameter is not monitored and has no alarm.
    alarmState: value === null ? 'sensorFault' : activeAlarmType,
    updatedAt: readingOverride?.frozenAt ?? formatTimestamp(state.currentTimeMs),
    doseTimeSec: controlLoop.doseTimeSec,
    ...(mode === 'manual' && { manualOutput: controlLoop.manualOutput }),
    ...(isProbeKey(key) && { calibratingUserName: getCalibratingUserName(state, key) }),
    ...(isPumpKey(key) && readPumpFields(state, key)),
  };
}

function readPumpFields(state: ControllerState, key: PumpKey): Partial<Parameter> {
  const { lastDose, ...pump } = state.controlLoops[key].pump;
  return {
    totalVolumeMl: pump.totalVolumeMl,
    bottleVolumeMl: pump.bottleVolumeMl,
    maxFlowMlPerHour: pump.maxFlowMlPerHour,
    isCalibrated: state.probes[key].saved !== null,
    profileElapsedSec: pump.profileElapsedMs / SECOND_MS,
    lastDose: lastDose && {
      startedAt: formatTimestamp(lastDose.startedAtMs),
      endsAt: formatTimestamp(lastDose.endsAtMs),
      volumeMl: (lastDose.flowMlPerHour * (lastDose.endsAtMs - lastDose.startedAtMs)) / HOUR_MS,
    },
  };
}
