import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserMessage } from '../domain/userMessage';
import { Card } from './Card';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

interface EmptyStateProps extends UserMessage {
  icon: LucideIcon;
  /** Buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, detail, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Card>
      <View style={styles.message}>
        <Icon size={32} color={colors.secondaryText} />
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        <Text variant="detail" color="secondaryText" style={styles.text}>
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.small },
  text: { textAlign: 'center' },
});
