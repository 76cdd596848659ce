/** Returns a value that an earlier step of the wizard must have set. */
export function requireStepValue<Value>(value: Value | null, name: string): Value {
  if (value === null) {
    throw new Error(`${name} must be set by an earlier wizard step, got null`);
  }
  return value;
}
