import { getTileLayout } from './tileLayout';

test.each([
  [359, 640, 'smallValue'],
  [360, 640, 'value'],
  [844, 390, 'value'],
  [719, 1100, 'value'],
  [720, 1100, 'largeValue'],
])('gives %i × %i points the %s variant', (width, height, expectedVariant) => {
  expect(getTileLayout({ width, height, fontScale: 1 }).valueVariant).toBe(expectedVariant);
});

test.each([1.15, 1.3, 2])('preserves the variant at font scale %d', (fontScale) => {
  expect(getTileLayout({ width: 390, height: 844, fontScale }).valueVariant).toBe('value');
});

test.each([
  [320, 568, 1, 2],
  [320, 568, 1.15, 1],
  [390, 844, 1.15, 2],
  [390, 844, 1.2, 1],
  [844, 390, 1, 4],
  [820, 1180, 1, 4],
  [820, 1180, 2, 2],
  [1180, 820, 1, 5],
  [1920, 1200, 1, 5],
])(
  'gives %i × %i points at font scale %d a columnCount of %i',
  (width, height, fontScale, expectedCount) => {
    expect(getTileLayout({ width, height, fontScale }).columnCount).toBe(expectedCount);
  },
);
