import type { ParseResult } from './parseResult';

/** Text for the user, by field name. */
export type FieldErrors = Partial<Record<string, string>>;

/** The outcome of reading a form. */
export type FormResult<Value> =
  { isValid: true; value: Value } | { isValid: false; errors: FieldErrors };

export function rejectField(fieldName: string, message: string): FormResult<never> {
  return { isValid: false, errors: { [fieldName]: message } };
}

/** The result is valid only if `errors` is empty. */
export function createFormResult<Value>(value: Value, errors: FieldErrors): FormResult<Value> {
  return Object.keys(errors).length === 0 ? { isValid: true, value } : { isValid: false, errors };
}

/** Returns the values of all `fields`, or the errors of all invalid ones. */
export function combineFields<Value extends object>(fields: {
  [Name in keyof Value]: ParseResult<Value[Name]>;
}): FormResult<Value> {
  const values: Record<string, unknown> = {};
  const errors: Record<string, string> = {};
  for (const [name, result] of Object.entries<ParseResult<unknown>>(fields)) {
    if (result.isValid) {
      values[name] = result.value;
    } else {
      errors[name] = result.message;
    }
  }
  return createFormResult(values as Value, errors);
}
