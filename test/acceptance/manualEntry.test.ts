import { screen } from '@testing-library/react-native';

import { createResponse } from '../fakes/FakeNetwork';
import { closeApp, renderApp } from '../renderApp';
import { fillField, getButton, pressButton, signIn } from '../userActions';

async function connectToHost(host: string, port = '') {
  await pressButton('Manual entry');
  await fillField('Host', host);
  await fillField('Port', port);
  await pressButton('Connect');
}

test('opens Sign-in for a pasted URL', async () => {
  await renderApp();

  await connectToHost(' HTTP://10.0.0.42:8080/info ');

  expect(screen.getByRole('radio', { name: 'operator' })).toBeVisible();
});

test('reports a malformed host', async () => {
  await renderApp();

  await connectToHost('10.0.0');

  expect(screen.getByText(/^This is not a valid address/)).toBeVisible();
});

test('reports a malformed port', async () => {
  await renderApp();

  await connectToHost('10.0.0.42', '80800');

  expect(screen.getByText('The port must be a whole number from 1 to 65535.')).toBeVisible();
});

test('reports an address that does not answer', async () => {
  await renderApp();

  await connectToHost('10.0.0.43');

  expect(screen.getByText('No answer from 10.0.0.43:8080')).toBeVisible();
});

test.each([200, 404])('reports a web page with status %i as not a controller', async (status) => {
  const { http } = await renderApp();
  http.interceptRoute('GET /info', () => createResponse(status, '<html>Printer</html>'));

  await connectToHost('10.0.0.42');

  expect(screen.getByText('This is not a controller')).toBeVisible();
});

test('explains the choice of HTTPS when a public host does not answer', async () => {
  await renderApp();

  await connectToHost('reactor.example.org');

  expect(screen.getByRole('alert')).toHaveTextContent(/use HTTPS.*type http:\/\//);
});

test('keeps a saved HTTPS address when the controller is discovered locally', async () => {
  const environment = await renderApp();
  environment.http.serversByOrigin.set('https://reactor.example.org', environment.controller);
  await connectToHost('reactor.example.org');
  await signIn('viewer', 'viewer123');

  closeApp();
  await renderApp(environment);

  expect(getButton(/Saved/)).toHaveTextContent(/https:\/\/reactor\.example\.org:443/);
});
