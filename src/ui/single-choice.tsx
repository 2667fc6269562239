import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { PRESSED_OPACITY, radii, sizes, spacing } from './tokens';
import { useColors } from './use-colors';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** An option with an icon is drawn as a tile, and one without as a segment. */
  icon?: LucideIcon;
}

export interface SingleChoiceProps<Value> {
  label: string;
  /** Leaves `label` to the screen reader. */
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Defaults to a single row. */
  columnCount?: number;
}

export function SingleChoice<Value extends string>(props: SingleChoiceProps<Value>) {
  const { label, isLabelHidden, options, value, onChange, columnCount = options.length } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      <View style={styles.grid}>
        {options.map((option) => (
          <View
            key={option.value}
            style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}
          >
            <Option
              option={option}
              isChecked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

interface OptionProps {
  option: ChoiceOption<string>;
  isChecked: boolean;
  onPress(): void;
}

function Option({ option: { label, icon }, isChecked, onPress }: OptionProps) {
  const colors = useColors();
  const tone = isChecked ? 'onAction' : 'default';
  const backgroundColor = isChecked ? colors.action : colors.surface;
  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.option, { backgroundColor }, pressed && { opacity: PRESSED_OPACITY }]}
    >
      {icon && <Icon icon={icon} tone={tone} size={26} />}
      <Text variant={icon ? 'label' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  option: {
    flexGrow: 1,
    minHeight: sizes.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
