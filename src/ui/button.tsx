import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { PRESSED_OPACITY, radii, sizes, spacing } from './tokens';
import { useColors, useToneColor } from './use-colors';

const VARIANTS = {
  primary: { fill: 'action', tone: 'onAction' },
  secondary: { fill: 'surface', tone: 'action' },
  destructive: { fill: 'surface', tone: 'negative' },
  plain: { fill: null, tone: 'action' },
} as const;

interface ButtonProps {
  /** Shown on the button and read by a screen reader. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export type Action = Pick<ButtonProps, 'label' | 'onPress'>;

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isBusy, isDisabled } = props;
  const { fill, tone } = VARIANTS[variant];
  const colors = useColors();
  const contentColor = useToneColor(tone);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill && { backgroundColor: colors[fill] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} />}
      <Text variant="button" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
