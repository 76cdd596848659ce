import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from './IconLabel';
import { Row } from './Row';
import { SEVERITY_ICONS } from './severityIcons';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

export interface RowText {
  title: string;
  /** Shown at the end of the title's line. */
  value?: string;
  /** Shown below the title. */
  detail?: string;
  /** Stands out, but is nothing abnormal. */
  notice?: string;
  warning?: string;
}

export function getRowAccessibleName({ title, value, detail, notice, warning }: RowText): string {
  return [title, value, detail, notice, warning].filter(Boolean).join(', ');
}

/** The layout that all rows of a `List` share. */
export function ListRowContent({
  title,
  value,
  detail,
  notice,
  warning,
  accessory,
}: RowText & { accessory?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Row>
          <Text>{title}</Text>
          {value !== undefined && (
            <Text variant="detail" color="secondaryText">
              {value}
            </Text>
          )}
        </Row>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
        {notice !== undefined && (
          <Text variant="captionStrong" color="accent">
            {notice}
          </Text>
        )}
        {warning !== undefined && (
          <IconLabel icon={SEVERITY_ICONS.warning} label={warning} color="warning" />
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.medium,
  },
  text: { flex: 1, gap: SPACING.hairline },
});
