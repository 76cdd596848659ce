import { screen } from '@testing-library/react-native';

import type { StandInController } from '../../dev/controller/StandInController';
import { advanceTime, skipTime } from '../advanceTime';
import { sendAsAdmin } from '../controllerRequests';
import { changeAppState, closeApp, renderSignedInApp } from '../renderApp';
import { getButton, goBack, pressButton } from '../userActions';
import { prepareWriteKind } from '../writeKinds';

async function returnAfter(
  minutes: number,
  changeController: (controller: StandInController) => unknown,
) {
  const { controller, device } = await renderSignedInApp();
  await changeAppState(device, 'background');
  skipTime({ minutes });
  await changeController(controller);
  await changeAppState(device, 'active');
}

async function raiseAlarmAndAddNote(controller: StandInController) {
  controller.holdValue('DO', 5);
  await sendAsAdmin(controller, 'POST /events', { text: 'Checked the gas' });
}

test('summarises what happened during 30 min of absence', async () => {
  await returnAfter(30, raiseAlarmAndAddNote);

  expect(getButton('Since 18:00: 1 alarm, 1 note')).toBeVisible();
});

test('displays no notice after a shorter absence', async () => {
  await returnAfter(29, raiseAlarmAndAddNote);

  expect(screen.queryByText(/^Since/)).toBeNull();
});

test('displays no notice if nothing happened', async () => {
  await returnAfter(30, () => undefined);

  expect(screen.queryByText(/^Since/)).toBeNull();
});

test('opens each parameter’s minimum and maximum since then', async () => {
  await returnAfter(30, raiseAlarmAndAddNote);

  await pressButton(/^Since/);

  expect(screen.getByLabelText(/^DO, 5.0 to 3\d.\d %/)).toBeVisible();
});

test('dismisses the notice', async () => {
  await returnAfter(30, raiseAlarmAndAddNote);

  await pressButton('Dismiss');

  expect(screen.queryByText(/^Since/)).toBeNull();
});

test('counts the absence across an app restart', async () => {
  const environment = await renderSignedInApp();
  closeApp();
  skipTime({ hours: 2 });
  await raiseAlarmAndAddNote(environment.controller);

  await renderSignedInApp({ environment });

  expect(getButton(/^Since 18:00/)).toBeVisible();
});

test('does not count the user’s own last change', async () => {
  const { device } = await prepareWriteKind({
    steps: [/^Stirrer/, ['Setpoint', '850'], 'Apply', 'Confirm'],
  });
  await advanceTime({ seconds: 3 });
  await goBack();

  await changeAppState(device, 'background');
  skipTime({ minutes: 40 });
  await changeAppState(device, 'active');

  expect(screen.queryByText(/^Since/)).toBeNull();
});
