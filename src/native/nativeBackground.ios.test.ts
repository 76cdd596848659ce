import { NativeModules } from 'react-native';

NativeModules.RNBackgroundActions = { addListener: jest.fn(), removeListeners: jest.fn() };

// The library reads its native module on load, so the adapter must load after the fake.
const { nativeBackground } =
  jest.requireActual<typeof import('./nativeBackground')>('./nativeBackground');

test('provides no background service', () => {
  expect(nativeBackground).toBeNull();
});
