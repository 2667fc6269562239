import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { spacing } from './tokens';
import type { Tone } from './use-colors';

interface StatusLineProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail?: string;
}

/** A result as a colour, an icon and a word. */
export function StatusLine({ icon, tone, title, detail }: StatusLineProps) {
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
