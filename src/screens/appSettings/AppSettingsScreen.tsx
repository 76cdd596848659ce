import type { ReactNode } from 'react';

import appConfig from '../../../app.json';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { SignOutButton } from '../shared/session/SignOutButton';
import { useSessionStores } from '../shared/storeContexts';
import { AlertSettings } from './AlertSettings';
import { SavedControllers } from './SavedControllers';

export function AppSettingsScreen(): ReactNode {
  const { controller } = useSessionStores();
  return (
    <SessionScreen>
      <AlertSettings />
      <SavedControllers />
      <SectionTitle title="Versions" />
      <List>
        <ListRow title="App" value={appConfig.expo.version} />
        <ListRow title="Controller firmware" value={controller.firmwareVersion} />
      </List>
      <SignOutButton />
    </SessionScreen>
  );
}
