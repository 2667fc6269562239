import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, signColors, sizes, spacing } from './tokens';
import { ColorsContext, useColors } from './use-colors';

/** The blue panel that holds a screen's main figure. */
export function SignPanel({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.sign }]}>
      <View style={styles.keyline}>
        <ColorsContext value={signColors}>{children}</ColorsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xs, borderRadius: radii.sign },
  keyline: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.border,
    borderColor: signColors.text,
    borderRadius: radii.sign - spacing.xs,
  },
});
