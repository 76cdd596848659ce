import type { SettingChange } from '../settings/settingChange';
import { ROLE_LABELS } from './role';
import type { ControllerUser, UserChange } from './user';

export type UserAction = UserChange | { isDeletion: true };

export function describeUserAction(
  { name, role, locked }: ControllerUser,
  action: UserAction,
): SettingChange & { title: string } {
  if ('isDeletion' in action) {
    return {
      title: `Delete ${name}?`,
      label: 'Role',
      oldValue: ROLE_LABELS[role],
      newValue: 'No access',
    };
  }
  if ('role' in action) {
    return {
      title: `Change the role of ${name}?`,
      label: 'Role',
      oldValue: ROLE_LABELS[role],
      newValue: ROLE_LABELS[action.role],
    };
  }
  if ('password' in action) {
    return {
      title: `Reset the password of ${name}?`,
      label: 'Password',
      oldValue: 'Current password',
      newValue: 'New password',
    };
  }
  return {
    title: `Unlock ${name}?`,
    label: 'Account',
    oldValue: locked ? 'Locked' : 'Unlocked',
    newValue: 'Unlocked',
  };
}

/** `user` is undefined if it does not exist. Returns null for a password, which cannot be read back. */
export function isUserActionApplied(
  user: ControllerUser | undefined,
  action: UserAction,
): boolean | null {
  if ('isDeletion' in action) {
    return user === undefined;
  }
  if ('role' in action) {
    return user?.role === action.role;
  }
  return 'locked' in action ? user?.locked === false : null;
}
