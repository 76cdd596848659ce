import { screen } from '@testing-library/react-native';

import { createTestEnvironment } from '../createTestEnvironment';
import { renderApp } from '../renderApp';
import { getButton, pressButton } from '../userActions';

async function renderCrashedApp() {
  const environment = createTestEnvironment();
  jest.spyOn(environment.discovery, 'startScan').mockImplementationOnce(() => {
    throw new Error('Simulated defect');
  });
  // React logs every error that a boundary catches.
  const consoleError = jest.mocked(console.error).mockImplementation(() => {});
  await renderApp(environment);
  consoleError.mockClear();
}

test('shows a recovery screen when a component throws', async () => {
  await renderCrashedApp();

  expect(screen.getByText('This screen could not be shown')).toBeVisible();
});

test('returns to a working app from the recovery screen', async () => {
  await renderCrashedApp();

  await pressButton('Back to the start');

  expect(getButton(/^Reactor-2/)).toBeVisible();
});
