import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { getLineProps } from '../chartQueries';
import { createTestEnvironment } from '../createTestEnvironment';
import { closeApp, renderSignedInApp } from '../renderApp';
import { renderTrend } from '../renderTrend';
import { openTab, pressButton, selectRadio, toggleCheckbox } from '../userActions';

describe('acceptance check 6: trend limit', () => {
  async function selectSixParameters() {
    await renderTrend();
    await pressButton('Select parameters');
    await toggleCheckbox('Gas flow');
    await toggleCheckbox('Foam');
  }

  test('disables the seventh pick and displays why', async () => {
    await selectSixParameters();

    expect(screen.getByRole('checkbox', { name: 'Level', disabled: true })).toHaveTextContent(
      /Chart is full/,
    );
  });

  test('draws the six lines in distinct colours', async () => {
    await selectSixParameters();

    await pressButton('Done');

    const labels = ['Temperature', 'Stirrer', 'pH', 'DO', 'Gas flow', 'Foam'];
    expect(new Set(labels.map((label) => getLineProps(label).stroke)).size).toBe(6);
  });
});

test('preserves a parameter’s colour when others are removed and added', async () => {
  await renderTrend();
  await pressButton('Select parameters');

  await toggleCheckbox('Temperature');
  await toggleCheckbox('Gas flow');

  expect(getLineProps('DO').stroke).toBe('#BF3989');
});

test('restores the selection and the window after a restart', async () => {
  const environment = await renderTrend();
  await selectRadio('15 min');
  closeApp();
  await renderSignedInApp({ environment });

  await openTab('TREND');

  expect(screen.getAllByRole('img')).toHaveLength(4);
  expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
});

test('starts empty for another controller', async () => {
  const { storage } = await renderTrend();
  closeApp();
  storage.items.delete('controller/stand-in-reactor-2');
  await renderSignedInApp({
    environment: { ...createTestEnvironment(new StandInController({ id: 'other' })), storage },
  });

  await openTab('TREND');

  expect(screen.getByText('No parameters selected')).toBeVisible();
});

test('displays in the whole-run window when no run was started', async () => {
  await renderTrend(createTestEnvironment(new StandInController({ runHours: 0 })));

  await selectRadio('Whole run');

  expect(screen.getByText('No run has been started')).toBeVisible();
});
