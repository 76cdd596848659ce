// The app drops or degrades an invalid entry of these two lists, so each entry is checked separately.
import * as v from 'valibot';

import { alarmLimitSchema } from '../../src/api/alarmLimitsApi';
import type { ApiClient } from '../../src/api/ApiClient';
import { parameterSchema } from '../../src/api/parametersApi';
import { PARAMETER_KEYS, type ParameterKey } from '../../src/domain/parameters/parameter';

type Entry = Record<string, unknown>;

export async function fetchParameterKeys(client: ApiClient): Promise<ParameterKey[]> {
  return listKnownKeys(await fetchEntries(client, '/parameters'));
}

export async function checkParameters(client: ApiClient): Promise<void> {
  const entries = await fetchEntries(client, '/parameters');
  const keys = listKnownKeys(entries);
  if (keys.length === 0) {
    throw new Error(`an entry's key must be one of ${PARAMETER_KEYS.join(', ')}`);
  }
  assertValidEntries(keys, (key) => {
    const result = v.safeParse(
      parameterSchema,
      entries.find((entry) => entry.key === key),
    );
    return result.success ? (result.output.unreadableFields ?? []) : listFields(result.issues);
  });
}

export async function checkAlarmLimits(
  client: ApiClient,
  keys: readonly ParameterKey[],
): Promise<void> {
  const entries = await fetchEntries(client, '/alarm-limits');
  assertValidEntries(keys, (key) => {
    const entry = entries.find(({ parameterKey }) => parameterKey === key);
    if (!entry) {
      throw new Error(`no entry for ${key}`);
    }
    return listFields(v.safeParse(alarmLimitSchema, entry).issues ?? []);
  });
}

function fetchEntries(client: ApiClient, path: string): Promise<Entry[]> {
  return client.sendRequest({ method: 'GET', path, responseSchema: v.array(v.looseObject({})) });
}

function listKnownKeys(entries: Entry[]): ParameterKey[] {
  return PARAMETER_KEYS.filter((key) => entries.some((entry) => entry.key === key));
}

function listFields(issues: v.GenericIssue[]): string[] {
  return issues.map((issue) => v.getDotPath(issue) ?? '');
}

function assertValidEntries(
  keys: readonly ParameterKey[],
  listInvalidFields: (key: ParameterKey) => readonly string[],
): void {
  const paths = keys.flatMap((key) => listInvalidFields(key).map((field) => `"${key}.${field}"`));
  if (paths.length > 0) {
    throw new Error(`invalid at ${paths.join(', ')}`);
  }
}
