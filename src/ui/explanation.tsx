import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { IconPlate } from './icon-plate';
import { Text } from './text';
import { spacing } from './tokens';

interface ExplanationProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** One point of a screen that explains something. */
export function Explanation({ icon, title, message }: ExplanationProps) {
  return (
    <View accessible style={styles.row}>
      <IconPlate icon={icon} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
