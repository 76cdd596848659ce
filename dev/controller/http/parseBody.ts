import type { HonoRequest } from 'hono';
import type { AnyObjectSchema, InferType } from 'yup';

import { RefusalError } from './RefusalError';
import { validateFields } from './validateFields';

export async function parseBody<BodySchema extends AnyObjectSchema>(
  request: HonoRequest,
  schema: BodySchema,
): Promise<InferType<BodySchema>> {
  return validateFields('body', await readJsonBody(request), schema);
}

/** Like `parseBody`, for a body that must have exactly one of the fields of `schema`. */
export async function parseSingleFieldBody<BodySchema extends AnyObjectSchema>(
  request: HonoRequest,
  schema: BodySchema,
): Promise<InferType<BodySchema>> {
  const body = await parseBody(request, schema);
  if (Object.keys(body).length !== 1) {
    const fieldNames = Object.keys(schema.fields).join(', ');
    throw new RefusalError('INVALID_REQUEST', `body must have exactly one of ${fieldNames}`);
  }
  return body;
}

/** An empty body counts as an object without fields. */
export async function readJsonBody(request: HonoRequest): Promise<unknown> {
  try {
    return JSON.parse((await request.text()) || '{}');
  } catch (error) {
    if (error instanceof SyntaxError) {
      throw new RefusalError('INVALID_REQUEST', 'body must be valid JSON');
    }
    throw error;
  }
}
