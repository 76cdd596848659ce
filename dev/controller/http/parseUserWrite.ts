import type { HonoRequest } from 'hono';
import { boolean, object, string } from 'yup';

import type { NewUser, UserChange } from '../../../src/domain/users/user';
import { ROLES } from '../users/roles';
import { parseBody, parseSingleFieldBody } from './parseBody';

// With the `u` flag, a quantifier counts code points. A lone surrogate (Cs) has no URL encoding.
const nameSchema = string()
  .matches(/^.{3,20}$/su, 'A name needs 3 to 20 characters.')
  .matches(/^[^\p{Cc}\p{Cs}]*$/u, 'A name cannot contain control characters.')
  .trim('A name cannot start or end with a space.');
const passwordSchema = string().matches(/^.{6,}$/su, 'A password needs at least 6 characters.');
const roleSchema = string().oneOf(ROLES);

const newUserSchema = object({
  name: nameSchema.defined(),
  role: roleSchema.defined(),
  password: passwordSchema.defined(),
});
const userChangeSchema = object({
  role: roleSchema,
  password: passwordSchema,
  locked: boolean().isFalse(),
});

export function parseNewUser(request: HonoRequest): Promise<NewUser> {
  return parseBody(request, newUserSchema);
}

export async function parseUserChange(request: HonoRequest): Promise<UserChange> {
  return (await parseSingleFieldBody(request, userChangeSchema)) as UserChange;
}
