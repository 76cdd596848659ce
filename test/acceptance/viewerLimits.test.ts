import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../renderApp';
import { pressButton } from '../userActions';

async function openAsViewer(buttonNames: (string | RegExp)[]) {
  await renderSignedInApp({ role: 'viewer' });
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

describe('acceptance check 5: viewer limits', () => {
  test.each([
    { path: [/^Stirrer/], controlNames: ['Off', 'Auto', 'Manual', 'Setpoint', 'Apply'] },
    { path: [/^Foam/], controlNames: ['Off', 'Auto', 'Dose time', 'Apply'] },
    {
      path: [/^pH/, /^Alarm limits/],
      controlNames: [
        'Low alarm',
        'High alarm',
        'Low limit',
        'High limit',
        'Overshoot band',
        'Save',
      ],
    },
    { path: [/^Substrate B/, /^Dose/], controlNames: ['Volume', 'Dose'] },
    {
      path: [/^Substrate B/, /^Feed profile/],
      controlNames: ['Generate steps', 'Add step', 'Save'],
    },
    { path: ['Calibrate'], controlNames: ['Calibrate pH', 'Correct pH', 'Calibrate Substrate A'] },
  ])('disables $controlNames', async ({ path, controlNames }) => {
    await openAsViewer(path);

    controlNames.forEach((name) => expect(screen.getByLabelText(name)).toBeDisabled());
  });

  test('says why the controls are disabled', async () => {
    await openAsViewer([/^Stirrer/]);

    expect(screen.getByText(/^Viewers cannot make changes/)).toBeVisible();
  });

  test('hides PID', async () => {
    await openAsViewer([/^Stirrer/]);

    expect(screen.queryByText('PID')).toBeNull();
  });
});
