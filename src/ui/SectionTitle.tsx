import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.tiny, marginBottom: -SPACING.tiny, marginHorizontal: SPACING.tiny },
});
