import { View } from 'react-native';
import { Figure } from './figure';
import { Text } from './text';
import type { Tone } from './use-colors';

interface StatisticProps {
  label: string;
  value: string;
  variant?: 'figure' | 'title' | 'heading';
  tone?: Tone;
  align?: 'center' | 'right';
}

/** A figure under its label. A screen reader reads the two as one. */
export function Statistic({ label, value, variant = 'heading', tone, align }: StatisticProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant={variant === 'figure' ? 'strong' : 'caption'} tone="secondary" align={align}>
        {label}
      </Text>
      <Figure value={value} variant={variant} tone={tone} align={align} />
    </View>
  );
}
