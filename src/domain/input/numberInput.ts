import { number } from 'yup';

import { formatExactNumber, formatRange, type QuantityRange, roundNumber } from '../quantity';
import { normalizeDigits } from './normalizeDigits';
import { acceptInput, type ParseResult, rejectInput, validateInput } from './parseResult';

const MAX_TEXT_LENGTH = 30;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,000` and `1.000` are one in some locales and a thousand in others. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;
const UNIT_PATTERN = /[^\d\s.,+-]\D*$/;

/** Reads a decimal number that was typed with a point or a comma, and possibly with its unit. */
function parseNumber(input: string, range: QuantityRange): ParseResult<number> {
  const { min, max, unit } = range;
  if (input.trim().length > MAX_TEXT_LENGTH) {
    return rejectInput(`Use at most ${MAX_TEXT_LENGTH} characters.`);
  }
  const trimmedText = normalizeDigits(input)
    .replace(UNIT_PATTERN, (typedUnit) =>
      normalizeUnit(typedUnit) === normalizeUnit(unit) ? '' : typedUnit,
    )
    .trim();
  if (trimmedText === '') {
    return rejectInput('Enter a number.');
  }
  const text = SPACE_GROUPED_PATTERN.test(trimmedText)
    ? trimmedText.replace(/\s/g, '')
    : trimmedText;
  if (!DECIMAL_PATTERN.test(text)) {
    return rejectInput(describeMalformedNumber(text));
  }
  const value = Number(text.replace(',', '.'));
  const groupedValue = Number(text.replace(/[.,]/, ''));
  if (AMBIGUOUS_PATTERN.test(text) && groupedValue >= min && groupedValue <= max) {
    const decimalText = text.endsWith('0') ? String(value) : `${text}0`;
    const advice = validateQuantity(value, range).isValid
      ? `Type ${decimalText} or ${groupedValue}.`
      : `For ${groupedValue}, remove the separator.`;
    return rejectInput(`${text} could mean ${value} or ${groupedValue}. ${advice}`);
  }
  return acceptInput(value);
}

/** Refuses extra decimals instead of rounding them, so that the value sent is the value typed. */
export function parseQuantity(input: string, range: QuantityRange): ParseResult<number> {
  const result = parseNumber(input, range);
  return result.isValid ? validateQuantity(result.value, range) : result;
}

export function validateQuantity(quantity: number, range: QuantityRange): ParseResult<number> {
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
  return validateInput(schema, quantity);
}

/** For a prefilled field: unchanged text keeps `savedValue`, even if it could not be typed. */
export function parseEditedQuantity(
  input: string,
  savedValue: number,
  range: QuantityRange,
): ParseResult<number> {
  const savedTexts = [
    formatExactNumber(savedValue, 0),
    formatExactNumber(savedValue, range.decimalCount),
  ];
  return savedTexts.includes(input) ? acceptInput(savedValue) : parseQuantity(input, range);
}

function normalizeUnit(unit: string): string {
  return unit.normalize('NFKC').replace(/[\s°]/g, '').toLowerCase();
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
