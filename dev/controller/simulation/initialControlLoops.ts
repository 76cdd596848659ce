import type { ControlMode, ParameterKey } from '../../../src/domain/parameters/parameter';
import { createAlarmMonitors } from '../alarms/alarmMonitor';
import { INITIAL_ALARM_LIMITS } from '../alarms/initialAlarmLimits';
import { createPumpState } from '../pumps/pump';
import type { ControlLoop, ControlLoops } from './controlLoop';
import { getValueWithoutRun } from './parameterModels';
import { getVessel, INITIAL_VESSEL_ID } from './vessels';

const DEFAULT_PID_TERMS = { p: 25, i: 600, d: 0, deadband: 0 };
const DEFAULT_DOSE_TIME_SEC = 5;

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

function createPidControlLoop(key: ParameterKey, setpoint: number): ControlLoop {
  return {
    ...createControlLoop(key, 'auto', setpoint),
    pidSettings: { parameterKey: key, ...DEFAULT_PID_TERMS },
  };
}

function createControlLoop(key: ParameterKey, mode: ControlMode, setpoint: number): ControlLoop {
  const { min, max } = getVessel(INITIAL_VESSEL_ID).defaults[key];
  return {
    key,
    mode,
    setpoint,
    min,
    max,
    manualOutput: 0,
    processValue: setpoint,
    readingOverride: null,
    alarmLimit: { parameterKey: key, ...INITIAL_ALARM_LIMITS[key] },
    alarmMonitors: createAlarmMonitors(),
  };
}
