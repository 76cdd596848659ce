import { getTileLayout } from './tileLayout';

test.each([
  [320, 568, 1, 2, 'smallValue'],
  [390, 844, 1, 2, 'value'],
  [390, 844, 1.2, 2, 'smallValue'],
  [390, 844, 2, 1, 'value'],
  [844, 390, 1, 4, 'value'],
  [820, 1180, 1, 3, 'largeValue'],
  [820, 1180, 2, 2, 'value'],
  [1180, 820, 1, 4, 'largeValue'],
  [1920, 1200, 1, 5, 'largeValue'],
])(
  'lays out %i × %i points at font scale %d in %i columns with the %s variant',
  (width, height, fontScale, columnCount, valueVariant) => {
    expect(getTileLayout({ width, height, fontScale })).toEqual({ columnCount, valueVariant });
  },
);
