import { screen } from '@testing-library/react-native';

import { createTestEnvironment } from '../createTestEnvironment';
import storedData from '../fixtures/storedDataVersion1.json';
import { renderSignedInApp } from '../renderApp';
import { openSetting, pressButton } from '../userActions';

async function renderSavedControllers() {
  const environment = createTestEnvironment();
  environment.storage.addEntries(storedData);
  await renderSignedInApp({ environment });
  await openSetting('App');
  return environment;
}

test('removes a controller with everything stored for it', async () => {
  const { storage } = await renderSavedControllers();

  await pressButton('Remove Reactor-2');
  await pressButton('Confirm');

  expect([...storage.items.keys()]).toEqual(['controller/pilot', 'preferences']);
});

test('switches to another controller’s Sign-in', async () => {
  await renderSavedControllers();

  await pressButton('Switch to Pilot plant');
  await pressButton('Confirm');

  expect(screen.getByText('https://pilot.example.org:443')).toBeVisible();
});
