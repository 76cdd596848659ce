import type { ControlMode, ParameterKey } from '../../../src/domain/parameter';
import type { Vessel } from '../../../src/domain/vessel';
import vessels from '../../../src/domain/vessels.json';
import { createAlarmMonitors } from '../alarms/alarmMonitor';
import { INITIAL_ALARM_LIMITS } from '../alarms/initialAlarmLimits';
import type { ControlLoop } from './controlLoop';
import { getIdleValue } from './parameterModels';

const INITIAL_VESSEL_ID = 'microbial-2l';

/** Returns the control loops of a fed-batch run in steady state. */
export function createRunningControlLoops(): Record<ParameterKey, ControlLoop> {
  return {
    temp: createControlLoop('temp', 'auto', 37),
    stirrer: createControlLoop('stirrer', 'auto', 800),
    pH: createControlLoop('pH', 'auto', 7),
    DO: createControlLoop('DO', 'auto', 30),
    gasFlow: createControlLoop('gasFlow', 'auto', 2),
    foam: createControlLoop('foam', 'auto', 0),
    substrateA: { ...createControlLoop('substrateA', 'auto', 20), totalVolumeMl: 118 },
    substrateB: { ...createControlLoop('substrateB', 'off', 0), totalVolumeMl: 0 },
    level: createControlLoop('level', 'off', 0),
  };
}

/** Returns control loops that are off and have dosed nothing, with the setpoints of a run. */
export function createIdleControlLoops(): Record<ParameterKey, ControlLoop> {
  const controlLoops = createRunningControlLoops();
  for (const controlLoop of Object.values(controlLoops)) {
    controlLoop.mode = 'off';
    controlLoop.processValue = getIdleValue(controlLoop.key);
  }
  controlLoops.substrateA.totalVolumeMl = 0;
  return controlLoops;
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

function getVessel(vesselId: string): Vessel {
  const vessel = vessels.find(({ id }) => id === vesselId);
  if (!vessel) {
    throw new Error(`vesselId must be an id in vessels.json, got "${vesselId}"`);
  }
  return vessel;
}
