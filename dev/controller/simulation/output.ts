import type { ControlLoop } from './controlLoop';
import { PARAMETER_MODELS } from './parameterModels';
import { DOSE_RATE_PERCENT, getProfileRatePercent } from './pumps';

interface Output {
  /** 0 to 100. */
  percent: number;
  label: string;
}

/** Returns what the control loop drives at `reading`; a null reading is a sensor fault. */
export function calculateOutput(controlLoop: ControlLoop, reading: number | null): Output {
  const model = PARAMETER_MODELS[controlLoop.key];
  const { mode, pump } = controlLoop;
  if (reading === null) {
    return { percent: 0, label: model.outputLabel };
  }
  if (mode === 'off') {
    return { percent: pump?.lastDose?.isRunning ? DOSE_RATE_PERCENT : 0, label: model.outputLabel };
  }
  if (mode === 'profile' && pump) {
    return { percent: getProfileRatePercent(pump), label: model.outputLabel };
  }
  if (mode === 'manual') {
    return { percent: controlLoop.manualOutput, label: model.outputLabel };
  }
  if (model.isContactSensor) {
    return { percent: reading === 1 ? 100 : 0, label: model.outputLabel };
  }
  return calculateAutoOutput(controlLoop, reading);
}

/** The output that holds the setpoint in steady state, plus a proportional correction. */
function calculateAutoOutput({ key, setpoint, max }: ControlLoop, reading: number): Output {
  const { idleValue, feedbackGain, outputLabel, reverseOutputLabel } = PARAMETER_MODELS[key];
  const correctedSetpoint = setpoint + feedbackGain * (setpoint - reading);
  const signedPercent = (100 * (correctedSetpoint - idleValue)) / (max - idleValue);
  if (signedPercent < 0 && reverseOutputLabel) {
    return { percent: clampPercent(-signedPercent), label: reverseOutputLabel };
  }
  return { percent: clampPercent(signedPercent), label: outputLabel };
}

function clampPercent(percent: number): number {
  return Math.min(Math.max(percent, 0), 100);
}
