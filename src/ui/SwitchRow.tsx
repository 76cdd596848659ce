import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { GuardedPressable } from './GuardedPressable';
import { ListRowContent, type RowText } from './ListRowContent';
import { PRESSED_STYLE, useColors } from './theme';

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target, because the platform's switch is too small for gloves. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...text
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <GuardedPressable
      role="switch"
      aria-label={text.title}
      accessibilityHint={text.detail}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <ListRowContent
        {...text}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              disabled={isDisabled}
              thumbColor={colors.switchThumb}
              trackColor={{ true: colors.accent, false: colors.fieldBorder }}
            />
          </View>
        }
      />
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
