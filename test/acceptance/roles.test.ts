import { screen } from '@testing-library/react-native';

import {
  ADMIN_WRITES,
  HIDDEN_ADMIN_WRITES,
  openScreen,
  OPERATOR_WRITES,
  PID_WRITE,
} from '../writeControls';

describe('an operator', () => {
  test.each(OPERATOR_WRITES)('can write $write', async ({ path, controls }) => {
    await openScreen('operator', path);

    controls.forEach((name) => expect(screen.getByLabelText(name)).toBeEnabled());
  });

  test.each([...ADMIN_WRITES, PID_WRITE])('cannot write $write', async ({ path, controls }) => {
    await openScreen('operator', path);

    controls.forEach((name) => expect(screen.getByLabelText(name)).toBeDisabled());
  });

  test.each(HIDDEN_ADMIN_WRITES)(
    'cannot open the screen that writes $write',
    async ({ path: [tabName, rowName] }) => {
      await openScreen('operator', [tabName]);

      expect(screen.queryByLabelText(rowName)).toBeNull();
    },
  );
});

describe('an admin', () => {
  test.each([...OPERATOR_WRITES, ...ADMIN_WRITES, PID_WRITE, ...HIDDEN_ADMIN_WRITES])(
    'can write $write',
    async ({ path, controls }) => {
      await openScreen('admin', path);

      controls.forEach((name) => expect(screen.getByLabelText(name)).toBeEnabled());
    },
  );
});
