import { useEffect, useState } from 'react';

import type { ProbeKey } from '../../domain/calibration/calibration';
import type { Parameter } from '../../domain/parameters/parameter';
import type { WizardStore } from '../../stores/session/WizardStore';
import { useSessionStores } from '../shared/storeContexts';
import { useKeepScreenOn } from '../shared/useKeepScreenOn';

export interface Wizard {
  store: WizardStore;
  /** The probe's mode when the wizard opened. */
  initialMode: Parameter['mode'] | undefined;
  stepIndex: number;
  stepCount: number;
  goToNextStep: () => void;
  goToPreviousStep: () => void;
}

/** Runs one calibration attempt for as long as the component is mounted. */
export function useWizard<Step extends string>(
  probeKey: ProbeKey,
  steps: readonly Step[],
): { wizard: Wizard; step: Step | undefined; goToStep: (step: Step) => void } {
  const { calibrationStore, parameterStore } = useSessionStores();
  const [store] = useState(() => calibrationStore.createWizardStore(probeKey));
  const [initialMode] = useState(() => parameterStore.findParameter(probeKey)?.mode);
  const [stepIndex, setStepIndex] = useState(0);
  useEffect(() => store.startUpdates(), [store]);
  useKeepScreenOn(true);
  return {
    wizard: {
      store,
      initialMode,
      stepIndex,
      stepCount: steps.length,
      goToNextStep: () => setStepIndex(stepIndex + 1),
      goToPreviousStep: () => setStepIndex(stepIndex - 1),
    },
    step: steps[stepIndex],
    goToStep: (step) => setStepIndex(steps.indexOf(step)),
  };
}
