import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';

export function Welcome(): ReactNode {
  return (
    <View style={styles.container}>
      <Image source={appIcon} style={styles.icon} />
      <Text color="secondaryText" style={styles.text}>
        Watch and control your bioreactor from this phone.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.medium, padding: SPACING.large },
  icon: { width: 64, height: 64, borderRadius: RADII.card },
  text: { textAlign: 'center' },
});
