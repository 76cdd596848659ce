import { screen } from '@testing-library/react-native';

import { getLineProps } from '../chartQueries';
import { createTestEnvironment } from '../createTestEnvironment';
import storedDataVersion1 from '../fixtures/storedDataVersion1.json';
import { closeApp, renderApp, renderSignedInApp } from '../renderApp';
import { getButton, openSetting, openTab, pressButton } from '../userActions';

test.each([
  ['is not JSON', '{"formatVersion":1,"val'],
  ['has the wrong shape', '{"formatVersion":1,"value":{"id":7}}'],
  ['has an unknown format version', '{"formatVersion":99,"value":{}}'],
])('preserves the other controllers when one entry %s', async (_, text) => {
  const environment = await renderSignedInApp();
  closeApp();
  environment.storage.items.set('controller/corrupt', text);

  await renderApp(environment);

  expect(getButton(/Saved/)).toHaveTextContent(/^Reactor-2/);
});

test('displays when the controller could not be saved', async () => {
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

  expect(environment.storage.items.has('discoveredController/stand-in-reactor-2')).toBe(true);
});

// Released data: never edit this fixture. A new format adds its own, and a migration.
describe('data stored in format version 1', () => {
  function createUpgradedEnvironment() {
    const environment = createTestEnvironment();
    environment.discovery.records = [];
    environment.storage.addEntries(storedDataVersion1);
    return environment;
  }

  test('restores the saved controllers', async () => {
    await renderApp(createUpgradedEnvironment());

    expect(
      screen.getAllByRole('button', { name: /Saved/ }).map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Pilot plant, https://pilot.example.org:443 · Firmware 2.0\nSaved · Last seen: 2 Jan 10:00, Not licensed for mobile operation',
      'Reactor-2, 10.0.0.42:8080 · Firmware 2.1\nSaved · Last seen: 5 Jan 08:31',
    ]);
  });

  test('restores the trend selection', async () => {
    await renderSignedInApp({ environment: createUpgradedEnvironment() });

    await openTab('TREND');

    expect(['pH', 'DO'].map((label) => getLineProps(label).stroke)).toEqual(['#0B8A8F', '#7A6248']);
    expect(screen.getByRole('radio', { name: '8 h' })).toBeChecked();
  });

  test('restores the preferences', async () => {
    await renderSignedInApp({ environment: createUpgradedEnvironment() });

    await openSetting('App');

    expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Keep screen on' })).toBeChecked();
  });
});
