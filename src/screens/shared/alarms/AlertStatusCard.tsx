import { observer } from 'mobx-react-lite';

import { ActionRow } from '../../../ui/ActionRow';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { List } from '../../../ui/List';
import { useSessionStores } from '../storeContexts';
import { OnCallSwitch } from './OnCallSwitch';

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
  const renewButton = problem !== 'connection' &&
    accountStore.alertsEndAtMs !== null &&
    !accountStore.isExpiringSoon && (
      <Button variant="secondary" label="Renew" onPress={() => accountStore.setIsRenewing(true)} />
    );
  const isWarning = problem === 'settings' || problem === 'frozenValues';

  return (
    <>
      {isWarning && (
        <Banner severity="warning" {...message}>
          <ButtonRow>
            {problem === 'settings' && onFixSettings && (
              <Button variant="secondary" label="Alert settings" onPress={onFixSettings} />
            )}
            {renewButton}
          </ButtonRow>
        </Banner>
      )}
      <List>
        {!isWarning && <ActionRow {...message} button={renewButton} />}
        <OnCallSwitch />
      </List>
    </>
  );
});
