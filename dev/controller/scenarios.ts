import type { ParameterKey } from '../../src/domain/parameters/parameter';
import type { TimeRange } from '../../src/domain/trend/trend';
import { AlarmLog } from './alarms/AlarmLog';
import { createInitialAlarmLog } from './alarms/initialAlarmLog';
import { createCalibratedProbes, createUncalibratedProbes } from './calibration/initialProbes';
import { EventLog } from './events/EventLog';
import { createInitialEventLog } from './events/initialEventLog';
import { createFedBatchCurve } from './history/fedBatchCurve';
import type { LoggerRow } from './history/parseLoggerCsv';
import { SampleHistory } from './history/SampleHistory';
import type { ValueFunction } from './history/segment';
import {
  createIdleControlLoops,
  createRunningControlLoops,
} from './simulation/initialControlLoops';
import { addNoise } from './simulation/noise';
import { getValueWithoutRun, PARAMETER_KEYS } from './simulation/parameterModels';
import type { ControllerState } from './state';
import { HOUR_MS, SECOND_MS } from './time';

const UPTIME_BEFORE_RUN_MS = 2 * HOUR_MS;
const GENERATED_SAMPLE_INTERVAL_MS = 5 * SECOND_MS;

/** The part of the initial state that depends on what happened before `createdAtMs`. */
export type Scenario = Pick<
  ControllerState,
  'bootedAtMs' | 'run' | 'controlLoops' | 'probes' | 'alarmLog' | 'eventLog' | 'history'
>;

export interface ScenarioOptions {
  /** How long ago the run started; 0 means that no run was ever started. */
  runHours?: number;
  /** The number of cleared alarms in that run. */
  pastAlarmCount?: number;
  /** How many of the newest of those alarms are unacknowledged. */
  openAlarmCount?: number;
  /** If set, this number of notes replaces the events of that run. */
  pastEventCount?: number;
  /** A recorded run in ascending order of time. Overrides the other options. */
  replayRows?: readonly LoggerRow[];
}

export function createScenario(
  currentTimeMs: number,
  { runHours = 18, replayRows, ...options }: ScenarioOptions,
): Scenario {
  if (replayRows) {
    return createReplayScenario(currentTimeMs, replayRows);
  }
  return runHours === 0
    ? createIdleScenario(currentTimeMs)
    : createFedBatchScenario(currentTimeMs, runHours, options);
}

function createFedBatchScenario(
  currentTimeMs: number,
  runHours: number,
  { pastAlarmCount = 3, openAlarmCount = 0, pastEventCount }: ScenarioOptions,
): Scenario {
  const startedAtMs = currentTimeMs - Math.round(runHours * HOUR_MS);
  const bootedAtMs = startedAtMs - UPTIME_BEFORE_RUN_MS;
  const runRange: TimeRange = { fromMs: startedAtMs, toMs: currentTimeMs };
  const alarmLog = createInitialAlarmLog(runRange, pastAlarmCount, openAlarmCount);
  return {
    bootedAtMs,
    run: { state: 'running', startedAtMs, endedAtMs: null },
    controlLoops: createRunningControlLoops(),
    probes: createCalibratedProbes(startedAtMs),
    alarmLog,
    eventLog: createInitialEventLog(runRange, pastEventCount),
    history: generateHistory({ fromMs: bootedAtMs, toMs: currentTimeMs }, (key) =>
      createFedBatchCurve(key, runRange, alarmLog),
    ),
  };
}

function createIdleScenario(currentTimeMs: number): Scenario {
  const bootedAtMs = currentTimeMs - UPTIME_BEFORE_RUN_MS;
  return {
    bootedAtMs,
    run: { state: 'idle', startedAtMs: null, endedAtMs: null },
    controlLoops: createIdleControlLoops(),
    probes: createUncalibratedProbes(),
    alarmLog: new AlarmLog(),
    eventLog: new EventLog(),
    history: generateHistory({ fromMs: bootedAtMs, toMs: currentTimeMs }, createIdleCurve),
  };
}

/** A run that consists of `rows`, shifted to end at `currentTimeMs`. */
function createReplayScenario(currentTimeMs: number, rows: readonly LoggerRow[]): Scenario {
  const firstRow = rows.at(0);
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) {
    throw new Error('replayRows must not be empty');
  }

  const offsetMs = currentTimeMs - lastRow.timeMs;
  const history = new SampleHistory();
  for (const { timeMs, key, value } of rows) {
    const startMs = timeMs + offsetMs;
    history.appendSegment(
      key,
      value === null ? { kind: 'sensorFault', startMs } : { kind: 'singleSample', startMs, value },
    );
  }

  const startedAtMs = firstRow.timeMs + offsetMs;
  return {
    bootedAtMs: startedAtMs - UPTIME_BEFORE_RUN_MS,
    run: { state: 'running', startedAtMs, endedAtMs: null },
    controlLoops: createRunningControlLoops(),
    probes: createCalibratedProbes(startedAtMs),
    alarmLog: new AlarmLog(),
    eventLog: new EventLog(),
    history,
  };
}

function createIdleCurve(key: ParameterKey): ValueFunction {
  return () => getValueWithoutRun(key);
}

function generateHistory(
  { fromMs, toMs }: TimeRange,
  createCurve: (key: ParameterKey) => ValueFunction,
): SampleHistory {
  const history = new SampleHistory();
  for (const key of PARAMETER_KEYS) {
    const calculateCurveValue = createCurve(key);
    history.appendSegment(key, {
      kind: 'periodic',
      startMs: fromMs,
      intervalMs: GENERATED_SAMPLE_INTERVAL_MS,
      calculateValue: (timeMs) => addNoise(key, calculateCurveValue(timeMs), timeMs - toMs),
    });
  }
  return history;
}
