import * as v from 'valibot';

/** Returns a list schema that drops each entry that is unreadable or has an unknown key. */
export function createPerParameterSchema<Entry>(
  entrySchema: v.GenericSchema<unknown, Entry>,
): v.GenericSchema<unknown, Entry[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(entrySchema), null)),
    v.transform((entries) => entries.filter((entry) => entry !== null)),
  );
}
