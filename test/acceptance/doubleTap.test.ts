import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushPromises } from '../advanceTime';
import { renderWizard } from '../renderWizard';
import { getButton, pressButton, toggleSwitch } from '../userActions';
import { getWriteKind, prepareWriteKind } from '../writeKinds';

async function pressAfterDoubleTapDelay(name: string | RegExp) {
  await advanceTime({ seconds: 0.25 });
  fireEvent.press(getButton(name));
  await flushPromises();
}

test('a sheet ignores a press just after it has appeared', async () => {
  const { http } = await prepareWriteKind(getWriteKind('a setpoint'));

  await pressAfterDoubleTapDelay('Confirm');

  expect(http.getRequests('PUT /parameters/temp')).toHaveLength(0);
});

test('a screen ignores a press just after a sheet has closed', async () => {
  await prepareWriteKind(getWriteKind('a feed profile'));
  await pressButton('Cancel');

  await pressAfterDoubleTapDelay('Delete step 1');

  expect(screen.getByLabelText('Rate of step 1')).toBeVisible();
});

test('a screen ignores a press just after it has appeared', async () => {
  await prepareWriteKind({ steps: [/^Run of/] });

  await pressAfterDoubleTapDelay('End run');

  expect(screen.queryByText('End the run?')).toBeNull();
});

test('a wizard step ignores a press just after it has appeared', async () => {
  await renderWizard('pH');

  await pressAfterDoubleTapDelay('Next');

  expect(screen.getByText('Step 2 of 7')).toBeVisible();
});

test('a switch toggles once on a double tap', async () => {
  await prepareWriteKind({ steps: ['ALARM', 'On call'] });

  await advanceTime({ seconds: 0.25 });
  fireEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a double tap on On call does not silence the alarm', async () => {
  const { controller, ringer } = await prepareWriteKind({ steps: ['ALARM', 'On call'] });
  controller.holdValue('DO', 5);
  await advanceTime({ seconds: 4 });
  await toggleSwitch('On call');

  await pressAfterDoubleTapDelay('Silence');

  expect(ringer.isRinging).toBe(true);
});
