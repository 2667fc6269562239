import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { BASELINE_OFFSET_EM, textVariants } from './tokens';
import { type Tone, useToneColor } from './use-colors';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'default', align, style, ...props }: TextProps) {
  const color = useToneColor(tone);
  return <NativeText {...props} style={[variantStyles[variant], { color, textAlign: align }, style]} />;
}

function createVariantStyle(font: { fontSize: number }): TextStyle {
  const top = font.fontSize * BASELINE_OFFSET_EM;
  return { ...font, top, fontVariant: ['tabular-nums'], includeFontPadding: false };
}

const variantStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(textVariants).map(([name, font]) => [name, createVariantStyle(font)])),
);
