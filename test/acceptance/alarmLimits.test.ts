import { screen } from '@testing-library/react-native';

import { sendAsAdmin } from '../controllerRequests';
import { renderSignedInApp } from '../renderApp';
import {
  fillField,
  getButton,
  goBack,
  pressButton,
  saveAndConfirm,
  toggleSwitch,
} from '../userActions';

const TEMPERATURE_LIMIT = {
  parameterKey: 'temp',
  low: 36,
  high: 38,
  lowEnabled: true,
  highEnabled: true,
  overshootBand: 0.5,
};

async function renderAlarmLimits(tileName = /^Temperature/) {
  const environment = await renderSignedInApp();
  await pressButton(tileName);
  await pressButton(/^Alarm limits/);
  return environment;
}

test('saves the limits, their flags and the band', async () => {
  const { controller } = await renderAlarmLimits();

  await fillField('Low limit', '35,5');
  await toggleSwitch('High alarm');
  await fillField('Overshoot band', '1');
  await saveAndConfirm();

  expect(await sendAsAdmin(controller, 'GET /alarm-limits')).toContainEqual({
    ...TEMPERATURE_LIMIT,
    low: 35.5,
    highEnabled: false,
    overshootBand: 1,
  });
});

test('shows saved limits in Parameter Detail', async () => {
  await renderAlarmLimits();
  await fillField('High limit', '39');
  await saveAndConfirm();

  await goBack();

  expect(getButton(/^Alarm limits/)).toHaveTextContent(/36\.0 to 39\.0 °C/);
});

test('refuses a low limit that is not below the high limit', async () => {
  await renderAlarmLimits();

  await fillField('Low limit', '38');
  await pressButton('Save');

  expect(screen.getByText('The low limit must be below the high limit.')).toBeVisible();
});

test('shows another user’s change as the old value', async () => {
  const { controller } = await renderAlarmLimits();
  await fillField('Low limit', '35');
  await sendAsAdmin(controller, 'PUT /alarm-limits/temp', { ...TEMPERATURE_LIMIT, low: 30 });

  await pressButton('Save');

  expect(screen.getByLabelText('Low limit: old 30.0 °C, new 35.0 °C')).toBeVisible();
});

test('preserves another user’s change to another field, with all of its decimals', async () => {
  const { controller } = await renderAlarmLimits();
  await fillField('Low limit', '35');
  await sendAsAdmin(controller, 'PUT /alarm-limits/temp', { ...TEMPERATURE_LIMIT, high: 40.25 });

  await saveAndConfirm();

  expect(await sendAsAdmin(controller, 'GET /alarm-limits')).toContainEqual({
    ...TEMPERATURE_LIMIT,
    low: 35,
    high: 40.25,
  });
});

test('disables Confirm until the old values are reloaded', async () => {
  const { http } = await renderAlarmLimits();
  await fillField('Low limit', '35');
  http.delayResponses('GET /alarm-limits', 3000);

  await pressButton('Save');

  expect(getButton('Confirm')).toBeDisabled();
});

test('offers only the high alarm for foam', async () => {
  await renderAlarmLimits(/^Foam/);

  expect(screen.getByRole('switch')).toHaveAccessibleName('High alarm');
  expect(screen.queryByLabelText('High limit')).toBeNull();
});
