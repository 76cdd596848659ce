import type { ProbeKey } from '../src/domain/calibration/calibration';
import { advanceTime } from './advanceTime';
import { createTestEnvironment } from './createTestEnvironment';
import { renderSignedInApp } from './renderApp';
import { finishCoveringTabs, pressButton, toggleCheckbox } from './userActions';

/** Ends on the wizard's second step, with the probe's control loop off. */
export async function renderWizard(probeKey: ProbeKey) {
  const environment = createTestEnvironment();
  environment.controller.changeParameter(probeKey, { mode: 'off' });
  await renderSignedInApp({ environment });
  await pressButton('Calibrate');
  finishCoveringTabs();
  await pressButton(`Calibrate ${environment.controller.getParameter(probeKey).label}`);
  if (probeKey === 'pH' || probeKey === 'DO') {
    await acceptRunWarning();
  }
  await pressButton('Next');
  return environment;
}

export async function acceptRunWarning() {
  await toggleCheckbox('I accept losing this culture');
  await pressButton('Calibrate anyway');
}

/** Goes from a point's instruction past its measurement. */
export async function measurePoint() {
  await pressButton('Next');
  await advanceTime({ seconds: 44 });
  await pressButton('Next');
}
