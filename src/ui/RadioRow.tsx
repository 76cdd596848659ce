import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { GuardedPressable } from './GuardedPressable';
import { getRowAccessibleName, ListRowContent, type RowText } from './ListRowContent';
import { PRESSED_STYLE, useColors } from './theme';

interface RadioRowProps extends RowText {
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  isDisabled = false,
  onSelect,
  ...text
}: RadioRowProps): ReactNode {
  const colors = useColors();
  const icon = isSelected ? (
    <CircleCheck color={isDisabled ? colors.secondaryText : colors.accent} />
  ) : (
    <Circle color={isDisabled ? colors.border : colors.fieldBorder} />
  );
  return (
    <GuardedPressable
      role="radio"
      aria-label={getRowAccessibleName(text)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <ListRowContent {...text} accessory={icon} />
    </GuardedPressable>
  );
}
