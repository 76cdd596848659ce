import { screen } from '@testing-library/react-native';

import {
  ADMIN_WRITES,
  HIDDEN_ADMIN_WRITES,
  openScreen,
  OPERATOR_WRITES,
  PID_WRITE,
} from '../writeControls';

describe('acceptance check 5: a viewer', () => {
  test.each([...OPERATOR_WRITES, ...ADMIN_WRITES])(
    'cannot write $write',
    async ({ path, controls }) => {
      await openScreen('viewer', path);

      controls.forEach((name) => expect(screen.getByLabelText(name)).toBeDisabled());
    },
  );

  test.each([PID_WRITE, ...HIDDEN_ADMIN_WRITES])(
    'cannot open the screen that writes $write',
    async ({ path: [parentName, rowName] }) => {
      await openScreen('viewer', [parentName]);

      expect(screen.queryByLabelText(rowName)).toBeNull();
    },
  );

  test('displays why the controls are disabled', async () => {
    await openScreen('viewer', [/^Stirrer/]);

    expect(screen.getByText(/^Viewers cannot make changes/)).toBeVisible();
  });
});
