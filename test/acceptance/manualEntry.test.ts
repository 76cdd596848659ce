import { screen } from '@testing-library/react-native';

import { advanceTime } from '../advanceTime';
import { createResponse } from '../fakes/FakeNetwork';
import { closeApp, renderApp } from '../renderApp';
import { fillField, getButton, pressButton, signIn } from '../userActions';

async function connectToHost(host: string, port = '') {
  await pressButton('Manual entry');
  await fillField('Host', host);
  await fillField('Port', port);
  await pressButton('Connect');
  await advanceTime({ seconds: 1 });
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

test('reports an address that does not respond', async () => {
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

test('mentions the port when nothing responds', async () => {
  await renderApp();

  await connectToHost('10.0.0.42', '8081');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check the host and the port/);
});

test('mentions mobile data on Android when nothing responds', async () => {
  await renderApp();

  await connectToHost('10.0.0.43');

  expect(screen.getByText(/switch mobile data off/)).toBeVisible();
});

test.each([
  ['reactor.example.org', 'http://reactor.example.org:8080'],
  ['https://127.0.0.1:8080', 'http://127.0.0.1:8080'],
])('after HTTPS to %s has failed, suggests %s', async (host, expectedUrl) => {
  await renderApp();

  await connectToHost(host);

  expect(screen.getByRole('alert')).toHaveTextContent(`enter ${expectedUrl} as the host`, {
    exact: false,
  });
});

test('reads an address typed with other digits', async () => {
  await renderApp();

  await connectToHost('１０。０。０。４２', '٨٠٨٠');

  expect(screen.getByRole('radio', { name: 'operator' })).toBeVisible();
});

test('preserves a typed VPN address beside the discovered one', async () => {
  const environment = await renderApp();
  environment.http.serversByOrigin.set('http://100.64.0.7:8080', environment.controller);
  await connectToHost('100.64.0.7');
  await signIn('viewer', 'viewer123');
  closeApp();
  await renderApp(environment);

  environment.discovery.records = [];
  closeApp();
  await renderApp(environment);

  expect(getButton(/100\.64\.0\.7:8080/)).toBeVisible();
  expect(getButton(/10\.0\.0\.42:8080/)).toBeVisible();
});
