import type { ProbeKey } from '../../domain/calibration/calibration';
import { isPumpKey } from '../../domain/parameters/parameter';
import { createProbeProcedure, DEFAULT_BUFFER_CELSIUS } from './probeProcedures';

export interface StepText {
  title: string;
  instruction: string;
}

export const STEP_TEXTS = {
  controlOff: {
    title: 'Switch control off',
    instruction:
      'Control must stay off while you calibrate, or the controller would act on the culture. This parameter raises no alarms until you finish.',
  },
  prepareBuffers: {
    title: 'Prepare two buffers',
    instruction: 'Pour two fresh buffers, such as pH 7.00 and 4.01, and enter their temperature.',
  },
  fillTubing: {
    title: 'Fill the tubing',
    instruction:
      'Lead the tubing into a waste beaker, not the vessel, and run the pump until no air is left.',
  },
  timedRun: {
    title: 'Pump into a cylinder',
    instruction: 'Lead the tubing into an empty measuring cylinder and run the pump once.',
  },
  readCylinder: {
    title: 'Read the cylinder',
    instruction: 'Enter the volume that the pump delivered.',
  },
  result: {
    title: 'Result',
    instruction: 'Check the result, then save it.',
  },
  takeSample: {
    title: 'Take a sample',
    instruction: 'Draw a sample and tap Sample taken at once. pH control and alarms stay on.',
  },
  measureSample: {
    title: 'Measure the sample',
    instruction: 'Measure it on a calibrated bench meter right away, before its pH changes.',
  },
} satisfies Record<string, StepText>;

export const MEASURE_INSTRUCTION = 'Wait until the reading is stable.';

export function listStepTexts(probeKey: ProbeKey): StepText[] {
  const { controlOff, prepareBuffers, fillTubing, timedRun, readCylinder, result } = STEP_TEXTS;
  if (isPumpKey(probeKey)) {
    return [controlOff, fillTubing, timedRun, readCylinder, result];
  }
  const pointSteps = createProbeProcedure(probeKey, null, DEFAULT_BUFFER_CELSIUS).points.flatMap(
    (point) => [point, { title: point.measureTitle, instruction: MEASURE_INSTRUCTION }],
  );
  return [controlOff, ...(probeKey === 'pH' ? [prepareBuffers] : []), ...pointSteps, result];
}
