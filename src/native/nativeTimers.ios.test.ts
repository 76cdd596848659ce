import { NativeModules } from 'react-native';

import { standardTimers } from '../services/standardTimers';

NativeModules.RNBackgroundTimer = { addListener: jest.fn(), removeListeners: jest.fn() };

// The library reads its native module on load, so the adapter must load after the fake.
const { nativeTimers } = jest.requireActual<typeof import('./nativeTimers')>('./nativeTimers');

test('provides the standard timers', () => {
  expect(nativeTimers).toBe(standardTimers);
});
