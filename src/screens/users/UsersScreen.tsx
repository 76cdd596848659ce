import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import type { SessionScreenProps } from '../routes';
import { ListScreen } from '../shared/layout/ListScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { UserRow } from './UserRow';

export const UsersScreen = observer(function UsersScreen({
  navigation,
}: SessionScreenProps<'Users'>) {
  const { users } = useSessionStores().userStore;
  return (
    <ListScreen
      header={
        <ResourceView resource={users}>
          {(loadedUsers) => (
            <>
              <Button label="Add user" onPress={() => navigation.navigate('AddUser')} />
              {loadedUsers.filter(({ role, locked }) => role === 'admin' && !locked).length ===
                1 && (
                <Text variant="detail" color="secondaryText">
                  Add a second administrator. If the only one is locked or forgets the password,
                  nobody can help.
                </Text>
              )}
            </>
          )}
        </ResourceView>
      }
      rows={users.value?.map((user) => <UserRow key={user.name} user={user} />) ?? []}
    />
  );
});
