import type { HonoRequest } from 'hono';
import type { AnyObjectSchema, InferType } from 'yup';

import { RefusalError } from './RefusalError';
import { validateFields } from './validateFields';

export async function parseBody<BodySchema extends AnyObjectSchema>(
  request: HonoRequest,
  schema: BodySchema,
): Promise<InferType<BodySchema>> {
  try {
    return await validateFields('body', await request.json<unknown>(), schema);
  } catch (error) {
    if (error instanceof SyntaxError) {
      throw new RefusalError('INVALID_REQUEST', 'body must be valid JSON');
    }
    throw error;
  }
}
