import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { GuardedPressable } from './GuardedPressable';
import { ListRowContent } from './ListRowContent';
import { PRESSED_STYLE, useColors } from './theme';

interface CheckboxRowProps {
  title: string;
  isChecked: boolean;
  /** Disables the row, and is shown on it. */
  restriction: string | null;
  onToggle: () => void;
}

export function CheckboxRow({
  title,
  isChecked,
  restriction,
  onToggle,
}: CheckboxRowProps): ReactNode {
  const colors = useColors();
  const isDisabled = restriction !== null;
  const icon = isChecked ? (
    <SquareCheck color={colors.accent} />
  ) : (
    <Square color={isDisabled ? colors.border : colors.fieldBorder} />
  );
  return (
    <GuardedPressable
      role="checkbox"
      aria-label={title}
      accessibilityHint={restriction ?? undefined}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onToggle}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <ListRowContent title={title} value={restriction ?? undefined} accessory={icon} />
    </GuardedPressable>
  );
}
