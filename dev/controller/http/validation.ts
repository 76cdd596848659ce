import type { HonoRequest } from 'hono';
import * as v from 'valibot';

import { RefusalError } from './RefusalError';

/** A query parameter that holds a non-negative integer. */
export const integerTextSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

/** Outputs epoch milliseconds. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  v.finite(),
);

export const pageQuerySchema = v.strictObject({
  from: v.optional(timestampSchema),
  to: v.optional(timestampSchema),
  beforeId: v.optional(integerTextSchema),
});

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
  return v.pipe(v.number(), v.finite(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max = Infinity): v.GenericSchema<number> {
  return v.pipe(createRangeSchema(min, max), v.integer());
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
  // A check or a pattern has a message for users. Valibot's own messages do not name the field.
  const needsPath = path !== null && issue.type !== 'check' && issue.type !== 'regex';
  throw new RefusalError(
    'INVALID_REQUEST',
    needsPath ? `${path}: ${issue.message}` : issue.message,
  );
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
  if (key === undefined) {
    throw new RefusalError('NOT_FOUND', `This controller has no route ${request.path}.`);
  }
  return key;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusalError('INVALID_REQUEST', 'body must be valid JSON');
  }
}
