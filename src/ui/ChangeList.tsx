import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SettingChange } from '../domain/settings/settingChange';
import { List } from './List';
import { Text } from './Text';
import { SPACING } from './theme';

/** Several settings, each with its old value beside its new one. */
export function ChangeList({ changes }: { changes: readonly SettingChange[] }): ReactNode {
  if (changes.length === 0) {
    return <Text color="secondaryText">The controller already has these values.</Text>;
  }
  return (
    <List>
      {changes.map(({ label, oldValue, newValue }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: old ${oldValue}, new ${newValue}`}
          style={styles.row}
        >
          <Text variant="captionStrong" color="secondaryText">
            {label}
          </Text>
          <View style={styles.values}>
            <Text>{oldValue}</Text>
            <Text variant="heading" color="accent">
              → {newValue}
            </Text>
          </View>
        </View>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.small },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
