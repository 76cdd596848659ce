import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../renderApp';
import { getButton, pressButton } from '../userActions';

describe('acceptance check 5: viewer limits', () => {
  test('disables the controls', async () => {
    await renderSignedInApp({ role: 'viewer' });

    await pressButton(/^Stirrer/);

    expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
    expect(screen.getByLabelText('Setpoint')).toBeDisabled();
    expect(getButton('Apply')).toBeDisabled();
  });

  test('says why the controls are disabled', async () => {
    await renderSignedInApp({ role: 'viewer' });

    await pressButton(/^Stirrer/);

    expect(screen.getByText(/^Viewers cannot make changes/)).toBeVisible();
  });
});
