import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { sizes, spacing } from './tokens';
import { type Tone, useColors } from './use-colors';

interface AmountRowProps {
  label: string;
  value: string;
  tone?: Tone;
  /** Draws the row as the sum of those above it. */
  isTotal?: boolean;
}

export function AmountRow({ label, value, tone, isTotal }: AmountRowProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.row, isTotal && [styles.total, { borderColor: colors.text }]]}
    >
      <Text variant={isTotal ? 'heading' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'strong'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  total: { marginTop: spacing.xs, paddingTop: spacing.sm, borderTopWidth: sizes.border },
  label: { flex: 1 },
});
