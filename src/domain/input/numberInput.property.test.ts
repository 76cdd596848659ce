import * as fc from 'fast-check';

import { formatExactNumber, formatNumber } from '../quantity';
import { parseEditedQuantity, parseQuantity } from './numberInput';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const UNLIMITED_RANGE = { min: -Infinity, max: Infinity, decimalCount: 3, unit: '' };
const RANGE = { min: -50, max: 1200, decimalCount: 2, unit: '' };

const separatorArbitrary = fc.constantFrom('.', ',');
const valueInRangeArbitrary = fc
  .integer({ min: -5000, max: 120_000 })
  .map((hundredths) => hundredths / 100);
const numberLikeTextArbitrary = fc.string({
  unit: fc.constantFrom(...'0001123456789.,-−+ '),
  maxLength: 7,
});

test('parses any text without throwing', () => {
  const textArbitrary = fc.oneof(numberLikeTextArbitrary, fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(() => parseQuantity(text, RANGE)).not.toThrow();
    }),
  );
});

test('reads back every displayed value, with a point or a comma', () => {
  fc.assert(
    fc.property(valueInRangeArbitrary, separatorArbitrary, (value, separator) => {
      const text = formatNumber(value, RANGE.decimalCount).replace('.', separator);

      expect(parseQuantity(text, RANGE)).toEqual({ isValid: true, value });
    }),
  );
});

test('accepts only values in the range', () => {
  fc.assert(
    fc.property(numberLikeTextArbitrary, (text) => {
      const result = parseQuantity(text, RANGE);

      fc.pre(result.isValid);
      expect(result.value).toBeGreaterThanOrEqual(RANGE.min);
      expect(result.value).toBeLessThanOrEqual(RANGE.max);
    }),
  );
});

test('accepts only values that are displayed exactly', () => {
  fc.assert(
    fc.property(numberLikeTextArbitrary, (text) => {
      const result = parseQuantity(text, RANGE);

      fc.pre(result.isValid);
      expect(Number(formatNumber(result.value, RANGE.decimalCount))).toBeCloseTo(result.value, 10);
    }),
  );
});

test('refuses every integer that is grouped with points or commas', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 2_000_000 }),
      separatorArbitrary,
      (value, separator) => {
        const text = value.toLocaleString('en-US').replaceAll(',', separator);

        expect(parseQuantity(text, UNLIMITED_RANGE).isValid).toBe(false);
      },
    ),
  );
});

test('reads every integer that is grouped with spaces', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(' ', '\u00A0', '\u202F'), (value, space) => {
      const text = value.toLocaleString('en-US').replaceAll(',', space);

      expect(parseQuantity(text, UNLIMITED_RANGE)).toEqual({ isValid: true, value });
    }),
  );
});

test('refuses every number that contains a letter', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,3}[bexoEOl]\d{0,3}$/), (text) => {
      expect(parseQuantity(text, UNLIMITED_RANGE).isValid).toBe(false);
    }),
  );
});

test('preserves every saved value whose text was not edited', () => {
  fc.assert(
    fc.property(fc.float({ noNaN: true, noDefaultInfinity: true }), (value) => {
      const text = formatExactNumber(value, RANGE.decimalCount);

      expect(parseEditedQuantity(text, value, RANGE)).toEqual({ isValid: true, value });
    }),
  );
});
