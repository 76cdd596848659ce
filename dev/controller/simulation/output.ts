import type { Parameter } from '../../../src/domain/parameters/parameter';
import { isContactSensor } from '../parameters';
import type { ControlLoop } from './controlLoop';
import { DYNAMICS } from './dynamics';
import { DOSE_RATE_PERCENT, getProfileRatePercent } from './pumps';

type Output = Pick<Parameter, 'output' | 'outputLabel'>;

/** The actuator for a positive demand, and that for a negative one if there is any. */
const ACTUATOR_LABELS: Partial<Record<string, [string, string?]>> = {
  temp: ['Heat', 'Cool'],
  pH: ['Base', 'Acid'],
  DO: ['Oxygen'],
  foam: ['Antifoam pump'],
  level: ['Harvest pump'],
};

/** Returns what the control loop drives at `reading`; a null reading is a sensor fault. */
export function calculateOutput(controlLoop: ControlLoop, reading: number | null): Output {
  const demandPercent = reading === null ? 0 : calculateDemandPercent(controlLoop, reading);
  const [forwardLabel, reverseLabel] = ACTUATOR_LABELS[controlLoop.key] ?? [''];
  return demandPercent < 0 && reverseLabel
    ? { output: Math.min(-demandPercent, 100), outputLabel: reverseLabel }
    : { output: Math.min(Math.max(demandPercent, 0), 100), outputLabel: forwardLabel };
}

function calculateDemandPercent(controlLoop: ControlLoop, reading: number): number {
  const { key, mode, setpoint, max, manualOutput, pump } = controlLoop;
  if (mode === 'off') {
    return pump?.lastDose?.isRunning ? DOSE_RATE_PERCENT : 0;
  }
  if (mode === 'profile' && pump) {
    return getProfileRatePercent(pump.feedSteps, pump.profileElapsedMs);
  }
  if (mode === 'manual') {
    return manualOutput;
  }
  if (isContactSensor(key)) {
    return reading === 1 ? 100 : 0;
  }
  // The output that holds the setpoint in steady state, plus a proportional correction.
  const { idleValue, feedbackGain } = DYNAMICS[key];
  const correctedSetpoint = setpoint + feedbackGain * (setpoint - reading);
  return (100 * (correctedSetpoint - idleValue)) / (max - idleValue);
}
