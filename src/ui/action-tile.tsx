import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { PRESSED_OPACITY, radii, spacing } from './tokens';
import { useColors } from './use-colors';

/** A button with its label under its icon, narrow enough for three in a row. */
export function ActionTile({ icon, label, onPress }: Action & { icon: LucideIcon }) {
  const { surface } = useColors();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, { backgroundColor: surface }, pressed && styles.pressed]}
    >
      <Icon icon={icon} tone="action" />
      <Text variant="label" tone="action" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
