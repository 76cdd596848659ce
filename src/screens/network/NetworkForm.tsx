import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Controller } from '../../domain/connection/controller';
import { isWriteRejected } from '../../domain/errors/ApiError';
import { findMovedController, IP_MODES, type NetworkConfig } from '../../domain/settings/network';
import { IP_MODE_LABELS, parseNetworkDraft } from '../../domain/settings/networkForm';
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
  const restriction = useWriteRestriction('admin');
  const form = useForm(savedConfig, (draft) => parseNetworkDraft(draft, savedConfig));
  const isDhcp = form.draft.mode === 'dhcp';
  const { authenticationStore } = useAppStores();
  const { controller, networkStore } = useSessionStores();
  // The controller can change its address before it has answered.
  const [possiblyMovedController, setPossiblyMovedController] = useState<Controller | null>(null);
  const newConfig = form.submittedValue;
  const movedController = newConfig && findMovedController(controller, savedConfig, newConfig);

  async function saveConfig(config: NetworkConfig): Promise<void> {
    try {
      await networkStore.saveConfig(config);
    } catch (error) {
      setPossiblyMovedController(isWriteRejected(error) ? null : movedController);
      throw error;
    }
    form.resetForm();
    if (movedController) {
      authenticationStore.switchToNewAddress(movedController);
    }
  }

  return (
    <>
      {possiblyMovedController && (
        <Banner severity="warning" title="The controller may already have its new address.">
          <Button
            label={`Sign in at ${possiblyMovedController.host}`}
            onPress={() => authenticationStore.switchToNewAddress(possiblyMovedController)}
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
          onConfirm={() => saveConfig(newConfig)}
          onClose={form.cancelSubmit}
        />
      )}
    </>
  );
});
