import { type ReactNode, useState } from 'react';

import { ROLE_LABELS } from '../../domain/role';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionNavigation } from '../routes';
import { SessionScreen } from '../shared/SessionScreen';
import { useSessionStores } from '../shared/storeContexts';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactNode {
  const navigation = useSessionNavigation();
  const { session } = useSessionStores().accountStore;
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  return (
    <SessionScreen>
      <SectionTitle title="This phone" />
      <List>
        <ListRow
          title="App"
          detail="Alerts and screen"
          onPress={() => navigation.navigate('AppSettings')}
        />
      </List>
      <SectionTitle title="Account" />
      <List>
        <ListRow title="Signed in as" value={session.userName} />
        <ListRow title="Role" value={ROLE_LABELS[session.role]} />
      </List>
      <Button variant="secondary" label="Sign out" onPress={() => setIsSignOutSheetOpen(true)} />
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </SessionScreen>
  );
}
