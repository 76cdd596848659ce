import { parseNumber, parseQuantity } from './numberInput';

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
])('parses "%s" as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ isValid: true, value });
});

test.each([
  ['  ', 'Enter a number.'],
  ['3 0', 'Remove the space inside the number.'],
  ['1,000.5', 'Use only one decimal point or comma.'],
  ['Infinity', 'Use only digits and a decimal point or comma.'],
  ['.', 'Use only digits and a decimal point or comma.'],
  ['1.200', '1.200 could mean 1.2 or 1200. Type it with fewer decimals or without the separator.'],
  ['123456789012345678901', 'Use at most 20 characters.'],
])('refuses "%s"', (text, message) => {
  expect(parseNumber(text)).toEqual({ isValid: false, message });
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
