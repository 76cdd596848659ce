import { getTrendLayout } from './trendLayout';

test.each([
  ['a phone', { width: 366, height: 596 }, { columnCount: 1, plotHeight: 54 }],
  ['a phone in landscape', { width: 820, height: 202 }, { columnCount: 3, plotHeight: 44 }],
  ['half a tablet in landscape', { width: 578, height: 400 }, { columnCount: 2, plotHeight: 71 }],
])('arranges six subplots on %s', (_name, size, expectedLayout) => {
  expect(getTrendLayout(size, 6)).toEqual(expectedLayout);
});
