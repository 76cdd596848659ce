import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { PARAMETER_KEYS } from '../parameters';
import { SINGLE_SAMPLE } from '../records/SampleHistory';
import type { ControllerState } from '../state';
import { SECOND_MS } from '../time';
import type { ControlLoop } from './controlLoop';
import { DYNAMICS } from './dynamics';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;
/** 2^32 divided by the golden ratio, the usual multiplier of a multiplicative hash. */
const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_ROUND_COUNT = 3;

/** Null is a sensor fault. */
export function readSensorWithoutNoise(controlLoop: ControlLoop): number | null {
  return controlLoop.readingOverride ? controlLoop.readingOverride.value : controlLoop.processValue;
}

export function setProcessValue(state: ControllerState, loop: ControlLoop, value: number): void {
  loop.processValue = value;
  if (!loop.readingOverride) {
    recordReading(state, loop);
  }
}

/** Records the reading until the next call, which must follow every change other than noise. */
export function recordReading(state: ControllerState, controlLoop: ControlLoop): void {
  const { key, processValue, readingOverride } = controlLoop;
  const calculateValue = (timeMs: number): number => addNoise(state, key, processValue, timeMs);
  state.history.appendSegment(key, {
    startMs: state.currentTimeMs,
    intervalMs: readingOverride?.frozenAt ? SINGLE_SAMPLE : SAMPLE_INTERVAL_MS,
    value: readingOverride ? readingOverride.value : calculateValue,
  });
}

export function addNoise(
  state: ControllerState,
  key: ParameterKey,
  value: number,
  timeMs: number,
): number {
  return value * (1 + DYNAMICS[key].noiseFraction * getNoise(state, key, timeMs));
}

/**
 * Returns a number from -1 to 1 that depends only on `key` and the whole seconds since the start.
 * With a stateful generator, a reading would depend on how many requests came before it.
 */
export function getNoise(state: ControllerState, key: ParameterKey, timeMs: number): number {
  const elapsedSec = Math.floor((timeMs - state.createdAtMs) / SECOND_MS);
  let hash = elapsedSec * PARAMETER_KEYS.length + PARAMETER_KEYS.indexOf(key);
  for (let round = 0; round < HASH_ROUND_COUNT; round += 1) {
    hash = Math.imul(hash ^ (hash >>> 15), HASH_MULTIPLIER);
  }
  return hash / 2 ** 31;
}
