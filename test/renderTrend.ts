import { createTestEnvironment } from './createTestEnvironment';
import { renderSignedInApp } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Ends on TREND with the last hour of temperature, stirrer, pH and DO. */
export async function renderTrend(environment = createTestEnvironment()) {
  await renderSignedInApp({ environment });
  await openTab('TREND');
  await pressButton(/^Show temperature/);
  return environment;
}
