import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';
import { ListRow } from './list-row';
import { spacing } from './tokens';
import { useColors } from './use-colors';
import { useOptimisticValue } from './use-optimistic-value';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, since Android's own is too small a target in a dashboard mount. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const [isOn, changeValue] = useOptimisticValue(value, onChange);
  const thumbColor = isOn ? colors.onAction : colors.secondaryText;
  const indicator = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.action : colors.hairline }]}>
      <View style={[styles.thumb, isOn && styles.checkedThumb, { backgroundColor: thumbColor }]} />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => changeValue(!isOn)}
      style={({ pressed }) => pressed && { backgroundColor: colors.surface }}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: spacing.xs, borderRadius: 16 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  checkedThumb: { alignSelf: 'flex-end' },
});
