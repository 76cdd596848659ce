import { string } from 'yup';

// `datetime` alone accepts an empty string and out-of-range fields, such as month 13.
export const timestampSchema = string()
  .datetime()
  .test(
    'parsable',
    '${path} must be a valid timestamp, got "${value}"',
    (text) => text === undefined || !Number.isNaN(Date.parse(text)),
  );
