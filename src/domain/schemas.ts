import { mixed, number, string } from 'yup';

/** yup checks the pattern only, and would accept month 13. */
export const timestampSchema = string()
  .required()
  .datetime({ allowOffset: true })
  .test({
    name: 'calendarDate',
    skipAbsent: true,
    test: (text) => !Number.isNaN(Date.parse(text)),
  });

/** `JSON.parse` reads 1e999 as Infinity, which yup would accept. */
export const finiteNumberSchema = number()
  .required()
  .test({ name: 'finite', skipAbsent: true, test: Number.isFinite });

/** For responses such as 202 and 204, whose body the app does not read. */
export const ignoredBodySchema = mixed().nullable();
