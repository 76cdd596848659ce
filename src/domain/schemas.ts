import * as v from 'valibot';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

/** Requires a time zone, because `Date.parse` would otherwise assume the phone's. */
export const timestampSchema = v.custom<string>(
  (text) =>
    typeof text === 'string' && TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
);

/** `JSON.parse` reads 1e999 as Infinity. */
export const finiteNumberSchema = v.custom<number>(Number.isFinite);

export const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());

/** For responses such as 202 and 204, whose body the app does not read. */
export const ignoredBodySchema = v.unknown();
