import { type AnyObjectSchema, type InferType, ValidationError } from 'yup';

import { RefusalError } from './RefusalError';

/** Refuses unknown fields and coerces nothing, so that a defect in the app's request shows. */
export async function validateFields<FieldSchema extends AnyObjectSchema>(
  requestPart: 'body' | 'query',
  fields: unknown,
  schema: FieldSchema,
): Promise<InferType<FieldSchema>> {
  try {
    return await schema.label(requestPart).noUnknown().validate(fields, { strict: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new RefusalError('INVALID_REQUEST', error.message);
    }
    throw error;
  }
}
