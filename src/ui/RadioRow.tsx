import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { getRowAccessibleName, ListRowContent, type RowText } from './ListRowContent';
import { PRESSED_STYLE, useColors } from './theme';

interface RadioRowProps extends RowText {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...text }: RadioRowProps): ReactNode {
  const colors = useColors();
  const icon = isSelected ? (
    <CircleCheck color={colors.accent} />
  ) : (
    <Circle color={colors.fieldBorder} />
  );
  return (
    <Pressable
      role="radio"
      aria-label={getRowAccessibleName(text)}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <ListRowContent {...text} accessory={icon} />
    </Pressable>
  );
}
