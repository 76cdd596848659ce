import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { ConnectionStatus } from '../../domain/connection';
import { formatRunSummary } from '../../domain/runFormat';
import { IconLabel } from '../../ui/IconLabel';
import { Text } from '../../ui/Text';
import { type ColorName, SPACING } from '../../ui/theme';
import { useSessionStores } from './storeContexts';

const INDICATORS: Record<ConnectionStatus, { icon: LucideIcon; label: string; color: ColorName }> =
  {
    connecting: { icon: RefreshCw, label: 'Updating', color: 'secondaryText' },
    live: { icon: Wifi, label: 'Live', color: 'accent' },
    lost: { icon: WifiOff, label: 'Offline', color: 'warning' },
  };

export const TabHeader = observer(function TabHeader() {
  const { controller, connectionStore } = useSessionStores();
  const { controllerStatus, status } = connectionStore;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {controller.name}
        </Text>
        <Text variant="detail" color="secondaryText">
          {controllerStatus ? formatRunSummary(controllerStatus) : 'Connecting…'}
        </Text>
      </View>
      <IconLabel variant="label" {...INDICATORS[status]} />
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  titles: { flex: 1 },
});
