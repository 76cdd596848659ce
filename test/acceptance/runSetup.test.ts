import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { sendAsAdmin } from '../controllerRequests';
import { createTestEnvironment } from '../createTestEnvironment';
import { closeApp, renderSignedInApp } from '../renderApp';
import { pressButton } from '../userActions';
import { followSteps } from '../writeKinds';

const SELECT_EARLIER_RUN = ['Prepare a run', /^Expression at 30 °C/];

async function renderIdleController() {
  const environment = createTestEnvironment();
  environment.controller.endRun();
  return renderSignedInApp({ environment });
}

test('lists the differences from an earlier run in one confirmation', async () => {
  await renderIdleController();

  await followSteps(SELECT_EARLIER_RUN);

  expect(
    screen
      .getAllByLabelText(/: old .*, new /)
      .map(({ props }) => props['aria-label'].split(':')[0]),
  ).toEqual([
    'Temperature setpoint',
    'Temperature alarm limits',
    'Stirrer setpoint',
    'pH setpoint',
    'DO setpoint',
    'Gas flow setpoint',
    'Substrate A setpoint',
    'Substrate A feed profile',
  ]);
});

test('starts a run with the earlier run’s setup', async () => {
  const { controller } = await renderIdleController();

  await followSteps([
    ...SELECT_EARLIER_RUN,
    'Confirm',
    'Switch control loops on',
    'Confirm',
    'Start anyway',
    'Confirm',
  ]);

  const { runs } = await sendAsAdmin(controller, 'GET /runs');
  expect(runs[0].setup.parameters[0]).toEqual({ key: 'temp', setpoint: 30, mode: 'auto' });
});

test('applies the vessel’s defaults', async () => {
  const { controller } = await renderIdleController();

  await followSteps(['Prepare a run', 'This vessel’s defaults', 'Confirm']);

  expect(controller.getParameter('stirrer').setpoint).toBe(400);
});

test('displays why a run on another vessel cannot be selected', async () => {
  const { controller } = await renderIdleController();
  await sendAsAdmin(controller, 'PUT /vessel', { currentVesselId: 'microbial-5l' });

  await pressButton('Prepare a run');

  expect(screen.getByLabelText(/^Expression.*Needs another vessel: 2 L microbial/)).not.toHaveProp(
    'role',
    'button',
  );
});

test('offers the prepared control loops after an app restart', async () => {
  const environment = createTestEnvironment(new StandInController({ runHours: 0 }));
  const { controller } = environment;
  controller.changeParameter('stirrer', { mode: 'auto' });
  await sendAsAdmin(controller, 'PUT /run', { state: 'running', name: 'Anaerobic' });
  controller.endRun();
  await renderSignedInApp({ environment });
  await followSteps(['Prepare a run', /^Anaerobic/, 'Confirm']);
  closeApp();

  await renderSignedInApp({ environment });
  await followSteps([/^Run of/, 'Switch control loops on']);

  expect(screen.getByLabelText(/: old Off, new Auto/)).toHaveAccessibleName(/^Stirrer/);
});

test('prefills the earlier run’s start volume', async () => {
  await renderIdleController();

  await followSteps([...SELECT_EARLIER_RUN, 'Confirm']);

  expect(screen.getByLabelText('Start volume')).toHaveDisplayValue('1200');
});

test('leaves the substrate pumps off', async () => {
  const { controller } = await renderIdleController();

  await followSteps([...SELECT_EARLIER_RUN, 'Confirm', 'Switch control loops on', 'Confirm']);

  expect(controller.getParameter('substrateA').mode).toBe('off');
});
