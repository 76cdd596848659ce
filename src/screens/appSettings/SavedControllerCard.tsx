import { type ReactNode, useState } from 'react';

import { formatAddress } from '../../domain/connection/address';
import type { Controller } from '../../domain/connection/controller';
import { formatControllerDetails, getEntryKey } from '../../domain/connection/controllerList';
import { MINUTE_MS } from '../../domain/time';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SignOutSheet } from '../shared/session/SignOutSheet';
import { useAppStores, useSessionStores } from '../shared/storeContexts';
import { usePhoneTimeMs } from '../shared/usePhoneTimeMs';

export function SavedControllerCard({ controller }: { controller: Controller }): ReactNode {
  const { savedControllerStore } = useAppStores();
  const isCurrent = getEntryKey(useSessionStores().controller) === getEntryKey(controller);
  const phoneTimeMs = usePhoneTimeMs(MINUTE_MS);
  const [openSheet, setOpenSheet] = useState<'switch' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Card>
      <Column>
        <Row>
          <Text variant="label">{controller.name}</Text>
          {isCurrent && (
            <Text variant="detail" color="secondaryText">
              Signed in
            </Text>
          )}
        </Row>
        <Text variant="caption" color="secondaryText">
          {formatControllerDetails(controller, phoneTimeMs)}
        </Text>
      </Column>
      <ButtonRow>
        <Button
          variant="destructive"
          label="Remove"
          accessibleName={`Remove ${controller.name}`}
          onPress={() => setOpenSheet('remove')}
        />
        {!isCurrent && (
          <Button
            variant="secondary"
            label="Switch"
            accessibleName={`Switch to ${controller.name}`}
            onPress={() => setOpenSheet('switch')}
          />
        )}
      </ButtonRow>
      {openSheet === 'switch' && <SignOutSheet nextController={controller} onClose={closeSheet} />}
      {openSheet === 'remove' && (
        <Sheet title={`Remove ${controller.name}?`} onClose={closeSheet}>
          <Text>
            {savedControllerStore.listAddresses(controller.id).length > 1
              ? `This phone forgets ${formatAddress(controller)} and keeps the other address.`
              : 'This phone forgets its address and your trend selection.'}{' '}
            Nothing changes on the controller.
          </Text>
          <Button
            label="Confirm"
            onPress={() => savedControllerStore.removeController(controller)}
          />
          <Button variant="secondary" label="Cancel" onPress={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}
