import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Severity } from '../domain/alarms/severity';
import type { UserMessage } from '../domain/userMessage';
import { SEVERITY_ICONS } from './severityIcons';
import { Text } from './Text';
import { RADII, SPACING, useColors } from './theme';

interface BannerProps extends UserMessage {
  severity: Severity;
  icon?: LucideIcon;
  /** Buttons, shown below the text. */
  children?: ReactNode;
}

export function Banner({
  severity,
  icon: Icon = SEVERITY_ICONS[severity],
  title,
  detail,
  children,
}: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${severity}Background`] }]}>
      <View accessible role="alert" style={styles.message}>
        <Icon size={20} color={colors[severity]} />
        <View style={styles.text}>
          <Text variant={detail === undefined ? 'detail' : 'label'} color={severity}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="detail" color={severity}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.medium, padding: SPACING.medium, borderRadius: RADII.control },
  message: { flexDirection: 'row', gap: SPACING.small },
  text: { flex: 1 },
});
