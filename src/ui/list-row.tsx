import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from './badge';
import { Icon } from './icon';
import { IconPlate } from './icon-plate';
import { Text } from './text';
import { sizes, spacing } from './tokens';
import { type Tone, useColors } from './use-colors';

interface ListRowProps {
  title: string;
  subtitle?: string;
  badge?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  value?: string;
  valueTone?: Tone;
  /** Replaces the chevron that a pressable row ends with. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, badge, icon, iconTone, value, valueTone, onPress } = props;
  const { trailing = onPress && <Icon icon={ChevronRight} tone="secondary" size={18} /> } = props;
  const colors = useColors();
  const rowStyle = [styles.row, { borderColor: colors.hairline }];

  const content = (
    <>
      {icon && <IconPlate icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {value ? (
            <Text variant="strong" tone={valueTone}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {badge ? <Badge label={badge} /> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: colors.surface }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
