import { screen } from '@testing-library/react-native';

import { createTestEnvironment } from '../createTestEnvironment';
import { closeApp, renderApp, renderSignedInApp } from '../renderApp';
import { getButton, pressButton } from '../userActions';

test.each([
  ['is not JSON', '{"formatVersion":1,"val'],
  ['has the wrong shape', '{"formatVersion":1,"value":{"id":7}}'],
  ['has an unknown format version', '{"formatVersion":99,"value":{}}'],
])('keeps the other controllers when one entry %s', async (_, text) => {
  const environment = await renderSignedInApp();
  closeApp();
  environment.storage.items.set('controller/corrupt', text);

  await renderApp(environment);

  expect(getButton(/Saved/)).toHaveTextContent(/^Reactor-2/);
});

test('says when the controller could not be saved', async () => {
  const environment = createTestEnvironment();
  environment.storage.isFull = true;

  await renderSignedInApp({ environment });

  expect(screen.getByText('Could not save on this phone')).toBeVisible();
});

test('repeats a failed save on Retry', async () => {
  const environment = createTestEnvironment();
  environment.storage.isFull = true;
  await renderSignedInApp({ environment });
  environment.storage.isFull = false;

  await pressButton('Retry');

  expect(environment.storage.items.has('controller/stand-in-reactor-2')).toBe(true);
});
