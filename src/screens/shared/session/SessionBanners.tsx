import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui/theme';
import { useSessionStores } from '../storeContexts';
import { ConnectionBanner } from './ConnectionBanner';
import { ExpiryBanner } from './ExpiryBanner';

/** What every signed-in screen shows above its content. Renewing needs the connection. */
export const SessionBanners = observer(function SessionBanners() {
  const { accountStore, connectionStore } = useSessionStores();
  const isConnectionLost = connectionStore.status === 'lost';
  if (!isConnectionLost && !accountStore.isExpiringSoon) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isConnectionLost ? <ConnectionBanner /> : <ExpiryBanner />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.tiny },
});
