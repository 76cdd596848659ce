import { observer } from 'mobx-react-lite';

import { SwitchRow } from '../../../ui/SwitchRow';
import { useAppStores } from '../storeContexts';

export const OnCallSwitch = observer(function OnCallSwitch() {
  const { preferenceStore } = useAppStores();
  const { isOnCall } = preferenceStore.preferences;
  return (
    <SwitchRow
      title="On call"
      detail={
        isOnCall
          ? 'Critical alarms ring until silenced, also in silent mode'
          : 'Alarms only chime, and silent mode mutes them'
      }
      isOn={isOnCall}
      onChange={(isOn) => preferenceStore.updatePreferences({ isOnCall: isOn })}
    />
  );
});
