import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { SignPanel } from './sign-panel';
import { Text } from './text';
import { sizes, spacing } from './tokens';

export interface SignMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The sign of a screen that has an instruction in place of a figure. */
export function SignMessage({ icon, title, message }: SignMessageProps) {
  return (
    <SignPanel>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Icon icon={icon} size={sizes.plate} />
      </View>
      <Text tone="secondary">{message}</Text>
    </SignPanel>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
