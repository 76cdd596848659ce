import { Platform } from 'react-native';

import { StandInController } from '../dev/controller/StandInController';
import { standardTimers } from '../src/services/standardTimers';
import { FakeBackground } from './fakes/FakeBackground';
import { FakeDevice } from './fakes/FakeDevice';
import { FakeDiscovery } from './fakes/FakeDiscovery';
import { FakeFileExport } from './fakes/FakeFileExport';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakeRinger } from './fakes/FakeRinger';
import { FakeStorage } from './fakes/FakeStorage';

export const CONTROLLER_RECORD = { name: 'Reactor-2', hosts: ['10.0.0.42'], port: 8080 };
export const CONTROLLER_ADDRESS = {
  scheme: 'http',
  host: '10.0.0.42',
  port: 8080,
  addressSource: 'discovered',
} as const;
export const CONTROLLER_ORIGIN = 'http://10.0.0.42:8080';

/** A fresh phone on a fake network where `controller` advertises itself. */
export function createTestEnvironment(controller = new StandInController()) {
  const discovery = new FakeDiscovery();
  discovery.records = [CONTROLLER_RECORD];
  const http = new FakeNetwork();
  http.serversByOrigin.set(CONTROLLER_ORIGIN, controller);
  return {
    controller,
    background: Platform.OS === 'android' ? new FakeBackground() : null,
    device: new FakeDevice(),
    discovery,
    fileExport: new FakeFileExport(http),
    http,
    notifications: new FakeNotifications(),
    ringer: new FakeRinger(),
    storage: new FakeStorage(),
    timers: standardTimers,
  };
}

/** With a controller whose login response has no `monitorToken`. */
export function createEnvironmentWithoutMonitorToken(controller = new StandInController()) {
  const environment = createTestEnvironment(controller);
  environment.http.editResponseBodies('POST /login', (grant) => ({
    ...grant,
    monitorToken: undefined,
  }));
  return environment;
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;
