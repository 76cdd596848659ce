import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** The scans that the fake native module is running. Only Android passes an `implType`. */
const runningScans = new Map<string, { serviceType: string; implType: unknown }>();

NativeModules.RNZeroconf = {
  scan: (scanId: string, type: string, protocol: string, domain: string, implType: unknown) =>
    runningScans.set(scanId, { serviceType: `_${type}._${protocol}.${domain}`, implType }),
  stop: (scanId: string) => runningScans.delete(scanId),
};

// react-native-zeroconf reads its native module on load, so the adapter must load after the fake.
const { nativeDiscovery } =
  jest.requireActual<typeof import('./nativeDiscovery')>('./nativeDiscovery');

const RESOLVED_SERVICE = {
  name: 'Reactor-2',
  fullName: 'reactor-2.local._bioctl._tcp.',
  host: 'reactor-2.local.',
  port: 8080,
  addresses: ['fe80::20', '192.168.1.20'],
  txt: {},
};

function startScan() {
  const listener = { onResolve: jest.fn(), onRemove: jest.fn(), onFailure: jest.fn() };
  const stopScan = nativeDiscovery.startScan(listener);
  const [scanId] = runningScans.keys();
  const emitNativeEvent = (eventName: string, payload: object) =>
    DeviceEventEmitter.emit(eventName, { ...payload, scanId });
  return { listener, stopScan, emitNativeEvent };
}

function getRunningScans() {
  return [...runningScans.values()];
}

afterEach(() => {
  runningScans.clear();
});

test('browses for _bioctl._tcp in the local domain', () => {
  startScan();

  expect(getRunningScans()).toMatchObject([{ serviceType: '_bioctl._tcp.local.' }]);
});

test('reports the name, IP address and port of a resolved service', () => {
  const { listener, emitNativeEvent } = startScan();

  emitNativeEvent('RNZeroconfResolved', RESOLVED_SERVICE);

  expect(listener.onResolve).toHaveBeenCalledWith({
    name: 'Reactor-2',
    hosts: ['192.168.1.20', 'reactor-2.local'],
    port: 8080,
  });
});

test('reports a removed service', () => {
  const { listener, emitNativeEvent } = startScan();

  emitNativeEvent('RNZeroconfRemove', { name: 'Reactor-2' });

  expect(listener.onRemove).toHaveBeenCalledWith('Reactor-2');
});

test('reports permissionDenied for error code -65570', () => {
  const { listener, emitNativeEvent } = startScan();

  emitNativeEvent('RNZeroconfError', { domain: 'DNSSD', code: -65570 });

  expect(listener.onFailure.mock.calls).toEqual([['permissionDenied']]);
});

test('reports scanFailed for any other error of the scan', () => {
  const { listener, emitNativeEvent } = startScan();

  emitNativeEvent('RNZeroconfError', { domain: 'NsdManager', code: 0 });

  expect(listener.onFailure.mock.calls).toEqual([['scanFailed']]);
});

test('reports no failure when one service cannot be resolved', () => {
  const { listener, emitNativeEvent } = startScan();

  emitNativeEvent('RNZeroconfError', {
    domain: 'RNZeroconf',
    code: 'TIMEOUT',
    serviceName: 'Reactor-3',
  });

  expect(listener.onFailure).not.toHaveBeenCalled();
});

test('stops the native scan', () => {
  const { stopScan } = startScan();

  stopScan();

  expect(getRunningScans()).toEqual([]);
});

test('ignores an event that arrives after the scan is stopped', () => {
  const { listener, stopScan, emitNativeEvent } = startScan();
  stopScan();

  emitNativeEvent('RNZeroconfResolved', RESOLVED_SERVICE);

  expect(listener.onResolve).not.toHaveBeenCalled();
});

test('ignores a late event of an earlier scan', () => {
  const earlierScan = startScan();
  earlierScan.stopScan();
  const { listener } = startScan();

  earlierScan.emitNativeEvent('RNZeroconfResolved', RESOLVED_SERVICE);

  expect(listener.onResolve).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterAll(() => {
    jest.restoreAllMocks();
  });

  test('switches to DNSSD when NSD resolves nothing in 5 s', () => {
    startScan();

    jest.advanceTimersByTime(5000);

    expect(getRunningScans()).toMatchObject([{ implType: 'DNSSD' }]);
  });

  test('keeps NSD once it has resolved a service', () => {
    const { emitNativeEvent } = startScan();
    emitNativeEvent('RNZeroconfResolved', RESOLVED_SERVICE);

    jest.advanceTimersByTime(5000);

    expect(getRunningScans()).toMatchObject([{ implType: 'NSD' }]);
  });

  test('does not start DNSSD after the scan is stopped', () => {
    const { stopScan } = startScan();
    stopScan();

    jest.advanceTimersByTime(5000);

    expect(getRunningScans()).toEqual([]);
  });
});
