import { observer } from 'mobx-react-lite';

import { formatClockTime } from '../../domain/timeFormat';
import { ROLE_LABELS } from '../../domain/users/role';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionNavigation } from '../routes';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { SignOutButton } from '../shared/session/SignOutButton';
import { useSessionStores } from '../shared/storeContexts';

export const SettingsScreen = observer(function SettingsScreen() {
  const navigation = useSessionNavigation();
  const { accountStore } = useSessionStores();

  return (
    <SessionScreen>
      <SectionTitle title="Controller" />
      <List>
        <ListRow
          title="Culture vessel"
          detail="Size, ranges and default setpoints"
          onPress={() => navigation.navigate('Vessel')}
        />
        <ListRow
          title="Data logger"
          detail="Interval, files and export"
          onPress={() => navigation.navigate('Logger')}
        />
        {accountStore.isPermitted('manageUsers') && (
          <ListRow
            title="Users"
            detail="Roles, passwords and locked accounts"
            onPress={() => navigation.navigate('Users')}
          />
        )}
        {accountStore.isPermitted('changeNetwork') && (
          <ListRow
            title="Network"
            detail="Address and remote access"
            onPress={() => navigation.navigate('Network')}
          />
        )}
      </List>
      <SectionTitle title="This phone" />
      <List>
        <ListRow
          title="App"
          detail="Alerts, saved controllers and versions"
          onPress={() => navigation.navigate('AppSettings')}
        />
        <ListRow
          title={`Signed in as ${accountStore.session.userName}`}
          value={ROLE_LABELS[accountStore.session.role]}
        />
        <ActionRow
          title={`Sign-in ends at ${formatClockTime(accountStore.expiresAtMs)}`}
          button={
            <Button
              variant="secondary"
              label="Renew"
              accessibleName="Renew sign-in"
              onPress={() => accountStore.setIsRenewing(true)}
            />
          }
        />
      </List>
      <SignOutButton />
    </SessionScreen>
  );
});
