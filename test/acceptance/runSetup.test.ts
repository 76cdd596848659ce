import { screen } from '@testing-library/react-native';

import type { Parameter } from '../../src/domain/parameters/parameter';
import { sendAsAdmin } from '../controllerRequests';
import { createTestEnvironment } from '../createTestEnvironment';
import { renderSignedInApp } from '../renderApp';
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

test('starts a run with the earlier run’s setup, and with the pumps off, in 7 presses', async () => {
  const { controller } = await renderIdleController();

  await followSteps([
    ...SELECT_EARLIER_RUN,
    'Confirm',
    'Switch control loops on',
    'Confirm',
    'Start anyway',
    'Confirm',
  ]);

  const {
    runs: [newRun, , earlierRun],
  } = await sendAsAdmin(controller, 'GET /runs');
  earlierRun.setup.parameters.find(({ key }: Parameter) => key === 'substrateA').mode = 'off';
  expect(newRun.setup).toEqual(earlierRun.setup);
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
