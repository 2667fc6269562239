import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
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
          <Option
            key={option.value}
            option={option}
            isChecked={option.value === value}
            columnCount={columnCount}
            onSelect={onChange}
          />
        ))}
      </View>
    </View>
  );
}

interface OptionProps {
  option: ChoiceOption<string>;
  isChecked: boolean;
  columnCount: number;
  onSelect(value: string): void;
}

const Option = memo(function Option({ option, isChecked, columnCount, onSelect }: OptionProps) {
  const { value, label, icon } = option;
  const colors = useColors();
  const tone = isChecked ? 'onAction' : 'default';
  const backgroundColor = isChecked ? colors.action : colors.surface;
  return (
    <View style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}>
      <Pressable
        role="radio"
        aria-checked={isChecked}
        onPress={() => onSelect(value)}
        style={({ pressed }) => [styles.option, { backgroundColor }, pressed && { opacity: PRESSED_OPACITY }]}
      >
        {icon && <Icon icon={icon} tone={tone} size={26} />}
        <Text variant={icon ? 'label' : 'strong'} tone={tone} align="center">
          {label}
        </Text>
      </Pressable>
    </View>
  );
});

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
