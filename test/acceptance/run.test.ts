import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { advanceTime } from '../advanceTime';
import { tapChart } from '../chartQueries';
import { sendAsAdmin } from '../controllerRequests';
import { renderEarlierRun, renderRunScreen } from '../renderRun';
import { renderTrend } from '../renderTrend';
import { fillField, pressButton, scrollToEnd, selectRadio } from '../userActions';
import { followSteps } from '../writeKinds';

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

test('opens the summary when the run has ended', async () => {
  await renderRunScreen();

  await followSteps(['End run', 'Confirm']);

  expect(screen.getByLabelText('Duration, 18 h 00 min')).toBeVisible();
});

test('summarises an earlier run', async () => {
  await renderEarlierRun();

  const rows = screen.getAllByLabelText(/^(Duration|Substrate A fed|Alarms|Samples|Temperature),/);
  expect(rows.map(({ props }) => props['aria-label'].replaceAll('\u00A0', ' '))).toEqual([
    'Duration, 24 h 00 min',
    'Substrate A fed, 95.0 mL',
    'Alarms, 1, with 9 min in alarm',
    'Samples, 5, with 25.0 mL removed',
    'Temperature, 29.9 to 30.1 °C',
  ]);
});

describe('the timeline', () => {
  test('displays an acknowledgement with its alarm only', async () => {
    const controller = new StandInController({ pastAlarmCount: 1, openAlarmCount: 1 });
    await sendAsAdmin(controller, 'POST /alarms/1/ack');

    await renderRunScreen(controller);

    expect(screen.getByLabelText(/by admin/i)).toHaveAccessibleName(
      /^Alarm: .*Acknowledged by admin/,
    );
  });

  test('filters an earlier run by kind', async () => {
    await renderEarlierRun();

    await followSteps(['Timeline', /^Filter the timeline/, 'Notes']);

    expect(screen.getByLabelText(/· Hour/)).toHaveAccessibleName(/^Exhaust filter was wet/);
  });

  test('shows another user’s change with its values', async () => {
    const { controller } = await renderRunScreen();

    await sendAsAdmin(controller, 'PUT /parameters/temp', { setpoint: 36.5 });
    await advanceTime({ seconds: 12 });

    expect(
      screen.getByLabelText(
        'Temperature setpoint changed from 37.0 to 36.5 °C, 18:00 · Hour 18.0 · By admin',
      ),
    ).toBeVisible();
  });

  test('shows a new note immediately', async () => {
    await renderRunScreen();

    await fillField('Note', 'Sample 4');
    await pressButton('Add note');

    expect(screen.getByLabelText('Sample 4, 18:00 · Hour 18.0 · Note by operator')).toBeVisible();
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

    await tapChart('DO', 0.75, 100);

    expect(screen.getByText('◆ 16:00 Refilled the base bottle')).toBeVisible();
  });
});
