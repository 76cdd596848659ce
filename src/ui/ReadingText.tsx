import type { ReactNode } from 'react';

import type { Reading } from '../domain/parameters/parameterFormat';
import { NO_BREAK_SPACE } from '../domain/quantity';
import { Text } from './Text';
import { type ColorName, MAX_VALUE_FONT_SCALE } from './theme';

export type ValueVariant = 'smallValue' | 'value' | 'largeValue';

interface ReadingTextProps extends Reading {
  variant: ValueVariant;
  color: ColorName;
}

export function ReadingText({ text, unit, variant, color }: ReadingTextProps): ReactNode {
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
      {text}
      {unit !== '' && (
        // A nested line height would apply to the whole line and clip the value.
        <Text variant="detail" color="secondaryText" style={{ lineHeight: undefined }}>
          {NO_BREAK_SPACE + unit}
        </Text>
      )}
    </Text>
  );
}
