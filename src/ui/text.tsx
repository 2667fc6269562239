import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { BASELINE_OFFSET_EM, textVariants } from './tokens';
import { type Tone, useToneColor } from './use-colors';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'default', align, style, ...props }: TextProps) {
  const color = useToneColor(tone);
  const font = textVariants[variant];
  const top = font.fontSize * BASELINE_OFFSET_EM;
  return <NativeText {...props} style={[styles.text, font, { color, top, textAlign: align }, style]} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
