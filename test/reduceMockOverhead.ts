// Replaces the parts of React Native's Jest preset that make every render slow.

// The index calls `require` on every access to an export, which only Jest makes slow.
jest.mock('react-native', () => {
  const exports = jest.requireActual('react-native');
  // The preset's `useColorScheme` records every call.
  return new Proxy({ useColorScheme: () => 'light' } as typeof exports, {
    get: (cache, name) => (cache[name] ??= exports[name]),
  });
});

// A host component is only a name. The preset wraps each in a class with mock functions.
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest
  .requireMock('react-native/Libraries/NativeComponent/NativeComponentRegistry')
  .get.mockImplementation((name: string) => name);

// Only React keeps this clock; the app gets that of the fake timers. React captures a stack for
// 10,000 elements per second of it, so with a constant it does that once per test file.
performance.now = () => 0;
