import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';

import { ActionRow } from '../../../ui/ActionRow';
import { Banner } from '../../../ui/Banner';
import { BannerStack } from '../../../ui/BannerStack';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { usePressGuard } from '../../../ui/PressGuard';
import { useAppStores } from '../storeContexts';
import { OnCallSwitch } from './OnCallSwitch';

/** What the phone is ringing for, with Silence. It needs no session. */
export const RingingBanner = observer(function RingingBanner() {
  const alertStore = useAppStores().authenticationStore.monitoringStores?.alertStore;
  const isRinging = alertStore !== undefined && alertStore.ringingTitles.length > 0;
  // The banner moves every control below it.
  usePressGuard([isRinging, alertStore?.isOnCallOffered].join());

  if (isRinging) {
    return (
      <BannerStack>
        <Banner
          severity="critical"
          icon={BellRing}
          title="This phone is ringing"
          detail={alertStore.ringingTitles.join('\n')}
        >
          <Button label="Silence" isUrgent onPress={() => alertStore.silenceAlerts()} />
        </Banner>
      </BannerStack>
    );
  }
  return (
    alertStore?.isOnCallOffered && (
      <BannerStack>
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
      </BannerStack>
    )
  );
});
