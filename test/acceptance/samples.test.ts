import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { advanceTime } from '../advanceTime';
import { sendAsAdmin } from '../controllerRequests';
import { renderRunScreen } from '../renderRun';
import { getButton, pressButton } from '../userActions';
import { followSteps } from '../writeKinds';

const LAST_SAMPLE = /^Hour 15.3, OD600 40,/;

async function renderSampleTable() {
  const environment = await renderRunScreen();
  await pressButton('Samples and growth');
  return environment;
}

test('adds a sample with its dilution applied', async () => {
  await renderRunScreen();

  await followSteps(['Add sample', ['OD600', '0,6'], ['Dilution factor', '100'], 'Save']);

  expect(getButton(/^Hour 18.0, OD600 60, .* 0.15, Doubling time 4.6 h$/)).toBeVisible();
});

test('records an earlier time', async () => {
  await renderRunScreen();

  await followSteps(['Add sample', ['Glucose', '2'], ['Time drawn', '17.30'], 'Save']);

  expect(getButton(/^Hour 17.5,/)).toBeVisible();
});

test('refuses a time in the future', async () => {
  await renderRunScreen();

  await followSteps(['Add sample', ['Time drawn', '19:00'], 'Save']);

  expect(screen.getByText(/^Enter a time within the run/)).toBeVisible();
});

test('asks for cell density in a cell-culture vessel', async () => {
  const controller = new StandInController({ runHours: 0 });
  await sendAsAdmin(controller, 'PUT /vessel', { currentVesselId: 'cell-culture-2l' });
  await sendAsAdmin(controller, 'PUT /run', { state: 'running' });
  await renderRunScreen(controller);

  await pressButton('Add sample');

  expect(screen.getByLabelText('Cell density')).toBeVisible();
});

test('displays a corrected sample beside the replaced one', async () => {
  await renderSampleTable();

  await followSteps([LAST_SAMPLE, ['OD600', '0.44'], 'Save']);

  expect(getButton(/^Hour 15.3, OD600 44,/)).toBeVisible();
  expect(getButton(/^Replaced, Hour 15.3, OD600 40,/)).toBeVisible();
});

test('displays a withdrawn sample as withdrawn', async () => {
  await renderSampleTable();

  await followSteps([LAST_SAMPLE, 'Withdraw sample', 'Confirm']);

  expect(getButton(/^Withdrawn, Hour 15.3/)).toBeVisible();
});

test('preserves the input when the save fails', async () => {
  const { http } = await renderRunScreen();
  http.loseRequests('POST /events');

  await followSteps(['Add sample', ['OD600', '0,6'], 'Save']);
  await advanceTime({ seconds: 6 });

  expect(screen.getByLabelText('OD600')).toHaveDisplayValue('0,6');
});
