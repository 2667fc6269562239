import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterPaint } from './after-paint';
import type { Action } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';
import { PAGE_MARGIN, sizes, spacing } from './tokens';
import { useColors } from './use-colors';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  backAction?: Action;
  /** Drawn at the end of the header. */
  headerAction?: ReactNode;
}

/** The titles are painted first. The buttons follow with the screen's body. */
export function ScreenHeader({ title, subtitle, backAction, headerAction }: ScreenHeaderProps) {
  const colors = useColors();
  return (
    <View style={[styles.header, backAction && styles.headerWithBack, { borderColor: colors.hairline }]}>
      {backAction && (
        <AfterPaint>
          <View style={styles.backButton}>
            <IconButton icon={ArrowLeft} {...backAction} />
          </View>
        </AfterPaint>
      )}
      <View style={[styles.titles, !backAction && styles.topLevelTitles]}>
        <Text role="heading" variant={backAction ? 'heading' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {headerAction && <AfterPaint>{headerAction}</AfterPaint>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    paddingLeft: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  headerWithBack: { paddingLeft: sizes.minTarget + 2 * spacing.xs },
  backButton: { position: 'absolute', left: spacing.xs },
  titles: { flex: 1 },
  topLevelTitles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
