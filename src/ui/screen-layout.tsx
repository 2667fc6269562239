import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';
import { PAGE_MARGIN, sizes, spacing } from './tokens';
import { useAfterPaint } from './use-after-paint';
import { useColors } from './use-colors';
import { useKeyboardHeight } from './use-keyboard-height';

export interface ScreenLayoutProps {
  title: string;
  subtitle?: string;
  backAction?: Action;
  /** Drawn at the end of the header. */
  headerAction?: ReactNode;
  /** The main action, pinned above the keyboard or the tab bar. */
  footer?: ReactNode;
  /** For a child that scrolls by itself. It gets no margin: see `listContentStyle`. */
  hasOwnScroll?: boolean;
  /** The tab bar already keeps clear of the system's navigation bar. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  footer,
  hasOwnScroll,
  isAboveTabBar,
  children,
  ...header
}: ScreenLayoutProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Under edge-to-edge, Android no longer resizes the window for the keyboard.
  const keyboardHeight = useKeyboardHeight();
  // The header answers the tap at once, and the rest follows.
  const isBodyMounted = useAfterPaint<boolean>(true, false);
  const body = isBodyMounted && children;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom + keyboardHeight,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <Header {...header} />
      {hasOwnScroll ? (
        <View style={styles.fill}>{body}</View>
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {body}
        </ScrollView>
      )}
      {isBodyMounted && footer && (
        <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>
      )}
    </View>
  );
}

type HeaderProps = Pick<ScreenLayoutProps, 'title' | 'subtitle' | 'backAction' | 'headerAction'>;

function Header({ title, subtitle, backAction, headerAction }: HeaderProps) {
  const colors = useColors();
  return (
    <View style={[styles.header, backAction && styles.headerWithBack, { borderColor: colors.hairline }]}>
      {backAction && <IconButton icon={ArrowLeft} {...backAction} />}
      <View style={[styles.fill, !backAction && styles.topLevelTitles]}>
        <Text role="heading" variant={backAction ? 'heading' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {headerAction}
    </View>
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
  header: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    paddingLeft: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  topLevelTitles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  content: { ...listContentStyle, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
