import type { ReactNode } from 'react';

import { ROLE_LABELS } from '../../domain/users/role';
import type { ControllerUser } from '../../domain/users/user';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';

export function UserRow({ user }: { user: ControllerUser }): ReactNode {
  const navigation = useSessionNavigation();
  return (
    <List>
      <ListRow
        title={user.name}
        value={ROLE_LABELS[user.role]}
        warning={user.locked ? 'Locked' : undefined}
        onPress={() => navigation.navigate('EditUser', { userName: user.name })}
      />
    </List>
  );
}
