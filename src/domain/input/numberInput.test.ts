import { parseQuantity } from './numberInput';

const UNLIMITED_RANGE = { min: -Infinity, max: Infinity, decimalCount: 3, unit: '' };
const TEMPERATURE_RANGE = { min: 10, max: 60, decimalCount: 1, unit: '°C' };

test.each([
  ['30', 30],
  [' 30.5 ', 30.5],
  ['30,5', 30.5],
  [',5', 0.5],
  ['7.', 7],
  ['0,125', 0.125],
  ['1 200', 1200],
  ['+3', 3],
  ['−3', -3],
  ['３７', 37],
  ['３６．５', 36.5],
  ['٣٧', 37],
  ['36٫5', 36.5],
  ['۳۹', 39],
  ['३०', 30],
  ['1.1250', 1.125],
])('parses "%s" as %d', (text, value) => {
  expect(parseQuantity(text, UNLIMITED_RANGE)).toEqual({ isValid: true, value });
});

test.each([
  ['  ', 'Enter a number.'],
  ['3 0', 'Remove the space inside the number.'],
  ['1,000.5', 'Use only one decimal point or comma.'],
  ['Infinity', 'Use only digits and a decimal point or comma.'],
  ['.', 'Use only digits and a decimal point or comma.'],
  ['1.200', '1.200 could mean 1.2 or 1200. Type 1.2 or 1200.'],
  ['1,125', '1,125 could mean 1.125 or 1125. Type 1,1250 or 1125.'],
  ['3²', 'Use only digits and a decimal point or comma.'],
  ['1'.repeat(31), 'Use at most 30 characters.'],
])('refuses "%s"', (text, message) => {
  expect(parseQuantity(text, UNLIMITED_RANGE)).toEqual({ isValid: false, message });
});

test.each(['10', '60,0', '37.10'])('accepts %s as a temperature', (text) => {
  expect(parseQuantity(text, TEMPERATURE_RANGE).isValid).toBe(true);
});

test.each(['9.9', '60.1'])('refuses %s as out of range', (text) => {
  expect(parseQuantity(text, TEMPERATURE_RANGE)).toEqual({
    isValid: false,
    message: 'Enter a value from 10.0 to 60.0\u00A0°C.',
  });
});

test('refuses more decimals than are displayed', () => {
  expect(parseQuantity('37.25', TEMPERATURE_RANGE)).toEqual({
    isValid: false,
    message: 'Use at most 1 decimal place.',
  });
});

test.each(['37 °C', '37°c', '37 C', '37℃'])('reads "%s" as a temperature of 37', (text) => {
  expect(parseQuantity(text, TEMPERATURE_RANGE)).toEqual({ isValid: true, value: 37 });
});

test('refuses another unit', () => {
  expect(parseQuantity('50 °F', TEMPERATURE_RANGE).isValid).toBe(false);
});

test('reads 1.125 as a decimal where 1125 is out of range', () => {
  expect(parseQuantity('1.125', { ...UNLIMITED_RANGE, max: 2 })).toEqual({
    isValid: true,
    value: 1.125,
  });
});
