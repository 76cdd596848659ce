import type { ParameterKey } from '../../src/domain/parameter';
import type { TimeRange } from '../../src/domain/trend';
import { AlarmLog } from './alarms/AlarmLog';
import { createInitialAlarmLog } from './alarms/initialAlarmLog';
import { createCalibratedProbes, createUncalibratedProbes } from './calibration/initialProbes';
import { createFedBatchCurve } from './history/fedBatchCurve';
import type { LoggerRow } from './history/parseLoggerCsv';
import { SampleHistory } from './history/SampleHistory';
import type { ValueFunction } from './history/segment';
import {
  createIdleControlLoops,
  createRunningControlLoops,
} from './simulation/initialControlLoops';
import { addNoise } from './simulation/noise';
import { getIdleValue, PARAMETER_KEYS } from './simulation/parameterModels';
import type { Scenario } from './state';
import { HOUR_MS, SECOND_MS } from './time';

const UPTIME_BEFORE_RUN_MS = 2 * HOUR_MS;
const GENERATED_SAMPLE_INTERVAL_MS = 5 * SECOND_MS;

export interface ScenarioOptions {
  /** How long ago the run started; 0 means that no run was ever started. */
  runHours?: number;
  /** The number of cleared and acknowledged alarms in that run. */
  pastAlarmCount?: number;
  /** A recorded run in ascending order of time. Overrides `runHours` and `pastAlarmCount`. */
  replayRows?: readonly LoggerRow[];
}

export function createScenario(
  currentTimeMs: number,
  { runHours = 18, pastAlarmCount = 3, replayRows }: ScenarioOptions,
): Scenario {
  if (replayRows) {
    return createReplayScenario(currentTimeMs, replayRows);
  }
  return runHours === 0
    ? createIdleScenario(currentTimeMs)
    : createFedBatchScenario(currentTimeMs, runHours, pastAlarmCount);
}

function createFedBatchScenario(
  currentTimeMs: number,
  runHours: number,
  pastAlarmCount: number,
): Scenario {
  const startedAtMs = currentTimeMs - Math.round(runHours * HOUR_MS);
  const bootedAtMs = startedAtMs - UPTIME_BEFORE_RUN_MS;
  const alarmLog = createInitialAlarmLog(pastAlarmCount, startedAtMs, currentTimeMs);
  return {
    bootedAtMs,
    run: { state: 'running', startedAtMs, endedAtMs: null },
    controlLoops: createRunningControlLoops(),
    probes: createCalibratedProbes(startedAtMs),
    alarmLog,
    history: generateHistory({ fromMs: bootedAtMs, toMs: currentTimeMs }, (key) =>
      createFedBatchCurve(key, { fromMs: startedAtMs, toMs: currentTimeMs }, alarmLog),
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
    history,
  };
}

function createIdleCurve(key: ParameterKey): ValueFunction {
  return () => getIdleValue(key);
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
