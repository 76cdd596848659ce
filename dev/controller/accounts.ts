import type { Role } from '../../src/domain/role';

export interface Account {
  name: string;
  password: string;
  role: Role;
}

export const ACCOUNTS: readonly Account[] = [
  { name: 'admin', password: 'admin123', role: 'admin' },
  { name: 'operator', password: 'operator123', role: 'operator' },
  { name: 'viewer', password: 'viewer123', role: 'viewer' },
];
