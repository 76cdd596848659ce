import { setMaxListeners } from 'node:events';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's index calls `require` on every access to an export, which only Jest makes slow.
jest.mock('react-native', () => {
  const exports = jest.requireActual('react-native');
  // The preset's `useColorScheme` records every call.
  return new Proxy({ useColorScheme: () => 'light' } as typeof exports, {
    get: (cache, name) => (cache[name] ??= exports[name]),
  });
});

// React's development build captures a stack for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 4;

// A session's signal has one listener per reaction and request, and Node warns from the eleventh.
setMaxListeners(100);

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T17:00:00Z') });
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

// React and MobX report misuse on the console, so console output fails the test.
afterEach(() => {
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  jest.clearAllTimers();
  expect(consoleCalls).toEqual([]);
});
