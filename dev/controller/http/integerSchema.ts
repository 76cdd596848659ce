import { string } from 'yup';

/** A query parameter that holds a non-negative integer. */
export const integerSchema = string().matches(
  /^\d+$/,
  '${path} must be a non-negative integer, got "${value}"',
);
