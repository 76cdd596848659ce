import type { TimeRange } from '../../../src/domain/trend/trend';
import type { AlarmLog } from '../records/AlarmLog';
import { createRunRecord, readFeed } from '../records/runRecord';
import type { ControlLoops } from '../simulation/controlLoop';
import { getProfileRatePercent } from '../simulation/pumps';
import type { ControllerState } from '../state';
import { HOUR_MS, MINUTE_MS } from '../time';
import { createRunningControlLoops } from './initialControlLoops';
import { createProbes } from './initialProbes';
import { OPERATOR_CHANGE, OPERATOR_NOTE, type PastRun } from './pastRun';

const RUN_OPTIONS = { name: 'Expression at 30 °C', startVolumeMl: 1200 };
const DURATION_MS = 24 * HOUR_MS;
const ALARM_START_MS = 14 * HOUR_MS;
const ALARM_END_MS = ALARM_START_MS + 9 * MINUTE_MS;
const NOTE_TEXT = 'Exhaust filter was wet; replaced it';
const DO_CONTROL_START_PROGRESS = 0.35;
const FEED_STEPS = [
  { atMinute: 0, ratePercent: 0 },
  { atMinute: 600, ratePercent: 4 },
  { atMinute: 900, ratePercent: 7 },
  { atMinute: 1200, ratePercent: 10 },
];
/** What `FEED_STEPS` deliver in `DURATION_MS` with a maximum flow of 100 mL/h. */
const FED_VOLUME_ML = 95;
const CULTURE_SAMPLES = [
  { progress: 0.05, od600: 0.46, dilutionFactor: 1, glucose: 9.9 },
  { progress: 0.25, od600: 0.54, dilutionFactor: 5, glucose: 8 },
  { progress: 0.4, od600: 0.52, dilutionFactor: 20, glucose: 1.5 },
  { progress: 0.7, od600: 0.52, dilutionFactor: 50, glucose: 0.1 },
  { progress: 0.95, od600: 0.47, dilutionFactor: 100, glucose: 0.2 },
];

/** Describes an ended fed-batch at 30 °C that followed a feed profile. */
export function createEarlierRun(state: ControllerState, startedAtMs: number): PastRun {
  const endedAtMs = startedAtMs + DURATION_MS;
  const controlLoops = createControlLoops();
  const probes = createProbes(startedAtMs);
  const startState = { ...state, currentTimeMs: startedAtMs, controlLoops, probes };
  const record = createRunRecord(startState, 'operator', RUN_OPTIONS);
  return {
    record: { ...record, endedAtMs, finalFeed: readFeed(controlLoops) },
    range: { fromMs: startedAtMs, toMs: endedAtMs },
    curves: createCurves(controlLoops),
    cultureSamples: CULTURE_SAMPLES,
    events: [
      { ...OPERATOR_CHANGE, timeMs: startedAtMs, text: 'Run started' },
      { ...OPERATOR_NOTE, timeMs: startedAtMs + ALARM_END_MS, text: NOTE_TEXT },
      { ...OPERATOR_CHANGE, timeMs: endedAtMs, text: 'Run ended' },
    ],
  };
}

export function addEarlierRunAlarm(alarmLog: AlarmLog, { fromMs }: TimeRange): void {
  const cause = { parameterKey: 'gasFlow', type: 'low', value: 0.8, limit: 1 } as const;
  const alarm = alarmLog.raiseAlarm(cause, fromMs + ALARM_START_MS);
  alarmLog.clearAlarm(alarm, fromMs + ALARM_END_MS);
  alarmLog.acknowledgeAlarm(alarm, 'operator', fromMs + ALARM_END_MS);
}

function createControlLoops(): ControlLoops {
  const controlLoops = createRunningControlLoops();
  const { temp, stirrer, pH, DO, gasFlow, substrateA } = controlLoops;
  temp.setpoint = 30;
  temp.alarmLimit = { ...temp.alarmLimit, low: 29, high: 31 };
  stirrer.setpoint = 600;
  pH.setpoint = 6.8;
  DO.setpoint = 40;
  gasFlow.setpoint = 1.5;
  substrateA.setpoint = 0;
  substrateA.mode = 'profile';
  substrateA.pump.feedSteps = FEED_STEPS;
  substrateA.pump.totalVolumeMl = FED_VOLUME_ML;
  return controlLoops;
}

function createCurves(controlLoops: ControlLoops): PastRun['curves'] {
  const { temp, stirrer, pH, DO, gasFlow, substrateA } = controlLoops;
  return {
    temp: () => temp.setpoint,
    stirrer: () => stirrer.setpoint,
    pH: () => pH.setpoint,
    DO: (progress) =>
      100 - (100 - DO.setpoint) * Math.min(progress / DO_CONTROL_START_PROGRESS, 1) ** 2,
    gasFlow: () => gasFlow.setpoint,
    foam: () => 0,
    substrateA: (progress) =>
      getProfileRatePercent({ ...substrateA.pump, profileElapsedMs: progress * DURATION_MS }),
    substrateB: () => 0,
    level: () => 0,
  };
}
