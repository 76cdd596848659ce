import type { ParameterKey } from '../../../src/domain/parameters/parameter';

interface Dynamics {
  /** The steady-state value at an output of 0. At 100 %, it is the vessel's maximum. */
  idleValue: number;
  /** Shorter than a real vessel's, so that a change is visible within seconds. */
  timeConstantSec: number;
  /** How strongly the output reacts to the difference between setpoint and reading. */
  feedbackGain: number;
  /** Peak noise as a fraction of the value, so that a stopped stirrer reads exactly 0. */
  noiseFraction: number;
}

const IDEAL_DYNAMICS = { idleValue: 0, timeConstantSec: 0.2, feedbackGain: 0, noiseFraction: 0 };

export const DYNAMICS: Record<ParameterKey, Dynamics> = {
  temp: { idleValue: 25, timeConstantSec: 90, feedbackGain: 4, noiseFraction: 0.0025 },
  stirrer: { idleValue: 0, timeConstantSec: 4, feedbackGain: 0, noiseFraction: 0.003 },
  pH: { idleValue: 6.3, timeConstantSec: 60, feedbackGain: 4, noiseFraction: 0.002 },
  DO: { idleValue: 2, timeConstantSec: 30, feedbackGain: 4, noiseFraction: 0.012 },
  gasFlow: { idleValue: 0, timeConstantSec: 3, feedbackGain: 0, noiseFraction: 0.007 },
  foam: IDEAL_DYNAMICS,
  substrateA: IDEAL_DYNAMICS,
  substrateB: IDEAL_DYNAMICS,
  level: IDEAL_DYNAMICS,
};

/** Replaces DO's `idleValue` while no run is in progress and its control loop is off. */
export const DO_WITHOUT_CULTURE = 100;
