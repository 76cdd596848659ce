import { act, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createApp } from '../src/createApp';
import type { Role } from '../src/domain/users/role';
import type { AppState } from '../src/services/DeviceService';
import { flushPromises } from './advanceTime';
import { createSignedInStores } from './createSignedInStores';
import { createTestEnvironment } from './createTestEnvironment';
import type { FakeDevice } from './fakes/FakeDevice';

// React Native's mocks would retain every component that was ever rendered.
afterEach(() => jest.clearAllMocks());

export async function renderApp(environment = createTestEnvironment()) {
  const Root = createApp(environment);
  render(<Root />);
  await flushPromises();
  return environment;
}

/** Starts on MAIN after the first poll. */
export async function renderSignedInApp({
  role = 'operator' as Role,
  environment = createTestEnvironment(),
} = {}) {
  const stores = await createSignedInStores(environment, role);
  render(<App storesPromise={Promise.resolve(stores)} />);
  await flushPromises();
  return environment;
}

/** Signs in without rendering, which is much faster for a test that runs many polls. */
export async function startHeadlessSession(environment = createTestEnvironment()) {
  await createSignedInStores(environment, 'operator');
  return environment;
}

/** Discards the app's memory and timers, as when its process is killed. */
export function closeApp() {
  screen.unmount();
  // Clearing the timers also resets Jest's clock.
  const currentTimeMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(currentTimeMs);
}

export async function changeAppState(device: FakeDevice, appState: AppState) {
  act(() => device.setAppState(appState));
  await flushPromises();
}
