import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TEXT_STYLES, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], fontVariant: ['tabular-nums'], flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
