import { formatNumber } from './quantity';

test('shows no minus sign on a value that rounds to zero', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});

test('preserves the minus sign of a negative value', () => {
  expect(formatNumber(-0.4, 1)).toBe('-0.4');
});
