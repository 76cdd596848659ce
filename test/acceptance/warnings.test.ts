import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../renderApp';
import {
  applySetpoint,
  fillField,
  getButton,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../userActions';
import { prepareWriteKind } from '../writeKinds';

test.each([
  [/^Stirrer/, '80', /^This is a large step of 720 rpm/],
  [/^Temperature/, '30', /is below the low alarm limit of 36\.0 °C/],
  [/^Substrate A/, '50', /^The feed will fill the vessel in 8 h/],
])('warns on the sheet for %s set to %s', async (tileName, text, expectedWarning) => {
  await renderSignedInApp();
  await pressButton(tileName);

  await applySetpoint(text);

  expect(screen.getByText(expectedWarning)).toBeVisible();
});

test('still allows a change that it warns about', async () => {
  await renderSignedInApp();
  await pressButton(/^Stirrer/);

  await applySetpoint('80');

  expect(getButton('Confirm')).toBeEnabled();
});

test('shows no warning for a routine change', async () => {
  await renderSignedInApp();
  await pressButton(/^Stirrer/);

  await applySetpoint('850');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('warns when the stirrer is switched off while DO is in auto', async () => {
  await renderSignedInApp();
  await pressButton(/^Stirrer/);

  await selectRadio('Off');

  expect(screen.getByText(/^DO control depends on the stirrer/)).toBeVisible();
});

test('warns when an alarm is switched off during a run', async () => {
  await renderSignedInApp();
  await pressButton(/^DO/);
  await pressButton(/^Alarm limits/);

  await toggleSwitch('Low alarm');
  await pressButton('Save');

  expect(screen.getByText(/Nobody will get low alarms for DO/)).toBeVisible();
});

test('warns when a feed profile that overfills the vessel is saved', async () => {
  await renderSignedInApp();
  await pressButton(/^Substrate B/);
  await pressButton(/^Feed profile/);
  await pressButton('Add step');
  await fillField('Minute of step 1', '0');
  await fillField('Rate of step 1', '100');

  await pressButton('Save');

  expect(screen.getByText(/^The feed will fill the vessel in 3 h/)).toBeVisible();
});

test.each([
  {
    name: 'a pH correction by a whole unit',
    steps: ['Calibrate', 'Correct pH', 'Sample taken', ['Sample pH', '8'], 'Next', 'Save'],
    expectedWarning: /^The controller will dose acid to move the culture by/,
  },
  {
    name: 'a temperature deadband of 50',
    steps: [/^Temperature/, /^PID/, ['Deadband', '50'], 'Save'],
    expectedWarning: /^The control loop will not act/,
  },
  {
    name: 'a vessel change',
    steps: ['SETTINGS', /^Culture vessel/, '5 L microbial'],
    expectedWarning: /It goes on without control/,
  },
  {
    name: 'Stop logging',
    steps: ['SETTINGS', /^Data logger/, 'Stop logging'],
    expectedWarning: /It will no longer be logged/,
  },
  {
    name: 'a new log interval',
    steps: ['SETTINGS', /^Data logger/, ['Interval', '60'], 'Apply'],
    expectedWarning: /split across two files/,
  },
])('warns for $name during a run', async ({ steps, expectedWarning }) => {
  await prepareWriteKind({ steps });

  expect(screen.getByText(expectedWarning)).toBeVisible();
});
