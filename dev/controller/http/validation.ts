import type { HonoRequest } from 'hono';
import * as v from 'valibot';

import { RefusalError, throwNotFound } from './RefusalError';

/** `JSON.parse` returns `Infinity` for a number such as 1e999. */
export const numberSchema = v.pipe(v.number(), v.finite());

/** A query parameter that holds a non-negative integer. */
export const integerTextSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

/** Outputs the time as `formatTimestamp` writes it. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);

/** A query parameter that holds a comma-separated list of `options`. */
export function createListSchema<Option extends string>(
  options: readonly Option[],
): v.GenericSchema<string, Option[]> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.split(',')),
    v.array(v.picklist(options)),
  );
}

export function createRangeSchema(min: number, max = Infinity): v.GenericSchema<number> {
  return v.pipe(numberSchema, v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max = Infinity): v.GenericSchema<number> {
  return v.pipe(createRangeSchema(min, max), v.integer());
}

/** `subject` starts the messages, as in "A note". */
export function createTextSchema(subject: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.regex(/\S/, `${subject} cannot be blank.`),
    v.maxCodePoints(maxLength, `${subject} can have at most ${maxLength} characters.`),
  );
}

/** Throws `INVALID_REQUEST` with the first issue. */
export function parseInput<Output>(
  input: unknown,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  const result = v.safeParse(schema, input);
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const path = v.getDotPath(issue);
  // These types have a message for users. Valibot's own messages do not name the field.
  const needsPath = path !== null && !['check', 'regex', 'max_code_points'].includes(issue.type);
  const message = needsPath ? `${path}: ${issue.message}` : issue.message;
  throw new RefusalError('INVALID_REQUEST', message);
}

/** An empty body counts as an object without fields. */
export async function parseBody<Output>(
  request: HonoRequest,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output> {
  const body = parseJson((await request.text()) || '{}');
  // Valibot's object schemas accept an array.
  if (Array.isArray(body)) {
    throw new RefusalError('INVALID_REQUEST', 'body must be a JSON object, got an array');
  }
  return parseInput(body, schema);
}

/** Returns the path's `:key` segment, or throws `NOT_FOUND` if it is not one of `keys`. */
export function parsePathKey<Key extends string>(
  request: HonoRequest<'/:key'>,
  keys: readonly Key[],
): Key {
  const key = keys.find((candidate) => candidate === request.param('key'));
  return key ?? throwNotFound(`route ${request.path}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusalError('INVALID_REQUEST', 'body must be valid JSON');
  }
}
