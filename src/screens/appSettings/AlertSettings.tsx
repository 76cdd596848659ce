import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { AlertStatusCard } from '../shared/alarms/AlertStatusCard';
import { useAppStores, useSessionStores } from '../shared/storeContexts';

export const AlertSettings = observer(function AlertSettings() {
  const { backgroundStore, deviceStore, notificationStore, preferenceStore } = useAppStores();
  const { alertStore } = useSessionStores();
  const { preferences } = preferenceStore;
  const isPermitted = notificationStore.permission === 'granted';
  const canNotify = preferences.areNotificationsEnabled && isPermitted;

  function changePermission(): void {
    void (notificationStore.permission === 'undetermined'
      ? notificationStore.requestPermission()
      : deviceStore.openAppSettings());
  }

  return (
    <>
      <SectionTitle title="Will this phone alert me?" />
      <AlertStatusCard />
      <List>
        <SwitchRow
          title="Notifications"
          detail="For alarms, and when monitoring stops"
          isOn={preferences.areNotificationsEnabled}
          onChange={(areNotificationsEnabled) =>
            preferenceStore.updatePreferences({ areNotificationsEnabled })
          }
        />
        <ListRow
          title="Permission to notify"
          value={isPermitted ? 'Allowed' : 'Not allowed'}
          warning={isPermitted ? undefined : 'Tap to allow notifications'}
          onPress={changePermission}
        />
        {isPermitted && !notificationStore.isSoundEnabled && (
          <ListRow
            title="Notification sound"
            value="Off"
            warning="Tap to switch this app’s sounds on"
            onPress={changePermission}
          />
        )}
        {backgroundStore.isSupported && (
          <ListRow
            title="Battery use"
            value={backgroundStore.isBatteryRestricted ? 'Optimised' : 'Unrestricted'}
            warning={
              backgroundStore.isBatteryRestricted
                ? 'Tap, find Bioreactor and choose Unrestricted'
                : undefined
            }
            onPress={() => void backgroundStore.openBatterySettings()}
          />
        )}
        <SwitchRow
          title="Keep screen on"
          detail={
            backgroundStore.isSupported
              ? 'For a tablet on the bench'
              : 'For alerts at night, leave the app open on a charger'
          }
          isOn={preferences.isScreenKeptOn}
          onChange={(isScreenKeptOn) => preferenceStore.updatePreferences({ isScreenKeptOn })}
        />
      </List>
      <Button
        variant="secondary"
        label="Test the alarm"
        isDisabled={!canNotify}
        onPress={() => alertStore.startTest()}
      />
      <Text variant="caption" color="secondaryText">
        {canNotify
          ? 'Do Not Disturb and a low volume can mute alerts. Test with the phone set as it will be at night.'
          : 'Available once notifications are on and allowed.'}
      </Text>
    </>
  );
});
