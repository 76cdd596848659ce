import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { mergeControllerLists } from '../../domain/connection/controllerList';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import type { SignedOutScreenProps } from '../routes';
import { useAppStores } from '../shared/storeContexts';
import { ControllerRow } from './ControllerRow';
import { ScanStatus } from './ScanStatus';
import { Welcome } from './Welcome';

export const ConnectScreen = observer(function ConnectScreen({
  navigation,
}: SignedOutScreenProps<'Connect'>) {
  const { deviceStore, discoveryStore, savedControllerStore } = useAppStores();
  const entries = mergeControllerLists(
    savedControllerStore.controllers,
    discoveryStore.controllers,
  );

  // The iOS permission prompt makes the app inactive, so answering it also starts a new scan.
  const isAppActive = deviceStore.appState === 'active';
  useEffect(() => {
    if (isAppActive) {
      discoveryStore.startScan();
    }
    return () => discoveryStore.stopScan();
  }, [discoveryStore, isAppActive]);

  return (
    <Screen>
      <Welcome />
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
      <ScanStatus />
      <Button
        variant="secondary"
        label="Manual entry"
        onPress={() => navigation.navigate('ManualEntry')}
      />
    </Screen>
  );
});
