import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { SECOND_MS } from '../time';
import { PARAMETER_KEYS, PARAMETER_MODELS } from './parameterModels';

// Called for every sample, and each lookup of the global `Math` is slow in Jest's sandbox.
const { floor, imul } = Math;

/** 2^32 divided by the golden ratio, the usual multiplier of a multiplicative hash. */
const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_ROUND_COUNT = 3;

/** Returns `value` with the sensor's noise; see `getNoise` for `elapsedMs`. */
export function addNoise(key: ParameterKey, value: number, elapsedMs: number): number {
  return value * (1 + PARAMETER_MODELS[key].noiseFraction * getNoise(key, elapsedMs));
}

/**
 * Returns a number from -1 to 1 that changes every second. `elapsedMs` counts from the controller's
 * construction, so that the noise does not depend on the date.
 */
export function getNoise(key: ParameterKey, elapsedMs: number): number {
  const elapsedSec = floor(elapsedMs / SECOND_MS);
  const seed = elapsedSec * PARAMETER_KEYS.length + PARAMETER_KEYS.indexOf(key);
  return hashSeed(seed);
}

/**
 * Returns a pseudo-random number from -1 to 1 that depends only on `seed`. With a stateful
 * generator, a reading would depend on how many requests came before it.
 */
function hashSeed(seed: number): number {
  let hash = seed;
  for (let round = 0; round < HASH_ROUND_COUNT; round += 1) {
    hash = imul(hash ^ (hash >>> 15), HASH_MULTIPLIER);
  }
  return hash / 2 ** 31;
}
