import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING, useColors } from './theme';

export function LoadingIndicator({ label = 'Loading…' }: { label?: string }): ReactNode {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.huge,
  },
});
