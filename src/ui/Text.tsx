import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TEXT_STYLES, useColors } from './theme';

/** Enlarges the text below it, on top of the system's font scale. */
export const TextScaleContext = createContext(1);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const scale = use(TextScaleContext);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <NativeText
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], fontVariant: ['tabular-nums'], flexShrink: 1 },
        scale !== 1 &&
          props.allowFontScaling !== false && {
            fontSize: scale * fontSize,
            lineHeight: scale * lineHeight,
          },
        style,
      ]}
      {...props}
    />
  );
}
