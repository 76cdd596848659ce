import { string } from 'yup';

import { combineFields, type FormResult } from '../input/formResult';
import { acceptInput, type ParseResult, rejectInput, validateInput } from '../input/parseResult';
import type { ControllerUser, NewUser } from './user';

const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 20;
const MIN_PASSWORD_LENGTH = 6;

export const NAME_RULE = `Use ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters.`;
export const PASSWORD_RULE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

const nameSchema = string()
  .defined()
  .test(
    'length',
    NAME_RULE,
    (name) => countCodePoints(name) >= MIN_NAME_LENGTH && countCodePoints(name) <= MAX_NAME_LENGTH,
  )
  .matches(/^[^\p{Cc}\p{Cf}\p{Cs}]*$/u, 'The name contains an invisible character. Type it again.');

const passwordSchema = string()
  .defined()
  .test('length', PASSWORD_RULE, (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH);

/** Two names are the same user's if they normalise to the same text. */
export function normalizeUserName(name: string): string {
  return name.trim().normalize('NFKC').toUpperCase();
}

export interface PasswordDraft {
  password: string;
  repeatedPassword: string;
}

/** Neither trims nor normalises, because a password is sent exactly as typed. */
export function parsePasswordFields({
  password,
  repeatedPassword,
}: PasswordDraft): Record<keyof PasswordDraft, ParseResult<string>> {
  return {
    password: validateInput(passwordSchema, password),
    repeatedPassword:
      repeatedPassword === password
        ? acceptInput(password)
        : rejectInput('The two passwords differ.'),
  };
}

export function parseNewUser(
  draft: NewUser & PasswordDraft,
  existingUsers: readonly ControllerUser[],
): FormResult<NewUser> {
  const uniqueNameSchema = nameSchema.test('unique', 'A user with this name exists.', (name) =>
    existingUsers.every((user) => normalizeUserName(user.name) !== normalizeUserName(name)),
  );
  return combineFields({
    name: validateInput(uniqueNameSchema, draft.name.trim().normalize()),
    role: acceptInput(draft.role),
    ...parsePasswordFields(draft),
  });
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}
