import * as v from 'valibot';

import { ignoredBodySchema, nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import { ROLES } from '../domain/users/role';
import type { ControllerUser, NewUser, UserChange } from '../domain/users/user';
import type { ApiClient } from './ApiClient';

const userSchema: v.GenericSchema<ControllerUser> = v.object({
  name: nonEmptyStringSchema,
  role: v.picklist(ROLES),
  locked: v.boolean(),
  createdAt: timestampSchema,
});

const userListSchema = v.array(userSchema);

export function fetchUsers(client: ApiClient): Promise<ControllerUser[]> {
  return client.sendRequest({ method: 'GET', path: '/users', responseSchema: userListSchema });
}

export function postUser(
  client: ApiClient,
  { name, role, password }: NewUser,
): Promise<ControllerUser> {
  return client.sendRequest({
    method: 'POST',
    path: '/users',
    body: { name, role, password },
    responseSchema: userSchema,
  });
}

export async function putUserChange(
  client: ApiClient,
  userName: string,
  change: UserChange,
): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: getUserPath(userName),
    body: change,
    responseSchema: ignoredBodySchema,
  });
}

export async function deleteUser(client: ApiClient, userName: string): Promise<void> {
  await client.sendRequest({
    method: 'DELETE',
    path: getUserPath(userName),
    responseSchema: ignoredBodySchema,
  });
}

function getUserPath(userName: string): string {
  return `/users/${encodeURIComponent(userName)}`;
}
