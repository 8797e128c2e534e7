import fc from 'fast-check';

import type { RandomSource } from '../src/domain/shuffle';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export const seedArbitrary = fc.integer({ min: 1, max: MODULUS - 1 });

/** Returns a Lehmer generator. `seed` is a positive integer below 2^31 - 1. */
export function createSeededRandom(seed = 1): RandomSource {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
