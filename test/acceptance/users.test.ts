import { screen } from '@testing-library/react-native';

import { sendRequest } from '../../dev/controller/testClient';
import { sendAsAdmin } from '../controllerRequests';
import { renderSignedInApp } from '../renderApp';
import {
  fillField,
  getButton,
  openSetting,
  pressButton,
  saveAndConfirm,
  selectRadio,
} from '../userActions';
import { prepareWriteKind } from '../writeKinds';

async function renderUsers() {
  const environment = await renderSignedInApp({ role: 'admin' });
  await openSetting('Users');
  return environment;
}

async function enterOperator(name: string, password = 'secret1') {
  await pressButton('Add user');
  await fillField('Name', name);
  await fillField('Password', password);
  await fillField('Repeat the password', password);
  await selectRadio(/^Operator/);
}

describe('acceptance check 11: user management', () => {
  test('creates an operator', async () => {
    await renderUsers();

    await enterOperator(' Maria ');
    await saveAndConfirm();

    expect(getButton('Maria, Operator')).toBeVisible();
  });

  test('refuses to delete the only admin', async () => {
    await renderUsers();
    await pressButton(/^admin/);

    await pressButton('Delete user');

    expect(screen.getByText(/^The last administrator cannot be deleted/)).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });
});

test('refuses to demote the only admin', async () => {
  await renderUsers();
  await pressButton(/^admin/);

  await selectRadio(/^Viewer/);

  expect(screen.getByText(/cannot be deleted or demoted/)).toBeVisible();

  expect(getButton('Confirm')).toBeDisabled();
});

test('changes a role', async () => {
  await renderUsers();
  await pressButton(/^viewer/);

  await selectRadio(/^Operator/);
  await pressButton('Confirm');

  expect(screen.getByRole('radio', { name: /^Operator/ })).toBeChecked();
});

test('returns to the list without a deleted user', async () => {
  await renderUsers();
  await pressButton(/^viewer/);

  await pressButton('Delete user');
  await pressButton('Confirm');

  expect(screen.getAllByRole('button', { name: /Viewer|Operator|Administrator/ })).toHaveLength(2);
});

test('sends a new password exactly as typed', async () => {
  const { http } = await renderUsers();
  await pressButton(/^viewer/);

  await fillField('New password', ' Pass wörd ');
  await fillField('Repeat the password', ' Pass wörd ');
  await pressButton('Reset password');
  await pressButton('Confirm');

  expect(http.getRequests('PUT /users/viewer')[0].options.body).toBe('{"password":" Pass wörd "}');
});

test('unlocks a locked user', async () => {
  const { controller } = await renderUsers();
  await Promise.all(
    Array.from({ length: 5 }, () =>
      sendRequest(controller, 'POST', '/login', {
        body: { user: 'viewer', password: 'incorrect' },
      }),
    ),
  );
  await pressButton(/^viewer/);

  await pressButton('Unlock');
  await pressButton('Confirm');

  expect(await sendAsAdmin(controller, 'GET /users')).toContainEqual(
    expect.objectContaining({ name: 'viewer', locked: false }),
  );
});

test('warns admins who change their own account that they will be signed out', async () => {
  await renderUsers();
  await pressButton(/^admin/);

  await fillField('New password', 'secret1');
  await fillField('Repeat the password', 'secret1');
  await pressButton('Reset password');

  expect(screen.getByText(/^This is your own account\. You will be signed out/)).toBeVisible();
});

describe('when another user has just added the same name', () => {
  async function addDuplicateUser() {
    const { controller } = await renderUsers();
    await enterOperator('Maria');
    await sendAsAdmin(controller, 'POST /users', {
      name: 'MARIA',
      role: 'viewer',
      password: 'secret1',
    });
    await saveAndConfirm();
  }

  test('shows the controller’s refusal', async () => {
    await addDuplicateUser();

    expect(screen.getByRole('alert')).toHaveTextContent(/exists/);
  });

  test('preserves the input', async () => {
    await addDuplicateUser();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maria');
  });
});

test('refuses two passwords that differ', async () => {
  await prepareWriteKind({
    steps: [
      'SETTINGS',
      /^Users/,
      /^viewer/,
      ['New password', 'secret1'],
      ['Repeat the password', 'secret2'],
    ],
  });

  await pressButton('Reset password');

  expect(screen.getByText('The two passwords differ.')).toBeVisible();
});
