import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { skipTime } from '../advanceTime';
import { sendAsAdmin } from '../controllerRequests';
import { renderRunScreen } from '../renderRun';
import { getButton, pressButton } from '../userActions';
import { followSteps } from '../writeKinds';

async function renderChecklist() {
  const controller = new StandInController();
  controller.endRun();
  controller.changeParameter('temp', { mode: 'auto' });
  controller.holdValue('temp', 25);
  controller.changeParameter('stirrer', { mode: 'auto' });
  controller.changeParameter('pH', { mode: 'auto' });
  controller.holdValue('pH', 6.3);
  controller.holdValue('DO', null);
  controller.changeParameter('substrateB', { mode: 'manual' });
  await renderRunScreen(controller);
}

test('lists the controller’s state in bench order', async () => {
  await renderChecklist();

  const rows = screen.getAllByLabelText(
    /^(Vessel|.* calibration|Temperature|Stirrer|Gas flow|pH|DO|Foam|Substrate .|Alerts on this phone),/,
  );
  expect(rows.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
    'Vessel',
    'pH calibration',
    'DO calibration',
    'Substrate A calibration',
    'Temperature',
    'Stirrer',
    'Gas flow',
    'pH',
    'DO',
    'Foam',
    'Substrate A',
    'Substrate B',
    'Alerts on this phone',
  ]);
});

test.each([
  /^pH calibration, .*, Not since the last run$/,
  /^Temperature, 25.0 °C · Set 37.0 °C, Beyond its low limit; starting raises an alarm$/,
  /^pH, 6.30 · Set 7.00, Not at its setpoint yet$/,
  /^Stirrer, Ready, .* Set 800 rpm, Differs from the previous run’s 400 rpm$/,
  /^DO, .*, No reading$/,
  /^Foam, Off, The mode is Off$/,
  /^Substrate B, .*, The pump is on$/,
])('displays %s', async (expectedName) => {
  await renderChecklist();

  expect(getButton(expectedName)).toBeVisible();
});

test.each([
  [/^pH calibration/, 'Calibrate pH'],
  [/^Gas flow/, 'About gas flow control'],
])('leads from %s to the screen that fixes it', async (itemName, expectedButtonName) => {
  await renderChecklist();

  await pressButton(itemName);

  expect(getButton(expectedButtonName)).toBeVisible();
});

test.each([
  {
    kind: 'calibration',
    writes: [
      { status: 'inProgress', ref: 7 },
      {
        status: 'saved',
        type: 'pH2pt',
        points: [
          { ref: 7, raw: 0 },
          { ref: 4, raw: 175 },
        ],
        slope: 98.5,
        zero: 0,
      },
    ],
    expectedName: /^pH calibration, Ready/,
  },
  {
    kind: 'correction',
    writes: [
      { status: 'saved', type: 'pH1pt', points: [{ ref: 7, raw: 0 }], slope: 98.5, zero: 0 },
    ],
    expectedName: /^pH calibration, .*Not since the last run/,
  },
])('displays $expectedName after a $kind since the last run', async ({ writes, expectedName }) => {
  const controller = new StandInController();
  controller.endRun();
  skipTime({ minutes: 1 });
  for (const write of writes) {
    await sendAsAdmin(controller, 'PUT /calibration/pH', write);
  }

  await renderRunScreen(controller);

  expect(getButton(expectedName)).toBeVisible();
});

test('lets the user start anyway', async () => {
  await renderChecklist();

  await pressButton('Start anyway');
  await pressButton('Confirm');

  expect(screen.getByText('Running · 0 s')).toBeVisible();
});

test('starts the run with its name and volume', async () => {
  const controller = new StandInController({ runHours: 0 });
  await renderRunScreen(controller);

  await followSteps([
    ['Run name', ' Batch 7 '],
    ['Start volume', '1 200'],
    'Start anyway',
    'Confirm',
  ]);

  expect((await sendAsAdmin(controller, 'GET /runs')).runs).toMatchObject([
    { name: 'Batch 7', startVolumeMl: 1200 },
  ]);
});
