import { observer } from 'mobx-react-lite';

import { ActionRow } from '../../../ui/ActionRow';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { List } from '../../../ui/List';
import { useSessionStores } from '../storeContexts';

interface AlertStatusCardProps {
  /** Omitted on the screen that has the settings. */
  onFixSettings?: () => void;
}

export const AlertStatusCard = observer(function AlertStatusCard({
  onFixSettings,
}: AlertStatusCardProps) {
  const { accountStore, alertStore } = useSessionStores();
  const { problem, ...message } = alertStore.status;
  // Shortly before expiry, the banner above this card has the button.
  const renewButton = problem !== 'connection' && !accountStore.isExpiringSoon && (
    <Button variant="secondary" label="Renew" onPress={() => accountStore.setIsRenewing(true)} />
  );
  if (problem === 'staleValues') {
    return <Banner severity="warning" {...message} />;
  }
  if (problem === 'settings') {
    return (
      <Banner severity="warning" {...message}>
        <ButtonRow>
          {onFixSettings && (
            <Button variant="secondary" label="Alert settings" onPress={onFixSettings} />
          )}
          {renewButton}
        </ButtonRow>
      </Banner>
    );
  }
  return (
    <List>
      <ActionRow {...message} button={renewButton} />
    </List>
  );
});
