import * as v from 'valibot';

import type { SessionGrant } from '../domain/connection/session';
import { ignoredBodySchema, timestampSchema } from '../domain/schemas';
import { ROLES } from '../domain/users/role';
import type { ApiClient } from './ApiClient';
import type { HttpClient } from './HttpClient';

/** Visible ASCII only, because a token is sent back in a header. */
const tokenSchema = v.pipe(v.string(), v.regex(/^[!-~]+$/));

const sessionGrantSchema: v.GenericSchema<SessionGrant> = v.object({
  token: tokenSchema,
  monitorToken: v.optional(tokenSchema),
  role: v.picklist(ROLES),
  expiresAt: timestampSchema,
});

export function postLogin(
  client: ApiClient,
  userName: string,
  password: string,
): Promise<SessionGrant> {
  return client.sendRequest({
    method: 'POST',
    path: '/login',
    body: { user: userName, password },
    responseSchema: sessionGrantSchema,
  });
}

export async function postLogout(
  client: HttpClient,
  token: string,
  signal?: AbortSignal,
): Promise<void> {
  await client.sendRequest(
    { method: 'POST', path: '/logout', responseSchema: ignoredBodySchema },
    { token, signal },
  );
}
