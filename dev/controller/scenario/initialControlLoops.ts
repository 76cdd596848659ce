import type { ControlMode, ParameterKey } from '../../../src/domain/parameters/parameter';
import { ALARM_TYPES } from '../simulation/alarmRules';
import type { ControlLoop, ControlLoops, PumpState } from '../simulation/controlLoop';
import { getValueWithoutRun, type PidKey } from '../simulation/parameterModels';
import { createDefaultAlarmLimit, getVessel, INITIAL_VESSEL_ID } from '../simulation/vessels';

const DEFAULT_PID_TERMS = { p: 25, i: 600, d: 0, deadband: 0 };
const DEFAULT_DOSE_TIME_SEC = 5;
const NOMINAL_MAX_FLOW_ML_PER_HOUR = 100;

/** Returns the control loops of a fed-batch run in steady state. */
export function createRunningControlLoops(): ControlLoops {
  return {
    temp: createPidControlLoop('temp', 37),
    stirrer: createPidControlLoop('stirrer', 800),
    pH: createPidControlLoop('pH', 7),
    DO: createPidControlLoop('DO', 30),
    gasFlow: createPidControlLoop('gasFlow', 2),
    foam: { ...createControlLoop('foam', 'auto', 0), doseTimeSec: DEFAULT_DOSE_TIME_SEC },
    substrateA: { ...createControlLoop('substrateA', 'auto', 20), pump: createPumpState(118) },
    substrateB: { ...createControlLoop('substrateB', 'off', 0), pump: createPumpState(0) },
    level: { ...createControlLoop('level', 'off', 0), doseTimeSec: DEFAULT_DOSE_TIME_SEC },
  };
}

/** Returns control loops that are off and have dosed nothing, with the setpoints of a run. */
export function createIdleControlLoops(): ControlLoops {
  const controlLoops = createRunningControlLoops();
  for (const controlLoop of Object.values(controlLoops)) {
    controlLoop.mode = 'off';
    controlLoop.processValue = getValueWithoutRun(controlLoop.key);
  }
  controlLoops.substrateA.pump.totalVolumeMl = 0;
  return controlLoops;
}

function createPidControlLoop(key: PidKey, setpoint: number): ControlLoops[PidKey] {
  return {
    ...createControlLoop(key, 'auto', setpoint),
    pidSettings: { parameterKey: key, ...DEFAULT_PID_TERMS },
  };
}

function createControlLoop(key: ParameterKey, mode: ControlMode, setpoint: number): ControlLoop {
  const vessel = getVessel(INITIAL_VESSEL_ID);
  const { min, max } = vessel.defaults[key];
  const inactiveMonitor = { dueAtMs: null, suppressedUntilMs: null, activeAlarm: null };
  return {
    key,
    mode,
    setpoint,
    isApproaching: true,
    min,
    max,
    manualOutput: 0,
    processValue: setpoint,
    calibrationOffset: 0,
    readingOverride: null,
    alarmLimit: createDefaultAlarmLimit(vessel, key),
    alarmMonitors: ALARM_TYPES.map((type) => ({ type, ...inactiveMonitor })),
  };
}

function createPumpState(totalVolumeMl: number): PumpState {
  return {
    totalVolumeMl,
    bottleVolumeMl: null,
    maxFlowMlPerHour: NOMINAL_MAX_FLOW_ML_PER_HOUR,
    feedSteps: [],
    profileElapsedMs: 0,
    lastDose: null,
  };
}
