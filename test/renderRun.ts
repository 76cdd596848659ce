import { StandInController } from '../dev/controller/StandInController';
import { createTestEnvironment } from './createTestEnvironment';
import { renderSignedInApp } from './renderApp';
import { pressButton } from './userActions';

export async function renderRunScreen(controller = new StandInController()) {
  const environment = await renderSignedInApp({ environment: createTestEnvironment(controller) });
  await pressButton(/^Run of/);
  return environment;
}

/** Ends on the summary of the run of a week ago. */
export async function renderEarlierRun() {
  const environment = await renderRunScreen();
  await pressButton('Earlier runs');
  await pressButton(/^Expression at 30 °C/);
  return environment;
}
