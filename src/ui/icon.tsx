import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { sizes } from './tokens';
import { type Tone, useToneColor } from './use-colors';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decorative: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'default', size = sizes.icon }: IconProps) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
});
