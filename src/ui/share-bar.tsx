import { StyleSheet, View } from 'react-native';
import { spacing } from './tokens';
import { useColors } from './use-colors';

/** Decorative: the amount beside it carries the meaning. `fraction` is from 0 to 1. */
export function ShareBar({ fraction }: { fraction: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surface }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.action }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: spacing.sm, borderRadius: spacing.xs, overflow: 'hidden' },
  bar: { height: spacing.sm, minWidth: spacing.xs },
});
