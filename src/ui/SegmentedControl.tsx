import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GuardedPressable } from './GuardedPressable';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, PRESSED_STYLE, RADII, SPACING } from './theme';

interface SegmentedControlProps<Value extends string> {
  accessibleName: string;
  values: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
  selectedValue: Value | null;
  /** Also called for the segment that is already selected. */
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  accessibleName,
  values,
  labels,
  selectedValue,
  onSelect,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibleName} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <GuardedPressable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && PRESSED_STYLE,
            ]}
          >
            <Text
              variant={isSelected ? 'label' : 'detail'}
              color={isDisabled ? 'secondaryText' : 'text'}
            >
              {labels[value]}
            </Text>
          </GuardedPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.surface },
}));
