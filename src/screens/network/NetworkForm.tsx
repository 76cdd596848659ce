import { observer } from 'mobx-react-lite';

import { findMovedController, IP_MODES, type NetworkConfig } from '../../domain/settings/network';
import { IP_MODE_LABELS, parseNetworkDraft } from '../../domain/settings/networkForm';
import { NETWORK_SETTING } from '../../stores/session/NetworkStore';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { SaveButton } from '../shared/forms/SaveButton';
import { useForm } from '../shared/forms/useForm';
import { useAppStores, useSessionStores } from '../shared/storeContexts';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { NetworkSheet } from './NetworkSheet';

const ADDRESS_FIELDS = [
  { name: 'ip', label: 'Address' },
  { name: 'mask', label: 'Mask' },
  { name: 'gateway', label: 'Gateway' },
] as const;

export const NetworkForm = observer(function NetworkForm({
  savedConfig,
}: {
  savedConfig: NetworkConfig;
}) {
  const restriction = useWriteRestriction('changeNetwork');
  const form = useForm(savedConfig, (draft) => parseNetworkDraft(draft, savedConfig));
  const isDhcp = form.draft.mode === 'dhcp';
  const { authenticationStore, writeStore } = useAppStores();
  const { connectionStore, controller } = useSessionStores();
  const newConfig = form.submittedValue;
  const movedController = form.value && findMovedController(controller, savedConfig, form.value);
  // The controller can change its address before its response arrives.
  const mayHaveMoved =
    connectionStore.status === 'lost' &&
    writeStore.visibleWrites.some(
      ({ operation, status }) => operation.setting === NETWORK_SETTING && status === 'unknown',
    );

  function followController(): void {
    form.resetForm();
    if (movedController) {
      authenticationStore.switchToNewAddress(movedController);
    }
  }

  return (
    <>
      {mayHaveMoved && movedController && (
        <Banner severity="warning" title="The controller may already have its new address.">
          <Button
            label={`Sign in at ${movedController.host}`}
            onPress={() => void authenticationStore.signOut(movedController)}
          />
        </Banner>
      )}
      <Card>
        <SegmentedControl
          accessibleName="IP mode"
          values={IP_MODES}
          labels={IP_MODE_LABELS}
          selectedValue={form.draft.mode}
          onSelect={(mode) => form.editDraft({ mode })}
        />
        {ADDRESS_FIELDS.map(({ name, label }) => (
          <TextField
            key={name}
            label={label}
            // The decimal pad has no point in regions that use a comma.
            keyboardType="numbers-and-punctuation"
            isDisabled={isDhcp}
            {...(isDhcp ? { value: savedConfig[name] } : form.bindTextField(name))}
          />
        ))}
        <RestrictionNote restriction={isDhcp ? 'With DHCP, the network assigns these.' : null} />
      </Card>
      <List>
        <SwitchRow
          title="Remote access"
          detail="Accept connections from outside the local network, such as over a VPN"
          isOn={form.draft.remoteEnabled}
          onChange={(remoteEnabled) => form.editDraft({ remoteEnabled })}
        />
      </List>
      <SaveButton form={form} restriction={restriction} />
      {newConfig && (
        <NetworkSheet
          savedConfig={savedConfig}
          newConfig={newConfig}
          newHost={movedController?.host}
          onApplied={followController}
          onClose={form.cancelSubmit}
        />
      )}
    </>
  );
});
