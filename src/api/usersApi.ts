import { array, boolean, object, type Schema, string } from 'yup';

import { ROLES } from '../domain/role';
import { ignoredBodySchema, timestampSchema } from '../domain/schemas';
import type { ControllerUser, NewUser, UserChange } from '../domain/user';
import type { ApiClient } from './ApiClient';

const userSchema: Schema<ControllerUser> = object({
  name: string().required(),
  role: string().required().oneOf(ROLES),
  locked: boolean().required(),
  createdAt: timestampSchema,
}).required();

const userListSchema = array(userSchema).required();

export function fetchUsers(client: ApiClient): Promise<ControllerUser[]> {
  return client.sendRequest({ method: 'GET', path: '/users', responseSchema: userListSchema });
}

export function postUser(client: ApiClient, user: NewUser): Promise<ControllerUser> {
  return client.sendRequest({
    method: 'POST',
    path: '/users',
    body: user,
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
