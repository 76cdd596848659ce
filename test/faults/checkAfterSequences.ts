import * as fc from 'fast-check';

import { createFaultEnvironment, type FaultEnvironment } from './createFaultEnvironment';
import { runStep } from './runStep';
import { sequenceArbitrary } from './sequenceArbitrary';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 25);
const SEED = Number(process.env.FAULT_SEED ?? 1);

/** Includes the time to shrink a failing sequence. */
export const PROPERTY_TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;

/**
 * Calls `checkProperty` after each random sequence. By then new requests succeed again, while
 * those in flight keep their fault.
 */
export async function checkAfterSequences(
  checkProperty: (environment: FaultEnvironment) => void | Promise<void>,
) {
  const startTimeMs = Date.now();
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    jest.clearAllTimers();
    jest.setSystemTime(startTimeMs);
    const environment = await createFaultEnvironment();
    for (const step of steps) {
      await runStep(environment, step);
    }
    environment.injector.setFault(null);
    environment.controller.setConnectionMode('online');
    await checkProperty(environment);
  });
  // The default bias towards small values would spend a short run on trivial sequences.
  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, unbiased: true });
}
