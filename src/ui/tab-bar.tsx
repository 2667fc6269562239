import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';
import { radii, sizes, spacing } from './tokens';
import { useColors } from './use-colors';

interface TabProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: (TabProps & { key: string })[] }) {
  const colors = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View
      role="tablist"
      style={[styles.bar, safeArea, { backgroundColor: colors.background, borderColor: colors.hairline }]}
    >
      {tabs.map(({ key, ...tab }) => (
        <Tab key={key} {...tab} />
      ))}
    </View>
  );
}

function Tab({ label, icon, isSelected, onPress }: TabProps) {
  const colors = useColors();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && { backgroundColor: colors.surface }]}
    >
      <View style={[styles.plate, isSelected && { backgroundColor: colors.action }]}>
        <Icon icon={icon} tone={isSelected ? 'onAction' : 'secondary'} size={20} />
      </View>
      <Text variant="label" tone={isSelected ? 'action' : 'secondary'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, height: sizes.target + spacing.xs, alignItems: 'center', justifyContent: 'center' },
  plate: {
    width: sizes.minTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
