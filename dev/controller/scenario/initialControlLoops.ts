import type { ControlMode, ParameterKey } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import type { PidKey } from '../parameters';
import { ALARM_TYPES } from '../simulation/alarmRules';
import type { ControlLoop, ControlLoops, PumpState } from '../simulation/controlLoop';
import { DO_WITHOUT_CULTURE, DYNAMICS } from '../simulation/dynamics';
import { getVessel, getVesselLimits, INITIAL_VESSEL_ID } from '../vessels';

const DEFAULT_DOSE_TIME_SEC = 5;
const NOMINAL_MAX_FLOW_ML_PER_HOUR = 100;

/** Returns the control loops of a fed-batch in steady state. `setpoints` replace the defaults. */
export function createRunningControlLoops(setpoints: Record<string, number> = {}): ControlLoops {
  const controlLoops = {
    temp: { ...createControlLoop('temp', 'auto', 37), pidSettings: createPid('temp') },
    stirrer: { ...createControlLoop('stirrer', 'auto', 800), pidSettings: createPid('stirrer') },
    pH: { ...createControlLoop('pH', 'auto', 7), pidSettings: createPid('pH') },
    DO: { ...createControlLoop('DO', 'auto', 30), pidSettings: createPid('DO') },
    gasFlow: { ...createControlLoop('gasFlow', 'auto', 2), pidSettings: createPid('gasFlow') },
    foam: { ...createControlLoop('foam', 'auto', 0), doseTimeSec: DEFAULT_DOSE_TIME_SEC },
    substrateA: { ...createControlLoop('substrateA', 'auto', 20), pump: createPumpState() },
    substrateB: { ...createControlLoop('substrateB', 'off', 0), pump: createPumpState() },
    level: { ...createControlLoop('level', 'off', 0), doseTimeSec: DEFAULT_DOSE_TIME_SEC },
  };
  for (const controlLoop of Object.values(controlLoops)) {
    controlLoop.setpoint = setpoints[controlLoop.key] ?? controlLoop.setpoint;
  }
  return controlLoops;
}

/** Returns control loops that are off, with the setpoints of a run. */
export function createIdleControlLoops(): ControlLoops {
  const controlLoops = createRunningControlLoops();
  for (const controlLoop of Object.values(controlLoops)) {
    controlLoop.mode = 'off';
    controlLoop.processValue = DYNAMICS[controlLoop.key].idleValue;
  }
  controlLoops.DO.processValue = DO_WITHOUT_CULTURE;
  return controlLoops;
}

function createControlLoop(key: ParameterKey, mode: ControlMode, setpoint: number): ControlLoop {
  return {
    ...getVesselLimits(getVessel(INITIAL_VESSEL_ID), key),
    key,
    mode,
    setpoint,
    isApproaching: true,
    manualOutput: 0,
    processValue: setpoint,
    calibrationOffset: 0,
    alarmMonitors: ALARM_TYPES.map((type) => ({ type })),
  };
}

function createPid(parameterKey: PidKey): PidSettings {
  return { parameterKey, p: 25, i: 600, d: 0, deadband: 0 };
}

function createPumpState(): PumpState {
  return {
    totalVolumeMl: 0,
    bottleVolumeMl: null,
    maxFlowMlPerHour: NOMINAL_MAX_FLOW_ML_PER_HOUR,
    feedSteps: [],
    profileElapsedMs: 0,
    lastDose: null,
  };
}
