import { sort } from 'd3-array';

import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange, TrendSeries } from '../../../src/domain/trend/trend';
import type { AlarmRecord } from '../records/AlarmLog';
import type { SampleHistory } from '../records/SampleHistory';
import type { ControllerState } from '../state';

// Called for every sample or bucket, and each lookup of the global `Math` is slow in Jest's sandbox.
const { max, min, round } = Math;

/** Three decimals, one more than the finest displayed digit. */
const ROUNDING_FACTOR = 1000;

type AlarmStarts = Partial<Record<AlarmType, number[]>>;

interface Bucket {
  startMs: number;
  minValue: number;
  maxValue: number;
  lastValue: number;
}

/** Returns the parameter's history within `range` in the wire format. */
export function readSeries(
  { history, alarmLog, currentTimeMs }: ControllerState,
  key: ParameterKey,
  { fromMs, toMs }: TimeRange,
  bucketMs: number,
): TrendSeries & { alarmStartsMs: AlarmStarts } {
  const range = { fromMs, toMs: min(toMs, currentTimeMs) };
  const buckets = readBuckets(history, key, range, bucketMs);
  const alarms = alarmLog
    .listAlarmsRaisedIn(range)
    .filter(({ cause }) => cause.parameterKey === key);
  return {
    bucketStartsMs: buckets.map(({ startMs }) => startMs),
    minValues: buckets.map(({ minValue }) => roundValue(minValue)),
    maxValues: buckets.map(({ maxValue }) => roundValue(maxValue)),
    lastValues: buckets.map(({ lastValue }) => roundValue(lastValue)),
    gaps: history
      .listGaps(key)
      .map((gap) => ({ ...gap, toMs: min(gap.toMs, currentTimeMs) }))
      .filter((gap) => gap.fromMs <= range.toMs && gap.toMs >= range.fromMs),
    alarmStartsMs: listAlarmStarts(alarms, bucketMs),
  };
}

function listAlarmStarts(alarms: AlarmRecord[], bucketMs: number): AlarmStarts {
  const startsByType: AlarmStarts = {};
  // The log is not in order of time if the system clock was set back.
  for (const { cause, raisedAtMs } of sort(alarms, (alarm) => alarm.raisedAtMs)) {
    const startsMs = (startsByType[cause.type] ??= []);
    const startMs = raisedAtMs - (raisedAtMs % bucketMs);
    if (startsMs.at(-1) !== startMs) {
      startsMs.push(startMs);
    }
  }
  return startsByType;
}

function readBuckets(
  history: SampleHistory,
  key: ParameterKey,
  range: TimeRange,
  bucketMs: number,
): Bucket[] {
  const buckets: Bucket[] = [];
  history.visitSamples(key, range, (timeMs, value) => {
    const bucket = buckets.at(-1);
    if (bucket && timeMs < bucket.startMs + bucketMs) {
      bucket.minValue = min(bucket.minValue, value);
      bucket.maxValue = max(bucket.maxValue, value);
      bucket.lastValue = value;
    } else {
      const startMs = timeMs - (timeMs % bucketMs);
      buckets.push({ startMs, minValue: value, maxValue: value, lastValue: value });
    }
  });
  return buckets;
}

function roundValue(value: number): number {
  return round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
