/** 2^32 divided by the golden ratio, the usual multiplier of a multiplicative hash. */
const HASH_MULTIPLIER = 0x9e3779b1;

/**
 * Returns a pseudo-random number from -1 to 1 that depends only on `seed`. With a stateful
 * generator, a reading would depend on how many requests came before it.
 */
export function calculateNoise(seed: string): number {
  let hash = 0;
  for (const character of seed) {
    hash = Math.imul(hash ^ character.charCodeAt(0), HASH_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return hash / 2 ** 31;
}
