import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { ConnectionStatus } from '../../../domain/connection/connection';
import { GuardedPressable } from '../../../ui/GuardedPressable';
import { IconLabel } from '../../../ui/IconLabel';
import { Text } from '../../../ui/Text';
import {
  type ColorName,
  MAX_HEADER_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  SPACING,
  useColors,
} from '../../../ui/theme';
import { useSessionNavigation } from '../../routes';
import { useSessionStores } from '../storeContexts';

const INDICATORS: Record<ConnectionStatus, { icon: LucideIcon; label: string; color: ColorName }> =
  {
    connecting: { icon: RefreshCw, label: 'Updating', color: 'secondaryText' },
    live: { icon: Wifi, label: 'Live', color: 'accent' },
    lost: { icon: WifiOff, label: 'Offline', color: 'warning' },
  };

export const TabHeader = observer(function TabHeader() {
  const { connectionStore, controller, runStore } = useSessionStores();
  const navigation = useSessionNavigation();
  const colors = useColors();
  const { runSummary } = runStore;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <GuardedPressable
        role="button"
        aria-label={`Run of ${controller.name}: ${runSummary}`}
        onPress={() => navigation.navigate('Run')}
        style={({ pressed }) => [styles.titles, pressed && PRESSED_STYLE]}
      >
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {controller.name}
        </Text>
        <View style={styles.runSummary}>
          <Text variant="detail" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {runSummary}
          </Text>
          <ChevronRight size={16} color={colors.accent} />
        </View>
      </GuardedPressable>
      <IconLabel
        variant="label"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        {...INDICATORS[connectionStore.status]}
      />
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
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  runSummary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.hairline },
});
