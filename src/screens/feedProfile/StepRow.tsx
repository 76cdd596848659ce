import Trash from 'lucide-react-native/icons/trash';
import { memo, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import type { StepDraft } from '../../domain/feed/feedProfileForm';
import type { RateUnit } from '../../domain/feed/rateInput';
import { IconButton } from '../../ui/IconButton';
import { NumberField } from '../../ui/NumberField';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useScaledWidth } from '../../ui/useScaledWidth';

/** Below this, two fields on one line would clip a four-digit minute. */
const MIN_INLINE_WIDTH = 350;

interface StepRowProps extends StepDraft {
  stepNumber: number;
  rateUnit: RateUnit;
  rateHint: string | undefined;
  /** Receives the first input that has an error. */
  invalidInputRef: Ref<Pick<TextInput, 'focus'>> | undefined;
  minuteError: string | undefined;
  rateError: string | undefined;
  isDisabled: boolean;
  onChange: (draft: StepDraft) => void;
  onDelete: (id: number) => void;
}

export const StepRow = memo(function StepRow({
  id,
  minute,
  rate,
  stepNumber,
  rateUnit,
  rateHint,
  invalidInputRef,
  minuteError,
  rateError,
  isDisabled,
  onChange,
  onDelete,
}: StepRowProps) {
  const rateInput = useRef<TextInput>(null);
  const minuteInput = useRef<TextInput>(null);
  useImperativeHandle(invalidInputRef, () => ({
    focus: () => (minuteError === undefined ? rateInput : minuteInput).current?.focus(),
  }));
  const isInline = useScaledWidth() >= MIN_INLINE_WIDTH;
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="caption" color="secondaryText" style={styles.stepNumber}>
        {stepNumber}
      </Text>
      <View style={[styles.fields, isInline && styles.inlineFields]}>
        <View style={isInline && styles.inlineField}>
          <NumberField
            ref={minuteInput}
            label={`Minute of step ${stepNumber}`}
            isLabelHidden
            unit="min"
            keyboardType="number-pad"
            returnKeyType="next"
            submitBehavior="submit"
            autoFocus={minute === ''}
            value={minute}
            error={minuteError}
            isDisabled={isDisabled}
            onChangeText={(text) => onChange({ id, minute: text, rate })}
            onSubmitEditing={() => rateInput.current?.focus()}
          />
        </View>
        <View style={isInline && styles.inlineField}>
          <NumberField
            ref={rateInput}
            label={`Rate of step ${stepNumber}`}
            isLabelHidden
            unit={rateUnit}
            hint={rateHint}
            value={rate}
            error={rateError}
            isDisabled={isDisabled}
            onChangeText={(text) => onChange({ id, minute, rate: text })}
          />
        </View>
      </View>
      <IconButton
        icon={Trash}
        accessibleName={`Delete step ${stepNumber}`}
        isDisabled={isDisabled}
        onPress={() => onDelete(id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small, marginRight: -SPACING.small },
  stepNumber: { minWidth: SPACING.large, paddingTop: SPACING.large, textAlign: 'right' },
  fields: { flex: 1, rowGap: SPACING.tiny, columnGap: SPACING.small },
  inlineFields: { flexDirection: 'row' },
  inlineField: { flex: 1 },
});
