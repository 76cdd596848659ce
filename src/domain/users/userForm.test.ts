import type { ControllerUser } from './user';
import { parseNewUser } from './userForm';

const USERS: ControllerUser[] = [
  { name: 'Jörg', role: 'admin', locked: false, createdAt: '2027-01-01T00:00:00Z' },
];
const DRAFT = {
  name: 'Maria',
  password: 'secret',
  repeatedPassword: 'secret',
  role: 'viewer',
} as const;

test.each(['李小龙', 'a'.repeat(20), '🧪'.repeat(20)])('accepts the name %s', (name) => {
  expect(parseNewUser({ ...DRAFT, name }, USERS).isValid).toBe(true);
});

test.each([
  [' ab ', 'Use 3 to 20 characters.'],
  ['a'.repeat(21), 'Use 3 to 20 characters.'],
  ['Jörg\u200B', 'The name contains an invisible character. Type it again.'],
  ['JO\u0308RG', 'A user with this name exists.'],
])('refuses the name "%s"', (name, message) => {
  expect(parseNewUser({ ...DRAFT, name }, USERS)).toEqual({
    isValid: false,
    errors: { name: message },
  });
});

test('refuses a password of five characters', () => {
  expect(parseNewUser({ ...DRAFT, password: '12345', repeatedPassword: '12345' }, USERS)).toEqual({
    isValid: false,
    errors: {
      password: 'Use at least 6 characters.',
    },
  });
});
