import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from '../advanceTime';
import { renderSignedInApp } from '../renderApp';
import { applySetpoint, fillField, getButton, goBack, pressButton } from '../userActions';

async function renderTemperatureDetail() {
  const environment = await renderSignedInApp();
  await pressButton(/^Temperature/);
  return environment;
}

describe('acceptance check 4: range check', () => {
  test('names the range', async () => {
    await renderTemperatureDetail();

    await applySetpoint('80');

    expect(screen.getByText('Enter a value from 10.0 to 60.0 °C.')).toBeVisible();
  });

  test('offers no way to send the value', async () => {
    const { http } = await renderTemperatureDetail();

    await applySetpoint('80');

    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
    expect(http.getRequests('PUT /parameters/temp')).toEqual([]);
  });
});

test.each([
  ['', 'Enter a number.'],
  ['7.2.1', 'Use only one decimal point or comma.'],
  ['1,000', /^Enter a value from 10/],
  ['1e3', 'Use only digits and a decimal point or comma.'],
  ['0x10', 'Use only digits and a decimal point or comma.'],
])('refuses "%s" with the cause', async (text, expectedMessage) => {
  await renderTemperatureDetail();

  await applySetpoint(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('accepts a decimal comma', async () => {
  await renderTemperatureDetail();

  await applySetpoint('30,5');

  expect(screen.getByLabelText('Old 37.0 °C, new 30.5 °C')).toBeVisible();
});

test('preserves the typed text across polls', async () => {
  await renderTemperatureDetail();

  await userEvent.type(screen.getByLabelText('Setpoint'), '3');
  await advanceTime({ seconds: 4 });
  await userEvent.type(screen.getByLabelText('Setpoint'), '0');

  expect(screen.getByLabelText('Setpoint')).toHaveDisplayValue('30');
});

test('asks before going back discards a typed setpoint', async () => {
  await renderTemperatureDetail();
  await fillField('Setpoint', '30');

  await goBack();

  expect(screen.getByText('Discard your edits?')).toBeVisible();
});

test('goes back on Discard', async () => {
  await renderTemperatureDetail();
  await fillField('Setpoint', '30');
  await goBack();

  await pressButton('Discard');

  expect(getButton(/^Stirrer/)).toBeVisible();
});
