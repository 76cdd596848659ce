import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { SessionScreenProps } from '../routes';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { UserEditor } from './UserEditor';

export const EditUserScreen = observer(function EditUserScreen({
  navigation,
  route,
}: SessionScreenProps<'EditUser'>) {
  const { users } = useSessionStores().userStore;
  const user = users.value?.find(({ name }) => name === route.params.userName);

  const isDeleted = user === undefined;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <SessionScreen>
      <ResourceView resource={users}>{() => user && <UserEditor user={user} />}</ResourceView>
    </SessionScreen>
  );
});
