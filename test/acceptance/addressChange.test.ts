import { screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { advanceTime } from '../advanceTime';
import {
  CONTROLLER_ORIGIN,
  CONTROLLER_RECORD,
  createTestEnvironment,
  type TestEnvironment,
} from '../createTestEnvironment';
import { renderApp, renderSignedInApp } from '../renderApp';
import { getButton, pressButton, signIn } from '../userActions';

const NEW_ORIGIN = 'http://10.0.0.77:8080';

function moveController({ controller, discovery, http }: TestEnvironment) {
  http.serversByOrigin.delete(CONTROLLER_ORIGIN);
  http.serversByOrigin.set(NEW_ORIGIN, controller);
  discovery.records = [{ ...CONTROLLER_RECORD, hosts: ['10.0.0.77'] }];
}

async function followMovedController() {
  const environment = await renderSignedInApp();
  moveController(environment);
  await advanceTime({ seconds: 4 });
  await pressButton('Sign in at 10.0.0.77:8080');
  return environment;
}

test('opens Sign-in at the new address from the connection banner', async () => {
  await followMovedController();

  expect(screen.getByText('10.0.0.77:8080')).toBeVisible();
});

test('sends no token to the new address', async () => {
  const { http } = await followMovedController();

  const requests = http.requests.filter(({ url }) => url.origin === NEW_ORIGIN);
  expect(new Set(requests.map(({ options }) => options.headers.Authorization))).toEqual(
    new Set([undefined]),
  );
});

test('finds a controller that gets its new address long after the connection was lost', async () => {
  const environment = await renderSignedInApp();
  environment.http.serversByOrigin.clear();
  await advanceTime({ seconds: 4 });

  moveController(environment);
  await advanceTime({ seconds: 20 });

  expect(getButton('Sign in at 10.0.0.77:8080')).toBeVisible();
});

test('does not offer the address of another controller', async () => {
  const environment = await renderSignedInApp();

  moveController({ ...environment, controller: new StandInController({ id: 'other' }) });
  await advanceTime({ seconds: 4 });

  expect(screen.queryByText(/^Sign in at/)).toBeNull();
});

test('signs in at the new address of a controller that moved while Sign-in was open', async () => {
  const environment = await renderApp();
  await pressButton(/^Reactor-2/);
  moveController(environment);
  await advanceTime({ seconds: 12 });

  await pressButton('Sign in at 10.0.0.77:8080');
  await signIn('viewer', 'viewer123');

  expect(screen.getByText('Live')).toBeVisible();
});

test('lists a controller whose first advertised address is unreachable', async () => {
  const environment = createTestEnvironment();
  environment.discovery.records = [{ ...CONTROLLER_RECORD, hosts: ['192.168.7.2', '10.0.0.42'] }];
  await renderApp(environment);

  await advanceTime({ seconds: 1 });

  expect(getButton(/^Reactor-2/)).toHaveTextContent(/10\.0\.0\.42:8080/);
});
