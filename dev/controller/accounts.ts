import type { NewUser } from '../../src/domain/users/user';

export const ACCOUNTS: readonly NewUser[] = [
  { name: 'admin', password: 'admin123', role: 'admin' },
  { name: 'operator', password: 'operator123', role: 'operator' },
  { name: 'viewer', password: 'viewer123', role: 'viewer' },
];
