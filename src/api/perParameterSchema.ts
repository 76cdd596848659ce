import * as v from 'valibot';

import { isParameterKey } from '../domain/parameters/parameter';

/** Returns a list schema that drops the entries of parameters that only newer firmware has. */
export function createPerParameterSchema<Entry>(
  keyField: string,
  entrySchema: v.GenericSchema<Entry>,
): v.GenericSchema<unknown, Entry[]> {
  return v.pipe(
    v.array(v.looseObject({ [keyField]: v.string() })),
    v.transform((entries): unknown => entries.filter((entry) => isParameterKey(entry[keyField]))),
    v.array(entrySchema),
  );
}
