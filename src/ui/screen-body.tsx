import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, spacing } from './tokens';
import { useColors } from './use-colors';

export interface ScreenBodyProps {
  /** The main action, pinned above the keyboard or the tab bar. */
  footer?: ReactNode;
  /** For a `ScreenList`, which scrolls by itself and sets its own margins. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

export function ScreenBody({ footer, hasOwnScroll, children }: ScreenBodyProps) {
  const colors = useColors();
  return (
    <>
      {hasOwnScroll ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>}
    </>
  );
}

/** The `contentContainerStyle` of a list that fills a screen. */
export const listContentStyle = {
  paddingHorizontal: PAGE_MARGIN,
  paddingTop: spacing.md,
  paddingBottom: spacing.lg,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...listContentStyle, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
