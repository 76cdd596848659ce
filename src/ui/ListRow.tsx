import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GuardedPressable } from './GuardedPressable';
import { getRowAccessibleName, ListRowContent, type RowText } from './ListRowContent';
import { PRESSED_STYLE, useColors } from './theme';

interface ListRowProps extends RowText {
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({ onPress, ...text }: ListRowProps): ReactNode {
  const colors = useColors();
  if (!onPress) {
    return (
      <View accessible aria-label={getRowAccessibleName(text)}>
        <ListRowContent {...text} />
      </View>
    );
  }
  return (
    <GuardedPressable
      role="button"
      aria-label={getRowAccessibleName(text)}
      onPress={onPress}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <ListRowContent
        {...text}
        accessory={<ChevronRight size={20} color={colors.secondaryText} />}
      />
    </GuardedPressable>
  );
}
