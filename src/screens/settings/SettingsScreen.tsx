import { type ReactNode, useState } from 'react';

import { ROLE_LABELS } from '../../domain/role';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SessionScreen } from '../shared/SessionScreen';
import { useSessionStores } from '../shared/storeContexts';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactNode {
  const { session } = useSessionStores();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  return (
    <SessionScreen>
      <SectionTitle title="App" />
      <List>
        <ListRow title="Signed in as" value={session.userName} />
        <ListRow title="Role" value={ROLE_LABELS[session.role]} />
      </List>
      <Button variant="secondary" label="Sign out" onPress={() => setIsSignOutSheetOpen(true)} />
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </SessionScreen>
  );
}
