import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../../ui/ActionRow';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { SPACING } from '../../../ui/theme';
import { useAppStores } from '../storeContexts';
import { OnCallSwitch } from './OnCallSwitch';

/** What the phone is ringing for, with Silence. It needs no session. */
export const RingingBanner = observer(function RingingBanner() {
  const alertStore = useAppStores().authenticationStore.monitoringStores?.alertStore;
  if (alertStore && alertStore.ringingTitles.length > 0) {
    return (
      <View style={styles.container}>
        <Banner
          severity="critical"
          icon={BellRing}
          title="This phone is ringing"
          detail={alertStore.ringingTitles.join('\n')}
        >
          <Button label="Silence" onPress={() => alertStore.silenceAlerts()} />
        </Banner>
      </View>
    );
  }
  return (
    alertStore?.isOnCallOffered && (
      <View style={styles.container}>
        <List>
          <ActionRow
            title="Silenced until monitoring resumes"
            detail="Not responsible for this run? Switch On call off."
            button={
              <Button
                variant="secondary"
                label="Done"
                onPress={() => alertStore.dismissOnCallOffer()}
              />
            }
          />
          <OnCallSwitch />
        </List>
      </View>
    )
  );
});

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.tiny } });
