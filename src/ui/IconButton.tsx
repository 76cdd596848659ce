import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_STYLE, useColors } from './theme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibleName: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  accessibleName,
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && PRESSED_STYLE]}
    >
      <Icon color={isDisabled ? colors.border : colors.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
