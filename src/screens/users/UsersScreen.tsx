import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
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
          {() => <Button label="Add user" onPress={() => navigation.navigate('AddUser')} />}
        </ResourceView>
      }
      rows={users.value?.map((user) => <UserRow key={user.name} user={user} />) ?? []}
    />
  );
});
