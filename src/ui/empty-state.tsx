import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from './button';
import { IconPlate } from './icon-plate';
import { Text } from './text';
import { spacing } from './tokens';
import type { Tone } from './use-colors';

export interface EmptyStateProps {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, iconTone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.description}>
        <IconPlate icon={icon} tone={iconTone} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  description: { alignItems: 'center', gap: spacing.sm },
});
