import { type Schema, ValidationError } from 'yup';

/** The outcome of reading user input. `message` is text for the user. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptInput<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}

/** Validates strictly, because yup would otherwise cast `0x10` to 16. */
export function validateInput<Value>(schema: Schema<Value>, input: unknown): ParseResult<Value> {
  try {
    return acceptInput(schema.validateSync(input, { strict: true }));
  } catch (error) {
    if (error instanceof ValidationError) {
      return rejectInput(error.message);
    }
    throw error;
  }
}
