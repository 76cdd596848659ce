import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { IconLabel } from './IconLabel';
import { SEVERITY_ICONS } from './severityIcons';
import { Text } from './Text';
import {
  createThemedStyles,
  INPUT_TEXT_STYLE,
  MAX_VALUE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useColors,
} from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useScaledWidth } from './useScaledWidth';

const MIN_INLINE_WIDTH = 300;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'editable'> {
  label: string;
  /** For a cell of a table; screen readers still get `label`. */
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
  unit?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  isDisabled?: boolean;
  /** A button beside the input, or below it in a narrow window. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  unit = '',
  hint,
  error = null,
  isDisabled = false,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInline = useScaledWidth() >= MIN_INLINE_WIDTH;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            isFocused && styles.focused,
            error !== null && styles.invalid,
            isDisabled && styles.disabled,
          ]}
        >
          <TextInput
            aria-label={label}
            aria-disabled={isDisabled}
            accessibilityHint={error ?? hint}
            autoCapitalize="none"
            autoCorrect={false}
            editable={!isDisabled}
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            placeholderTextColor={colors.secondaryText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
          {unit !== '' && (
            <Text color="secondaryText" style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
        {isInline && accessory}
      </View>
      {error !== null && (
        <IconLabel icon={SEVERITY_ICONS.critical} label={error} color="critical" />
      )}
      {error === null && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
      {!isInline && accessory}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.tiny },
  row: { flexDirection: 'row', gap: SPACING.small },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.critical },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.tiny,
    paddingVertical: SPACING.small,
    ...INPUT_TEXT_STYLE,
    color: colors.text,
  },
  multiline: { minHeight: 1.5 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: SPACING.medium },
}));
