import { observer } from 'mobx-react-lite';

import type { Write } from '../../../stores/writes/Write';
import { ActionRow } from '../../../ui/ActionRow';
import { Banner } from '../../../ui/Banner';
import { BannerStack } from '../../../ui/BannerStack';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { usePressGuard } from '../../../ui/PressGuard';
import { useAppStores } from '../storeContexts';

/** The outcome of each write that failed or was in doubt, until it is dismissed. It needs no session. */
export const WriteBanners = observer(function WriteBanners() {
  const { reportedWrites } = useAppStores().writeStore;
  return reportedWrites.map((write, index) => <WriteBanner key={index} write={write} />);
});

const WriteBanner = observer(function WriteBanner({ write }: { write: Write }) {
  const { writeStore } = useAppStores();
  usePressGuard(write.status);
  const button = (
    <Button
      variant="secondary"
      label="Dismiss"
      accessibleHint={write.operation.setting}
      onPress={() => writeStore.dismissWrite(write)}
    />
  );

  return (
    <BannerStack>
      {write.status === 'applied' ? (
        <List>
          <ActionRow {...write.message} button={button} />
        </List>
      ) : (
        <Banner severity="critical" {...write.message}>
          {button}
        </Banner>
      )}
    </BannerStack>
  );
});
