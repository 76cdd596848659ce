import { isLastAdmin } from './user';

test.each([
  [false, false],
  [true, true],
])('with a second administrator whose lock is %s, isLastAdmin is %s', (locked, expected) => {
  const user = { name: 'admin', role: 'admin', locked: false, createdAt: '' } as const;

  expect(isLastAdmin(user, [user, { ...user, name: 'admin2', locked }])).toBe(expected);
});
