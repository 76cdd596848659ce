import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { formatSince } from '../../domain/timeFormat';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { usePressGuard } from '../../ui/PressGuard';
import { SPACING } from '../../ui/theme';
import { useSessionNavigation } from '../routes';
import { useSessionStores } from '../shared/storeContexts';

export const AbsenceNotice = observer(function AbsenceNotice() {
  const navigation = useSessionNavigation();
  const { absenceStore, controllerClock } = useSessionStores();
  const { activity } = absenceStore;
  usePressGuard(activity?.fromMs);
  if (!activity) {
    return null;
  }
  const { fromMs, summary } = activity;

  return (
    <List>
      <View style={styles.row}>
        <View style={styles.link}>
          <ListRow
            title={`${formatSince(fromMs, controllerClock.startOfTodayMs)}: ${summary}`}
            onPress={() => navigation.navigate('Absence', { fromMs })}
          />
        </View>
        <IconButton
          icon={X}
          accessibleName="Dismiss"
          isDisabled={false}
          onPress={() => absenceStore.dismissActivity()}
        />
      </View>
    </List>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.medium },
  link: { flex: 1 },
});
