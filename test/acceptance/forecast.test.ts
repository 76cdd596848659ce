import { screen } from '@testing-library/react-native';

import { advanceTime, skipTime } from '../advanceTime';
import { sendAsAdmin } from '../controllerRequests';
import { createTestEnvironment } from '../createTestEnvironment';
import { renderSignedInApp } from '../renderApp';
import { renderRunScreen } from '../renderRun';
import { goBack } from '../userActions';
import { followSteps } from '../writeKinds';

/** Substrate A runs at 20 mL/h. */
async function enterBottleVolume(text: string) {
  const environment = await renderSignedInApp();
  await followSteps([
    /^Substrate A/,
    ['In the bottle now', text],
    'Set the bottle’s volume',
    'Confirm',
  ]);
  return environment;
}

test('displays when the bottle will be empty', async () => {
  await enterBottleVolume('250');

  expect(screen.getByText('250 mL · Empty at about 06:30')).toBeVisible();
});

test('warns on MAIN from 12 h ahead', async () => {
  await enterBottleVolume('230');

  await goBack();

  expect(screen.getByText('Substrate A bottle: Empty at about 05:30')).toBeVisible();
});

test.each([
  ['250', []],
  ['230', ['Reactor-2: a feed bottle is running out']],
])('with %s mL, notifies of %j', async (text, expectedTitles) => {
  const { notifications } = await enterBottleVolume(text);

  await advanceTime({ seconds: 10 });

  expect(notifications.getDisplayedTitles()).toEqual(expectedTitles);
});

test('displays the vessel’s volume and when it will be full', async () => {
  await renderRunScreen();

  expect(
    screen.getByLabelText(/^Volume, About 1593 mL of 2000 mL, Full on 8 Jan at about 14:2\d/),
  ).toBeVisible();
});

test('converts a rate that is typed in mL/h', async () => {
  const environment = createTestEnvironment();
  await sendAsAdmin(environment.controller, 'PUT /calibration/substrateB', {
    status: 'inProgress',
    ref: 0,
  });
  await sendAsAdmin(environment.controller, 'PUT /calibration/substrateB', {
    status: 'saved',
    type: 'pump',
    points: [{ ref: 4, raw: 120 }],
    slope: 120,
    zero: 0,
  });
  await renderSignedInApp({ environment });

  await followSteps([/^Substrate B/, 'Rate in mL/h', ['Setpoint', '30'], 'Apply']);

  expect(screen.getByLabelText('Old 0.0 %, new 25.0 %')).toBeVisible();
});

test('notifies 12 h ahead while the app is suspended', async () => {
  const { notifications } = await enterBottleVolume('250');

  skipTime({ minutes: 31 });

  expect(notifications.getDisplayedTitles()).toContain('Reactor-2: a feed bottle is running out');
});
