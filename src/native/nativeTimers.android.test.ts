import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = { addListener: jest.fn(), removeListeners: jest.fn(), setTimeout: jest.fn() };
NativeModules.RNBackgroundTimer = nativeModule;

// The library reads its native module on load, so the adapter must load after the fake.
const { nativeTimers } = jest.requireActual<typeof import('./nativeTimers')>('./nativeTimers');

function fireLastNativeTimer() {
  const [timerId] = nativeModule.setTimeout.mock.lastCall;
  DeviceEventEmitter.emit('backgroundTimer.timeout', timerId);
}

test('passes delayMs to the native timer', () => {
  nativeTimers.startTimer(jest.fn(), 30_000);

  expect(nativeModule.setTimeout).toHaveBeenLastCalledWith(expect.any(Number), 30_000);
});

test('calls back when the native timer fires, without a JavaScript timer', () => {
  const callback = jest.fn();
  nativeTimers.startTimer(callback, 30_000);

  fireLastNativeTimer();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not call back after cancellation', () => {
  const callback = jest.fn();
  const cancelTimer = nativeTimers.startTimer(callback, 30_000);

  cancelTimer();
  fireLastNativeTimer();

  expect(callback).not.toHaveBeenCalled();
});
