import type { ReactNode } from 'react';

import type { Reading } from '../domain/parameterFormat';
import { NO_BREAK_SPACE } from '../domain/quantity';
import { Text } from './Text';
import type { ColorName } from './theme';

/** Values are large already; scaling them further would split one across lines. */
const MAX_FONT_SCALE = 1.4;

interface ReadingTextProps extends Reading {
  variant: 'title' | 'value' | 'largeValue';
  color: ColorName;
}

export function ReadingText({ text, unit, variant, color }: ReadingTextProps): ReactNode {
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
