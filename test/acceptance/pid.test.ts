import { screen } from '@testing-library/react-native';

import { sendAsAdmin } from '../controllerRequests';
import { renderSignedInApp } from '../renderApp';
import { fillField, goBack, pressButton, saveAndConfirm } from '../userActions';

async function renderPid(role: 'admin' | 'operator') {
  const environment = await renderSignedInApp({ role });
  await pressButton(/^pH/);
  await pressButton(/^PID/);
  return environment;
}

test('preserves a deadband of "0,05" through reopening and saving again', async () => {
  const { controller } = await renderPid('admin');
  await fillField('Deadband', '0,05');
  await saveAndConfirm();
  await goBack();
  await pressButton(/^PID/);

  await fillField('P', '30');
  await saveAndConfirm();

  expect(await sendAsAdmin(controller, 'GET /pid/pH')).toEqual({
    parameterKey: 'pH',
    p: 30,
    i: 600,
    d: 0,
    deadband: 0.05,
  });
});

test('refuses a gain of 0', async () => {
  await renderPid('admin');

  await fillField('P', '0');
  await pressButton('Save');

  expect(screen.getByText(/^Enter a value from 0\.001/)).toBeVisible();
});

test('is read-only for an operator', async () => {
  await renderPid('operator');

  expect(screen.getByDisplayValue('25')).toBeDisabled();
});

test.each([/^Foam/, /^Substrate A/])('offers no PID for %s', async (tileName) => {
  await renderSignedInApp({ role: 'admin' });

  await pressButton(tileName);

  expect(screen.queryByText('PID')).toBeNull();
});

test('saves a gain of 0.025 and a deadband of 0.001', async () => {
  const { controller } = await renderSignedInApp({ role: 'admin' });
  await pressButton(/^Gas flow/);
  await pressButton(/^PID/);

  await fillField('P', '0.025');
  await fillField('Deadband', '0.001');
  await saveAndConfirm();

  expect(await sendAsAdmin(controller, 'GET /pid/gasFlow')).toMatchObject({
    p: 0.025,
    deadband: 0.001,
  });
});
