import { object, string } from 'yup';

import type { PageQuery } from '../paging';
import { integerSchema } from './integerSchema';
import { validateFields } from './validateFields';

// `datetime` alone accepts an empty string and out-of-range fields, such as month 13.
const timestampSchema = string()
  .datetime()
  .test(
    'parsable',
    '${path} must be a valid timestamp, got "${value}"',
    (text) => text === undefined || !Number.isNaN(Date.parse(text)),
  );

const pageQuerySchema = object({
  from: timestampSchema,
  to: timestampSchema,
  beforeId: integerSchema,
});

export async function parsePageQuery(queryFields: Record<string, string>): Promise<PageQuery> {
  const { from, to, beforeId } = await validateFields('query', queryFields, pageQuerySchema);
  return {
    fromMs: from === undefined ? undefined : Date.parse(from),
    toMs: to === undefined ? undefined : Date.parse(to),
    beforeId: beforeId === undefined ? undefined : Number(beforeId),
  };
}
