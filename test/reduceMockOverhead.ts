// Replaces the slowest parts of React Native's Jest preset. The benchmarks do not load this file.

// A host component is only a name. The preset wraps each in a class with mock functions.
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest
  .requireMock('react-native/Libraries/NativeComponent/NativeComponentRegistry')
  .get.mockImplementation((name: string) => name);

// React reads this clock, and the app that of the fake timers. React captures a stack for 10,000
// elements per second of it, so with a constant it does that once per test file.
performance.now = () => 0;
