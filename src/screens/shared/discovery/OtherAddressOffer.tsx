import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { formatAddress } from '../../../domain/connection/address';
import type { Controller } from '../../../domain/connection/controller';
import { SECOND_MS } from '../../../domain/time';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useAppStores } from '../storeContexts';
import { useScan } from './useScan';

/** A running scan does not report that a service it has resolved got a new address. */
const RESCAN_INTERVAL_MS = 20 * SECOND_MS;

interface OtherAddressOfferProps {
  /** At the address where it does not respond. */
  controller: Controller;
  onSelect: (foundController: Controller) => void;
}

/** Searches for `controller`, and renders a button once it responds at another address. */
export const OtherAddressOffer = observer(function OtherAddressOffer({
  controller,
  onSelect,
}: OtherAddressOfferProps) {
  const restartScan = useScan(controller.id);
  const foundController = useAppStores().discoveryStore.findAtOtherAddress(controller);
  useEffect(() => {
    const timer = foundController ? undefined : setInterval(restartScan, RESCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [foundController, restartScan]);

  return (
    foundController && (
      <>
        <Text variant="detail">{controller.name} was found at another address.</Text>
        <Button
          label={`Sign in at ${formatAddress(foundController)}`}
          onPress={() => onSelect(foundController)}
        />
      </>
    )
  );
});
