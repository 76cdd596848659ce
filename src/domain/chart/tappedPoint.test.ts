import * as fc from 'fast-check';

import { createSeries } from '../trend/trendSeries';
import { calculateSubplotGeometry } from './subplotGeometry';
import { findTappedPoint } from './tappedPoint';
import { getTimeX } from './timeScale';

const BUCKET_COUNT = 800;

test('a tap near the tip of a spike reads that spike', () => {
  const property = fc.property(
    fc.record({
      spikeIndex: fc.nat(BUCKET_COUNT - 1),
      spikeValue: fc.oneof(fc.integer({ min: -200, max: 4 }), fc.integer({ min: 10, max: 200 })),
      gapLength: fc.nat(100),
      width: fc.integer({ min: 200, max: 1100 }),
      height: fc.integer({ min: 44, max: 500 }),
      offsetX: fc.integer({ min: -15, max: 15 }),
      offsetY: fc.integer({ min: -8, max: 8 }),
    }),
    ({ spikeIndex, spikeValue, gapLength, width, height, offsetX, offsetY }) => {
      const samples = Array.from({ length: BUCKET_COUNT }, (_, index) => ({
        timeMs: index,
        value: index === spikeIndex ? spikeValue : 7 + 0.1 * Math.sin(index ** 2),
      }));
      const range = { fromMs: 0, toMs: BUCKET_COUNT };
      const series = {
        ...createSeries(samples.toSpliced(spikeIndex + 1, gapLength)),
        gaps: [{ fromMs: spikeIndex, toMs: spikeIndex + gapLength }],
      };
      const input = {
        series,
        bucketMs: 1,
        range,
        minSpan: 0.2,
        referenceValues: [],
        width,
        height,
        pixelRatio: 3,
      };
      const scale = calculateSubplotGeometry(input);

      const point = findTappedPoint(
        input,
        scale,
        getTimeX(spikeIndex, range, width) + offsetX,
        scale.getY(spikeValue) + offsetY,
      );

      expect(point).toEqual({ timeMs: spikeIndex, value: spikeValue, isComparison: false });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
