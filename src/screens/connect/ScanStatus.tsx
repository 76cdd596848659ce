import SearchX from 'lucide-react-native/icons/search-x';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { observer } from 'mobx-react-lite';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { MobileDataHint } from '../shared/discovery/MobileDataHint';
import { useAppStores } from '../shared/storeContexts';

const NOT_FOUND_DETAILS = {
  timedOut:
    'Check that the controller is switched on and that this phone is on the same Wi-Fi. Over a VPN, use Manual entry.',
  scanFailed:
    'This phone could not search the network. Check that Wi-Fi is on, or use Manual entry.',
};

export const ScanStatus = observer(function ScanStatus({ onRetry }: { onRetry: () => void }) {
  const { deviceStore, discoveryStore } = useAppStores();
  const { scanStatus, controllers } = discoveryStore;

  if (scanStatus === 'permissionDenied') {
    return (
      <EmptyState
        icon={ShieldOff}
        title="Local network access is off"
        detail="The app needs it to find and reach controllers on your Wi-Fi. Allow Local Network in Settings, or use Manual entry for an address outside this network."
      >
        <Button label="Open Settings" onPress={() => void deviceStore.openAppSettings()} />
      </EmptyState>
    );
  }
  if (controllers.length > 0) {
    return null;
  }
  if (scanStatus === 'searching') {
    return <LoadingIndicator label="Searching this network…" />;
  }
  return (
    <EmptyState icon={SearchX} title="No controller found" detail={NOT_FOUND_DETAILS[scanStatus]}>
      <MobileDataHint />
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
});
