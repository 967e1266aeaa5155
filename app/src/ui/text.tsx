import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Color, typography, useColors } from './theme';

interface Props extends TextProps {
  kind?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
}

export function Text({ kind = 'body', color = 'ink', centered, style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        typography[kind],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Heading({ kind = 'heading', ...props }: Props): ReactNode {
  return <Text role="heading" kind={kind} {...props} />;
}
