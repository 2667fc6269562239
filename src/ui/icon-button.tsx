import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { radii, sizes } from './tokens';
import { type Tone, useColors } from './use-colors';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by a screen reader. */
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, tone }: IconButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.surface }]}
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minTarget,
    height: sizes.minTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
