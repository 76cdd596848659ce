import { screen } from '@testing-library/react-native';

import type { StandInController } from '../../dev/controller/StandInController';
import { advanceTime, skipTime } from '../advanceTime';
import { sendAsAdmin } from '../controllerRequests';
import { closeApp, renderSignedInApp } from '../renderApp';
import { getButton, goBack, openTab } from '../userActions';
import { followSteps } from '../writeKinds';

const APPLY_INDUCTION = [/^Temperature/, ['Setpoint', '25'] as [string, string], 'Apply'];

async function induceWithLimitMove() {
  const environment = await renderSignedInApp();
  await followSteps([
    ...APPLY_INDUCTION,
    'Also move the low alarm limit from 36.0 to 24.0 °C',
    'Confirm',
  ]);
  return environment;
}

async function waitForMinutes(minutes: number) {
  skipTime({ minutes });
  await advanceTime({ seconds: 10 });
}

async function fetchTemperatureLimit(controller: StandInController) {
  return (await sendAsAdmin(controller, 'GET /alarm-limits'))[0];
}

test('preserves the limit unless the user chooses to move it', async () => {
  const { controller } = await renderSignedInApp();

  await followSteps([...APPLY_INDUCTION, 'Confirm']);

  expect(await fetchTemperatureLimit(controller)).toMatchObject({ low: 36, high: 38 });
});

test('raises no critical alarm during an induction', async () => {
  const { controller } = await induceWithLimitMove();

  await waitForMinutes(15);

  expect((await sendAsAdmin(controller, 'GET /alarms')).alarms).toMatchObject([
    { type: 'overshoot' },
  ]);
});

test('explains the overshoot alarm that follows', async () => {
  await induceWithLimitMove();
  await waitForMinutes(1);

  await goBack();
  await openTab('ALARM');

  expect(screen.getByText(/The value is on its way to a new setpoint/)).toBeVisible();
});

test('moves the other limit once the value has arrived', async () => {
  const { controller } = await induceWithLimitMove();
  await waitForMinutes(15);

  await followSteps(['Move it to 26.0 °C', 'Confirm']);

  expect(await fetchTemperatureLimit(controller)).toMatchObject({ low: 24, high: 26 });
});

test('keeps a moved limit reachable', async () => {
  await renderSignedInApp();

  await followSteps([/^DO/, ['Setpoint', '10'], 'Apply']);

  expect(screen.getByText('Also move the low alarm limit from 15.0 to 5.0 %')).toBeVisible();
});

test('offers the other limit after an app restart', async () => {
  const environment = await induceWithLimitMove();
  closeApp();
  skipTime({ minutes: 15 });

  await renderSignedInApp({ environment });

  expect(getButton('Move it to 26.0 °C')).toBeVisible();
});
