import { number } from 'yup';

import { formatExactNumber, formatRange, type QuantityRange, roundNumber } from '../quantity';
import { acceptInput, type ParseResult, rejectInput, validateInput } from './parseResult';

const MAX_TEXT_LENGTH = 20;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,000` and `1.000` are one in some locales and a thousand in others. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;

/** Reads a decimal number that was typed with a point or a comma. */
export function parseNumber(input: string): ParseResult<number> {
  const trimmedText = input.trim().replace('−', '-');
  if (trimmedText === '') {
    return rejectInput('Enter a number.');
  }
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return rejectInput(`Use at most ${MAX_TEXT_LENGTH} characters.`);
  }
  const text = SPACE_GROUPED_PATTERN.test(trimmedText)
    ? trimmedText.replace(/\s/g, '')
    : trimmedText;
  if (!DECIMAL_PATTERN.test(text)) {
    return rejectInput(describeMalformedNumber(text));
  }
  const value = Number(text.replace(',', '.'));
  if (AMBIGUOUS_PATTERN.test(text)) {
    return rejectInput(
      `${text} could mean ${value} or ${text.replace(/[.,]/, '')}. Type it with fewer decimals or without the separator.`,
    );
  }
  return acceptInput(value);
}

/** Refuses extra decimals instead of rounding them, so that the value sent is the value typed. */
export function parseQuantity(input: string, range: QuantityRange): ParseResult<number> {
  const result = parseNumber(input);
  if (!result.isValid) {
    return result;
  }
  const rangeMessage = `Enter a value from ${formatRange(range)}.`;
  const schema = number()
    .required()
    .min(range.min, rangeMessage)
    .max(range.max, rangeMessage)
    .test(
      'decimalCount',
      describeDecimalLimit(range.decimalCount),
      (value) => roundNumber(value, range.decimalCount) === value,
    );
  return validateInput(schema, result.value);
}

/** For a prefilled field: unchanged text keeps `savedValue`, even if it could not be typed. */
export function parseEditedQuantity(
  input: string,
  savedValue: number,
  range: QuantityRange,
): ParseResult<number> {
  return input === formatExactNumber(savedValue, range.decimalCount)
    ? acceptInput(savedValue)
    : parseQuantity(input, range);
}

function describeMalformedNumber(text: string): string {
  if (/[.,].*[.,]/.test(text)) {
    return 'Use only one decimal point or comma.';
  }
  if (/[\d.,]\s+[\d.,]/.test(text)) {
    return 'Remove the space inside the number.';
  }
  return 'Use only digits and a decimal point or comma.';
}

function describeDecimalLimit(decimalCount: number): string {
  if (decimalCount === 0) {
    return 'Enter a whole number.';
  }
  return `Use at most ${decimalCount} decimal ${decimalCount === 1 ? 'place' : 'places'}.`;
}
