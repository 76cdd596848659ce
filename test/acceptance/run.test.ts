import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { advanceTime, skipTime } from '../advanceTime';
import { tapChart } from '../chartQueries';
import { sendAsAdmin } from '../controllerRequests';
import { createTestEnvironment } from '../createTestEnvironment';
import { renderSignedInApp } from '../renderApp';
import { renderTrend } from '../renderTrend';
import { fillField, getButton, pressButton, scrollToEnd, selectRadio } from '../userActions';

async function renderRunScreen(controller = new StandInController()) {
  const environment = await renderSignedInApp({ environment: createTestEnvironment(controller) });
  await pressButton(/^Run of/);
  return environment;
}

async function renderChecklist() {
  const controller = new StandInController();
  controller.endRun();
  controller.changeParameter('temp', { mode: 'auto' });
  controller.holdValue('temp', 25);
  controller.changeParameter('stirrer', { mode: 'auto' });
  controller.holdValue('DO', null);
  controller.changeParameter('substrateB', { mode: 'manual' });
  await renderRunScreen(controller);
}

test('displays which control loops ending the run stops', async () => {
  await renderRunScreen();

  await pressButton('End run');

  expect(
    screen.getByText(
      'This switches off Temperature, Stirrer, pH, DO, Gas flow, Foam, Substrate A.',
    ),
  ).toBeVisible();
});

test('ends the run', async () => {
  const { controller } = await renderRunScreen();

  await pressButton('End run');
  await pressButton('Confirm');

  expect((await sendAsAdmin(controller, 'GET /status')).run.state).toBe('idle');
});

describe('the checklist', () => {
  test('lists the controller’s state in bench order', async () => {
    await renderChecklist();

    const rows = screen.getAllByLabelText(/^Vessel|calibrated|sensor fault|in Auto|pumps off/);
    expect(rows.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Vessel: 2 L microbial, OK',
      'pH calibrated, Not since the last run',
      'DO calibrated, Not since the last run',
      'No sensor fault, No reading: DO',
      'Temperature in Auto and within its limits, 25.0\u00A0°C is too low',
      'Stirrer in Auto and within its limits, OK',
      'Gas flow in Auto and within its limits, The mode is Off',
      'pH in Auto and within its limits, The mode is Off',
      'DO in Auto, The mode is Off',
      'Substrate pumps off, On: Substrate B',
    ]);
  });

  test.each([
    [/^pH calibrated/, 'Calibrate pH'],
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
      expectedName: 'pH calibrated, OK',
    },
    {
      kind: 'correction',
      writes: [
        { status: 'saved', type: 'pH1pt', points: [{ ref: 7, raw: 0 }], slope: 98.5, zero: 0 },
      ],
      expectedName: 'pH calibrated, Not since the last run',
    },
  ])(
    'displays $expectedName after a $kind since the last run',
    async ({ writes, expectedName }) => {
      const controller = new StandInController();
      controller.endRun();
      skipTime({ minutes: 1 });
      for (const write of writes) {
        await sendAsAdmin(controller, 'PUT /calibration/pH', write);
      }

      await renderRunScreen(controller);

      expect(getButton(expectedName)).toBeVisible();
    },
  );

  test('lets the user start anyway', async () => {
    await renderChecklist();

    await pressButton('Start anyway');
    await pressButton('Confirm');

    expect(screen.getByText('Running · 0 s')).toBeVisible();
  });
});

describe('the event log', () => {
  test('shows another user’s change with its values', async () => {
    const { controller } = await renderRunScreen();

    await sendAsAdmin(controller, 'PUT /parameters/temp', { setpoint: 36.5 });
    await advanceTime({ seconds: 12 });

    expect(
      screen.getByLabelText('Temperature setpoint changed from 37.0 to 36.5 °C, 18:00 · By admin'),
    ).toBeVisible();
  });

  test('shows a new note immediately', async () => {
    await renderRunScreen();

    await fillField('Note', 'Sample 4');
    await pressButton('Add note');

    expect(screen.getByLabelText('Sample 4, 18:00 · Note by operator')).toBeVisible();
  });

  test('refuses a note of more than 500 characters', async () => {
    await renderRunScreen();

    await fillField('Note', 'x'.repeat(501));
    await pressButton('Add note');

    expect(screen.getByText('Use at most 500 characters.')).toBeVisible();
  });

  test('requests the next page at the end of the list', async () => {
    const { http } = await renderRunScreen(new StandInController({ pastEventCount: 150 }));

    await scrollToEnd();

    expect(http.getRequests('GET /events').at(-1)?.url.searchParams.has('beforeId')).toBe(true);
  });
});

describe('on TREND', () => {
  test('a new note is marked', async () => {
    const { controller } = await renderTrend();

    await sendAsAdmin(controller, 'POST /events', { text: 'Induced' });
    await advanceTime({ seconds: 12 });

    expect(screen.getByLabelText('Events marked: 1')).toBeVisible();
  });

  test('the crosshair shows an event’s text', async () => {
    await renderTrend();
    await selectRadio('8 h');

    await tapChart(0.75);

    expect(screen.getByText('◆ 16:00 Sample 3, OD600 4.2')).toBeVisible();
  });
});
