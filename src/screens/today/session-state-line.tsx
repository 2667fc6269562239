import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { cautionColors, spacing } from '../../ui/tokens';
import { ColorsContext, useColors } from '../../ui/use-colors';
import { useLocalization } from '../shared/use-localization';

export function SessionStateLine({ state }: { state: 'capturing' | 'paused' }) {
  const { states } = useLocalization().messages.session;
  const colors = useColors();
  const isPaused = state === 'paused';
  return (
    <ColorsContext value={isPaused ? cautionColors : colors}>
      <View aria-live="polite" style={[styles.line, isPaused && styles.pausedLine]}>
        <Icon icon={isPaused ? TriangleAlert : ScanText} tone="action" size={16} />
        <Text variant="label" tone="action" style={styles.text}>
          {states[state]}
        </Text>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.xs,
  },
  pausedLine: { backgroundColor: cautionColors.background },
  text: { flexShrink: 1 },
});
