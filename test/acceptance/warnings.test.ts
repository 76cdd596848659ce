import { screen } from '@testing-library/react-native';

import { createTestEnvironment } from '../createTestEnvironment';
import { renderSignedInApp } from '../renderApp';
import {
  applySetpoint,
  fillField,
  getButton,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../userActions';
import { followSteps, prepareWriteKind } from '../writeKinds';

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
    name: 'a sample volume of 500 mL',
    steps: [/^Run of/, 'Add sample', ['Volume removed', '500'], 'Save'],
    expectedWarning: /more than a tenth of the culture/,
  },
  {
    name: 'an OD600 without its dilution',
    steps: [/^Run of/, 'Add sample', ['OD600', '0.5'], 'Save'],
    expectedWarning: /^This is 1\/80 of the previous sample/,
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

test('warns when a second pump fills the vessel sooner', async () => {
  const environment = createTestEnvironment();
  environment.controller.changeParameter('substrateB', { setpoint: 20 });
  await renderSignedInApp({ environment });

  await followSteps([/^Substrate B/, 'Auto']);

  expect(screen.getByText(/^The feed will fill the vessel in 10 h/)).toBeVisible();
});

test('warns for a dose that overfills the vessel', async () => {
  const environment = createTestEnvironment();
  environment.controller.state.controlLoops.substrateB.pump.maxFlowMlPerHour = 3000;
  await renderSignedInApp({ environment });

  await followSteps([/^Substrate B/, /^Dose/, ['Volume', '2500'], 'Dose']);

  expect(screen.getByText(/^This overfills the vessel: about 4093 mL/)).toBeVisible();
});

test('warns when the run is ended before a typed note is added', async () => {
  await prepareWriteKind({ steps: [/^Run of/, ['Note', 'Harvested'], 'End run'] });

  expect(screen.getByText(/^Your note is not added yet/)).toBeVisible();
});
