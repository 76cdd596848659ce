import { observer } from 'mobx-react-lite';

import { mergeControllerLists } from '../../domain/connection/controllerList';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import type { SignedOutScreenProps } from '../routes';
import { useScan } from '../shared/discovery/useScan';
import { SessionEndNotice } from '../shared/session/SessionEndNotice';
import { useAppStores } from '../shared/storeContexts';
import { WriteBanners } from '../shared/writes/WriteBanners';
import { ControllerRow } from './ControllerRow';
import { ScanStatus } from './ScanStatus';
import { Welcome } from './Welcome';

export const ConnectScreen = observer(function ConnectScreen({
  navigation,
}: SignedOutScreenProps<'Connect'>) {
  const { discoveryStore, savedControllerStore } = useAppStores();
  const entries = mergeControllerLists(
    savedControllerStore.controllers,
    discoveryStore.controllers,
  );

  const restartScan = useScan(null);

  return (
    <Screen banner={<WriteBanners />}>
      <Welcome />
      <SessionEndNotice controllerId={null} />
      {entries.length > 0 && (
        <>
          <SectionTitle title="Choose your controller" />
          <List>
            {entries.map(({ key, controller, isDiscovered }) => (
              <ControllerRow
                key={key}
                controller={controller}
                isDiscovered={isDiscovered}
                onPress={() => navigation.navigate('SignIn', { controller })}
              />
            ))}
          </List>
        </>
      )}
      <ScanStatus onRetry={restartScan} />
      <Button
        variant="secondary"
        label="Manual entry"
        onPress={() => navigation.navigate('ManualEntry')}
      />
    </Screen>
  );
});
