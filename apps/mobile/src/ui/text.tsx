import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONT, useColors, type Tone } from './theme';

export const textStyles = StyleSheet.create({
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

const extras = StyleSheet.create({
  base: { fontFamily: FONT, flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  centred: { textAlign: 'center' },
});

export interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  /** Figures of one width, for times. */
  figures?: boolean;
  struck?: boolean;
  centred?: boolean;
  'aria-level'?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  figures,
  struck,
  centred,
  style,
  ...props
}: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText
      {...props}
      style={[
        extras.base,
        textStyles[variant],
        { color },
        figures && extras.figures,
        struck && extras.struck,
        centred && extras.centred,
        style,
      ]}
    />
  );
}
