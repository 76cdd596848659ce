import type { ReactNode } from 'react';

import { type Role, ROLE_LABELS, ROLES } from '../../domain/users/role';
import { List } from '../../ui/List';
import { RadioRow } from '../../ui/RadioRow';
import { SectionTitle } from '../../ui/SectionTitle';

const ROLE_EXPLANATIONS: Record<Role, string> = {
  viewer: 'Reads values, trends and alarms, and changes nothing.',
  operator: 'Runs the culture: setpoints, feed, calibration and alarms.',
  admin: 'Also manages users, PID, vessel, logger and network.',
};

interface RolePickerProps {
  selectedRole: Role;
  isDisabled: boolean;
  onSelect: (role: Role) => void;
}

export function RolePicker({ selectedRole, isDisabled, onSelect }: RolePickerProps): ReactNode {
  return (
    <>
      <SectionTitle title="Role" />
      <List>
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            title={ROLE_LABELS[role]}
            detail={ROLE_EXPLANATIONS[role]}
            isSelected={role === selectedRole}
            isDisabled={isDisabled}
            onSelect={() => onSelect(role)}
          />
        ))}
      </List>
    </>
  );
}
