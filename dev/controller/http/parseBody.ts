import type { HonoRequest } from 'hono';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { RefusalError } from './RefusalError';

/** Refuses unknown fields and coerces nothing, so that a defect in the app's request shows. */
export async function parseBody<BodySchema extends AnyObjectSchema>(
  request: HonoRequest,
  schema: BodySchema,
): Promise<InferType<BodySchema>> {
  try {
    const body = await request.json<unknown>();
    return await schema.label('body').noUnknown().validate(body, { strict: true });
  } catch (error) {
    if (error instanceof SyntaxError) {
      throw new RefusalError('INVALID_REQUEST', 'body must be valid JSON');
    }
    if (error instanceof ValidationError) {
      throw new RefusalError('INVALID_REQUEST', error.message);
    }
    throw error;
  }
}
